import type { FeatureRoutes } from '../../navigation/types';
import { KycResultScreen } from './KycResultScreen';
import { OnboardingScreen } from './OnboardingScreen';

export type OnboardingParamList = {
  Onboarding: undefined;
  KycResult: undefined;
};

export const onboardingRoutes: FeatureRoutes<OnboardingParamList> = {
  Onboarding: { component: OnboardingScreen },
  KycResult: { component: KycResultScreen, path: 'application' },
};
