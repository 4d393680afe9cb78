import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useSignOut } from '../../../hooks';
import { Button, ConfirmSheet } from '../../common';

export function SignOutButton() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const signOut = useMutation({ mutationFn: useSignOut() });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('profile.signOut.action')}
        icon={LogOut}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.confirm')}
        isBusy={signOut.isPending}
        error={signOut.isError ? getErrorMessage(signOut.error) : null}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
