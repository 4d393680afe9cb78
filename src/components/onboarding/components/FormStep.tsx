import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormErrorHandler, useOfflineReason } from '../../../hooks';
import type { Schemas } from '../../../types';
import { Button, Notice, Stack } from '../../common';
import { useCheckFieldsMutation } from '../hooks/useApplication';
import { useDraftStore } from '../hooks/useDraft';
import type { Draft } from '../utils/draft';
import type { StepName } from '../utils/steps';
import { StepLayout } from './StepLayout';

interface FormStepProps {
  step: StepName;
  /** False while the fields wait for their options. */
  isReady?: boolean;
  /** The fields whose format the server checks before the next step. */
  buildCheck?(values: Draft): Schemas['FieldCheck'];
  onContinue(): void;
  children: ReactNode;
}

/** A step whose fields edit the draft. Each change is kept, also after Back. */
export function FormStep({
  step,
  isReady = true,
  buildCheck,
  onContinue,
  children,
}: FormStepProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { getDraft, updateDraft } = useDraftStore();
  const checkFields = useCheckFieldsMutation();
  const form = useForm<Draft>({ defaultValues: getDraft() });
  const { errors } = useFormState({ control: form.control });
  const handleError = useFormErrorHandler(form);
  const { reset, subscribe } = form;

  useFocusEffect(
    useCallback(() => {
      // Later steps change the draft while this one stays mounted.
      reset(getDraft());
      return subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft(values),
      });
    }, [getDraft, reset, subscribe, updateDraft])
  );

  const handleSubmit = form.handleSubmit((values) => {
    Keyboard.dismiss();
    if (buildCheck === undefined) {
      onContinue();
    } else {
      checkFields.mutate(buildCheck(values), {
        onSuccess: () => onContinue(),
        onError: handleError,
      });
    }
  });

  return (
    <StepLayout
      step={step}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={checkFields.isPending}
          isDisabled={!isReady}
          disabledReason={offlineReason}
          onPress={() => void handleSubmit()}
        />
      }
    >
      <FormProvider {...form}>
        <Stack gap={16}>{children}</Stack>
      </FormProvider>
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
    </StepLayout>
  );
}
