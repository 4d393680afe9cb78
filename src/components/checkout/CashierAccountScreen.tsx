import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, usePreferences, useSignOut } from '../../hooks';
import {
  Avatar,
  ConfirmSheet,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../common';

/** Each language is named in that language. */
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'fil', label: 'Filipino' },
] as const;

export function CashierAccountScreen() {
  const { t } = useTranslation();
  const { displayName, storeName } = useMe();
  const { language, setLanguage } = usePreferences();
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
      <SectionHeader title={t('checkout.account.language')} />
      <SegmentedControl
        label={t('checkout.account.language')}
        options={LANGUAGES}
        value={language}
        onChange={setLanguage}
      />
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
