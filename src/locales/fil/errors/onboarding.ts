import type { onboardingErrors as english } from '../../en/errors/onboarding';

export const onboardingErrors: typeof english = {
  photo_unreadable: 'Hindi namin mabuksan ang litrato. Gumamit ng JPEG o PNG.',
  photo_too_large:
    'Masyadong malaki ang litrato. Dapat mas mababa sa 10 MB at 20 megapixels.',
  photo_limited: 'Sobrang dami nang naipadalang litrato. Subukan ulit mamaya.',
};
