import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormErrorHandler, useOfflineReason } from '../../../hooks';
import { formatInlinePhone } from '../../../utils';
import {
  Button,
  CodeField,
  FormTextField,
  Notice,
  Screen,
  TextLink,
  useRequiredField,
  useToast,
} from '../../common';
import {
  useResetPinMutation,
  useSendResetCodeMutation,
} from '../hooks/usePinMutations';
import { useProfileQuery } from '../hooks/useProfile';

interface ResetPinFormProps {
  newPin: string;
  phone: string;
  onBack(): void;
  onReset(securityHoldUntil: string): void;
}

export function ResetPinForm({
  newPin,
  phone,
  onBack,
  onReset,
}: ResetPinFormProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const idType = useProfileQuery().data?.personalData?.idType;
  const sendCode = useSendResetCodeMutation();
  const resetPin = useResetPinMutation();
  const form = useForm({ defaultValues: { code: '', idNumber: '' } });
  const { errors } = useFormState({ control: form.control });
  const handleError = useFormErrorHandler(form);

  const handleSubmit = form.handleSubmit((values) =>
    resetPin.mutate(
      { ...values, newPin },
      {
        onSuccess: (result) => onReset(result.securityHoldUntil),
        onError: handleError,
      }
    )
  );

  const handleResend = () =>
    sendCode.mutate(undefined, {
      onSuccess: () => {
        form.resetField('code');
        showToast(t('auth.code.resent'));
      },
      onError: handleError,
    });

  return (
    <Screen
      title={t('profile.resetPin.title')}
      onBack={() => onBack()}
      footer={
        <Button
          label={t('profile.resetPin.submit')}
          isLoading={resetPin.isPending}
          disabledReason={offlineReason}
          onPress={() => void handleSubmit()}
        />
      }
    >
      <FormProvider {...form}>
        <ResetCodeField phone={phone} />
        <FormTextField
          name="idNumber"
          label={t('onboarding.id.number')}
          hint={
            idType &&
            t('profile.resetPin.idHint', {
              idName: t(`onboarding.idTypes.${idType}.name`),
            })
          }
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </FormProvider>
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <TextLink
        label={t('auth.code.resend')}
        isDisabled={sendCode.isPending}
        onPress={handleResend}
      />
    </Screen>
  );
}

function ResetCodeField({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const { onChange, ...field } = useRequiredField('code');
  return (
    <CodeField
      {...field}
      autoFocus
      label={t('auth.code.label')}
      hint={t('auth.code.sentTo', { phone: formatInlinePhone(phone) })}
      onChangeText={onChange}
    />
  );
}
