export const onboardingErrors = {
  photo_unreadable: "We couldn't open that photo. Use a JPEG or PNG.",
  photo_too_large:
    'That photo is too large. Use one under 10 MB and 20 megapixels.',
  photo_limited: 'Too many photos sent. Try again later.',
  full_name_invalid:
    'Enter your first and last name as on your ID, without numbers.',
  birth_date_invalid: 'Check your birth date.',
  locality_unknown: 'Choose your city or municipality from the list.',
  id_number_invalid: "That number doesn't match this type of ID.",
  id_number_is_psn:
    'Use the 16-digit card number on the front, not your 12-digit PSN.',
  kyc_photo_missing: 'Take this photo to continue.',
  selfie_retake_required:
    "We couldn't see your face clearly. Take your selfie again.",
  application_exists: 'We already have your application.',
  application_limited: 'Too many applications today. Try again later.',
  application_not_in_review: 'This application was already decided.',
  id_already_approved: 'This ID already has a limit on another account.',
  credit_limit_invalid: 'Enter a limit from ₱500 to ₱150,000.',
};
