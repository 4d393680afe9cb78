import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason } from '../../../hooks';
import { Button, TextField, useToast } from '../../common';
import { useUpdateProfileMutation } from '../hooks/useProfile';

const MAX_EMAIL_LENGTH = 254;

interface EmailFormProps {
  savedEmail: string;
}

export function EmailForm({ savedEmail }: EmailFormProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const updateProfile = useUpdateProfileMutation();
  const [email, setEmail] = useState(savedEmail);

  const handleSave = () =>
    updateProfile.mutate(
      { email },
      { onSuccess: () => showToast(t('profile.notifications.emailSaved')) }
    );

  return (
    <>
      <TextField
        label={t('profile.notifications.emailLabel')}
        hint={t('profile.notifications.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_EMAIL_LENGTH}
        value={email}
        error={
          updateProfile.isError ? getErrorMessage(updateProfile.error) : null
        }
        onChangeText={(text) => {
          setEmail(text);
          updateProfile.reset();
        }}
        onSubmitEditing={handleSave}
      />
      {email.trim() !== savedEmail && (
        <Button
          label={t('common.save')}
          isLoading={updateProfile.isPending}
          disabledReason={offlineReason}
          onPress={handleSave}
        />
      )}
    </>
  );
}
