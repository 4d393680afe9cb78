import type { onboardingErrors as english } from '../../en/errors/onboarding';

export const onboardingErrors: typeof english = {};
