import { Screen } from '../common';

export function OnboardingScreen() {
  return <Screen title="Onboarding">{null}</Screen>;
}
