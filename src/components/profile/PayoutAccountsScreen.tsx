import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason, useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import {
  Button,
  ConfirmSheet,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  SkeletonList,
  Text,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import {
  usePayoutAccountsQuery,
  useRemovePayoutAccountMutation,
} from './hooks/usePayoutAccounts';
import { describePayoutAccount } from './utils/describePayoutAccount';

export function PayoutAccountsScreen({
  navigation,
}: ScreenProps<'PayoutAccounts'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const accounts = usePayoutAccountsQuery();
  const refresh = useRefresh(accounts);
  const removeAccount = useRemovePayoutAccountMutation();
  // Kept after closing, so that the sheet keeps its text while it slides away.
  const [target, setTarget] = useState<Schemas['PayoutAccount'] | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  const renderRemoveButton = (account: Schemas['PayoutAccount']) => (
    <IconButton
      icon={Trash}
      color="textSecondary"
      label={t('profile.payout.removeAccount', {
        account: `${account.institutionName} ${account.accountNumberMasked}`,
      })}
      onPress={() => {
        removeAccount.reset();
        setTarget(account);
        setIsConfirming(true);
      }}
    />
  );

  return (
    <Screen
      title={t('profile.payout.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('profile.payout.add')}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('AddPayoutAccount')}
        />
      }
      {...refresh}
    >
      <OfflineNotice query={accounts} />
      <QueryContent query={accounts} skeleton={<SkeletonList rowCount={2} />}>
        {(items) => (
          <>
            <Text variant="bodySmall" color="textSecondary">
              {t('profile.payout.purpose')}
            </Text>
            <ListCard>
              {items.map((account) => (
                <ListRow
                  key={account.id}
                  {...describePayoutAccount(account)}
                  accessory={
                    items.length > 1 ? renderRemoveButton(account) : undefined
                  }
                />
              ))}
            </ListCard>
            {items.length === 1 && (
              <Text variant="bodySmall" color="textSecondary">
                {t('errors.payout_account_last')}
              </Text>
            )}
          </>
        )}
      </QueryContent>
      {target && (
        <ConfirmSheet
          isVisible={isConfirming}
          isDestructive
          title={t('profile.payout.removeTitle')}
          message={t('profile.payout.removeMessage')}
          confirmLabel={t('profile.payout.remove')}
          isBusy={removeAccount.isPending}
          disabledReason={offlineReason}
          error={
            removeAccount.isError ? getErrorMessage(removeAccount.error) : null
          }
          onConfirm={() =>
            removeAccount.mutate(target.id, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        >
          <ListCard>
            <ListRow {...describePayoutAccount(target)} />
          </ListCard>
        </ConfirmSheet>
      )}
    </Screen>
  );
}
