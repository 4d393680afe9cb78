import type { ComponentType } from 'react';
import type { ScreenProps } from '../../navigation';
import { SkeletonList } from '../common';
import { QueryContent } from '../data';
import { StepLayout } from './components/StepLayout';
import { useDraftQuery, useDraftStore } from './hooks/useDraft';
import { AddressStep } from './steps/AddressStep';
import { IdStep } from './steps/IdStep';
import { IncomeStep } from './steps/IncomeStep';
import { LocationStep } from './steps/LocationStep';
import { PayoutStep } from './steps/PayoutStep';
import { PersonalStep } from './steps/PersonalStep';
import { IdPhotoStep, SelfieStep } from './steps/PhotoSteps';
import { PinStep } from './steps/PinStep';
import { ReviewStep } from './steps/ReviewStep';
import { STEP_NAMES, type StepName, type StepProps } from './utils/steps';

const STEP_COMPONENTS: Record<StepName, ComponentType<StepProps>> = {
  personal: PersonalStep,
  address: AddressStep,
  income: IncomeStep,
  id: IdStep,
  idPhoto: IdPhotoStep,
  selfie: SelfieStep,
  location: LocationStep,
  payout: PayoutStep,
  review: ReviewStep,
  pin: PinStep,
};

/** Each step is its own stack entry, so the system's back gesture returns one step. */
export function OnboardingScreen({
  navigation,
  route,
}: ScreenProps<'Onboarding'>) {
  const { step = 'personal', isEditing = false } = route.params ?? {};
  const draft = useDraftQuery();
  const { persistDraft } = useDraftStore();
  const Step = STEP_COMPONENTS[step];

  const handleContinue = () => {
    const nextStep = STEP_NAMES[STEP_NAMES.indexOf(step) + 1];
    if (nextStep === undefined) {
      navigation.reset({ routes: [{ name: 'KycResult' }] });
      return;
    }
    // A second tap, or a response that arrives after Back, must not open a step.
    if (!navigation.isFocused()) {
      return;
    }
    persistDraft();
    if (isEditing) {
      navigation.goBack();
    } else {
      navigation.push('Onboarding', { step: nextStep });
    }
  };

  if (draft.data === undefined) {
    return (
      <StepLayout step={step}>
        <QueryContent query={draft} skeleton={<SkeletonList rowCount={3} />}>
          {() => null}
        </QueryContent>
      </StepLayout>
    );
  }
  return (
    <Step
      draft={draft.data}
      onContinue={handleContinue}
      onEdit={(editedStep) =>
        navigation.push('Onboarding', { step: editedStep, isEditing: true })
      }
    />
  );
}
