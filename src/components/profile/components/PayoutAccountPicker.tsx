import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks';
import {
  ListCard,
  ListRow,
  Notice,
  RadioRow,
  SkeletonList,
} from '../../common';
import type { PayoutAccountSelection } from '../hooks/usePayoutAccounts';
import { describePayoutAccount } from '../utils/describePayoutAccount';

interface PayoutAccountPickerProps {
  selection: PayoutAccountSelection;
}

export function PayoutAccountPicker({ selection }: PayoutAccountPickerProps) {
  const { query, account: selectedAccount, selectAccount } = selection;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();

  if (query.data === undefined) {
    return query.isFetching ? (
      <SkeletonList rowCount={2} />
    ) : (
      <Notice
        tone="danger"
        title={t('profile.payout.loadFailed')}
        message={getErrorMessage(query.error)}
        actionLabel={t('common.retry')}
        onAction={() => void query.refetch()}
      />
    );
  }
  return (
    <ListCard>
      {query.data.map((account) => (
        <RadioRow
          key={account.id}
          {...describePayoutAccount(account)}
          isSelected={account.id === selectedAccount?.id}
          onPress={() => selectAccount(account.id)}
        />
      ))}
      <ListRow
        icon={Plus}
        title={t('profile.payout.add')}
        onPress={() => navigation.navigate('AddPayoutAccount')}
      />
    </ListCard>
  );
}
