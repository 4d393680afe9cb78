import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason } from '../../../hooks';
import { ApiError } from '../../../services/api';
import { Button, ResultView, Spinner } from '../../common';
import { NewPinEntry } from '../../profile';
import { StepLayout } from '../components/StepLayout';
import { useSubmitApplicationMutation } from '../hooks/useApplication';
import { STEPS_BY_FIELD, type StepProps } from '../utils/steps';

/** Confirming the PIN submits the application. */
export function PinStep({ onContinue, onEdit }: StepProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const submit = useSubmitApplicationMutation();
  const submitWithPin = (pin: string) =>
    submit.mutate(pin, { onSuccess: () => onContinue() });

  if (submit.isIdle) {
    return (
      <StepLayout step="pin">
        <NewPinEntry onComplete={submitWithPin} />
      </StepLayout>
    );
  }
  if (!submit.isError) {
    return (
      <StepLayout step="pin">
        <ResultView
          status="pending"
          title={t('onboarding.submit.title')}
          message={t('onboarding.submit.message')}
        >
          <Spinner />
        </ResultView>
      </StepLayout>
    );
  }

  const invalidField =
    submit.error instanceof ApiError
      ? submit.error.fieldErrors[0]?.field
      : undefined;
  const invalidStep =
    invalidField === undefined ? undefined : STEPS_BY_FIELD[invalidField];
  return (
    <StepLayout
      step="pin"
      footer={
        <>
          {invalidStep && (
            <Button
              label={t('onboarding.submit.fix')}
              onPress={() => onEdit(invalidStep)}
            />
          )}
          <Button
            label={t('onboarding.submit.retry')}
            variant={invalidStep ? 'secondary' : 'primary'}
            disabledReason={offlineReason}
            onPress={() => submitWithPin(submit.variables)}
          />
        </>
      }
    >
      <ResultView
        status="failure"
        title={t('onboarding.submit.failed')}
        message={getErrorMessage(submit.error)}
      />
    </StepLayout>
  );
}
