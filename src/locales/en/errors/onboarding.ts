export const onboardingErrors = {
  photo_unreadable: "We couldn't open that photo. Use a JPEG or PNG.",
  photo_too_large:
    'That photo is too large. Use one under 10 MB and 20 megapixels.',
  photo_limited: 'Too many photos sent. Try again later.',
};
