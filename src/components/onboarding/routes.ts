import type { FeatureRoutes } from '../../navigation/types';
import { KycResultScreen } from './KycResultScreen';
import { OnboardingScreen } from './OnboardingScreen';
import type { StepName } from './utils/steps';

export type OnboardingParamList = {
  /** With `isEditing`, Continue returns to the screen that opened the step. */
  Onboarding: { step: StepName; isEditing?: boolean } | undefined;
  KycResult: undefined;
};

export const onboardingRoutes: FeatureRoutes<OnboardingParamList> = {
  Onboarding: { component: OnboardingScreen },
  KycResult: { component: KycResultScreen, path: 'application' },
};
