import type { onboardingErrors as english } from '../../en/errors/onboarding';

export const onboardingErrors: typeof english = {
  photo_unreadable: 'Hindi namin mabuksan ang litrato. Gumamit ng JPEG o PNG.',
  photo_too_large:
    'Masyadong malaki ang litrato. Dapat mas mababa sa 10 MB at 20 megapixels.',
  photo_limited: 'Sobrang dami nang naipadalang litrato. Subukan ulit mamaya.',
  full_name_invalid:
    'Ilagay ang pangalan at apelyido gaya ng nasa ID, walang numero.',
  birth_date_invalid: 'Pakitingnan ulit ang birthday mo.',
  locality_unknown: 'Piliin ang city o bayan mo sa listahan.',
  id_number_invalid: 'Hindi tugma ang numero sa ganitong ID.',
  id_number_is_psn:
    'Gamitin ang 16-digit na card number sa harap, hindi ang 12-digit na PSN.',
  kyc_photo_missing: 'Kunan muna ito ng litrato para makapagpatuloy.',
  selfie_retake_required: 'Hindi malinaw ang mukha mo. Mag-selfie ulit.',
  application_exists: 'Natanggap na namin ang application mo.',
  application_limited:
    'Sobrang dami nang application ngayong araw. Subukan ulit mamaya.',
  application_not_in_review: 'May desisyon na sa application na ito.',
  id_already_approved: 'May limit na ang ID na ito sa ibang account.',
  credit_limit_invalid: 'Maglagay ng limit mula ₱500 hanggang ₱150,000.',
};
