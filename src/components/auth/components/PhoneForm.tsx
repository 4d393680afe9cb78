import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormErrorHandler, useOfflineReason } from '../../../hooks';
import { Button, Notice, Stack, TextField } from '../../common';
import { useSendCodeMutation } from '../hooks/useSendCodeMutation';
import type { AuthParamList } from '../routes';

const MAX_PHONE_LENGTH = 32;

interface PhoneFormProps {
  onCodeSent(params: AuthParamList['Code']): void;
}

export function PhoneForm({ onCodeSent }: PhoneFormProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const sendCode = useSendCodeMutation();
  const form = useForm({ defaultValues: { phone: '' } });
  const { errors } = useFormState({ control: form.control });
  const handleError = useFormErrorHandler(form);

  const handleSubmit = () => {
    if (!sendCode.isPending) {
      void form.handleSubmit(({ phone }) =>
        sendCode.mutate(phone, {
          onSuccess: (params) => onCodeSent(params),
          onError: handleError,
        })
      )();
    }
  };

  return (
    <Stack>
      <Controller
        control={form.control}
        name="phone"
        rules={{ required: t('auth.welcome.phoneRequired') }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('auth.welcome.phoneLabel')}
            // Autofill and paste bring their own country code.
            prefix={field.value.startsWith('+') ? undefined : '+63'}
            placeholder="917 123 4567"
            inputMode="tel"
            autoComplete="tel"
            maxLength={MAX_PHONE_LENGTH}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={handleSubmit}
          />
        )}
      />
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <Button
        label={t('auth.welcome.sendCode')}
        isLoading={sendCode.isPending}
        disabledReason={offlineReason}
        onPress={handleSubmit}
      />
    </Stack>
  );
}
