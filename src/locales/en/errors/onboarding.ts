export const onboardingErrors = {};
