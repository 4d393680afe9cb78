import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useSignOut } from '../../hooks';
import { Avatar, ConfirmSheet, ListCard, ListRow, Screen } from '../common';
import { AppearanceSection } from '../profile';

export function CashierAccountScreen() {
  const { t } = useTranslation();
  const { displayName, storeName } = useMe();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={t('checkout.tabs.account')}>
      <ListCard>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName ?? t('checkout.account.cashier')}
          subtitle={storeName ?? undefined}
        />
      </ListCard>
      <AppearanceSection />
      <ListCard>
        <ListRow
          icon={LogOut}
          tone="danger"
          title={t('checkout.account.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('checkout.account.signOutTitle')}
        message={t('checkout.account.signOutMessage')}
        confirmLabel={t('checkout.account.signOutConfirm')}
        isDestructive
        onConfirm={() => void signOut()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
