import {
  Controller,
  useForm,
  useFormState,
  type FieldError,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useErrorMessage,
  useFormErrorHandler,
  useOfflineReason,
} from '../../../hooks';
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
  const getErrorMessage = useErrorMessage();

  // Translated on render, since the language can change on this screen.
  const describeError = ({ type }: FieldError) =>
    type === 'required'
      ? t('auth.welcome.phoneRequired')
      : getErrorMessage(type);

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
        rules={{ required: true }}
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
            error={fieldState.error && describeError(fieldState.error)}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={handleSubmit}
          />
        )}
      />
      {errors.root && (
        <Notice tone="danger" message={getErrorMessage(sendCode.error)} />
      )}
      <Button
        label={t('auth.welcome.sendCode')}
        isLoading={sendCode.isPending}
        disabledReason={offlineReason}
        onPress={handleSubmit}
      />
    </Stack>
  );
}
