import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import {
  Button,
  Screen,
  SectionHeader,
  SkeletonCard,
  SkeletonHero,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { useAccountQuery } from '../home';
import { PayoutAccountPicker, usePayoutAccountSelection } from '../profile';
import { useBorrowingBlockReason } from '../quote';
import { CashAmountCard } from './components/CashAmountCard';
import { useCashAmount } from './hooks/useCashAmount';

export function CashLoanScreen({ navigation }: ScreenProps<'CashLoan'>) {
  const { t } = useTranslation();
  const account = useAccountQuery();
  const blockReason = useBorrowingBlockReason(account.data?.borrowingBlock);
  const amount = useCashAmount(account.data?.availableCredit);
  const payout = usePayoutAccountSelection();
  const refresh = useRefresh(account, payout.query);
  const { principal } = amount;

  const handleSubmit = () => {
    if (principal !== undefined) {
      navigation.navigate('Quote', {
        product: 'cash',
        principal,
        payoutAccountId: payout.account?.id,
      });
    }
  };

  return (
    <Screen
      {...refresh}
      title={t('cash.title')}
      onBack={navigation.goBack}
      footer={
        account.data && (
          <Button
            label={t('cash.submit')}
            isDisabled={principal === undefined || payout.account === undefined}
            disabledReason={blockReason}
            onPress={handleSubmit}
          />
        )
      }
    >
      <OfflineNotice query={account} />
      <QueryContent
        query={account}
        skeleton={
          <>
            <SkeletonHero />
            <SkeletonCard />
          </>
        }
      >
        {({ availableCredit }) => (
          <>
            <CashAmountCard amount={amount} availableCredit={availableCredit} />
            <SectionHeader title={t('cash.payoutAccount')} />
            <PayoutAccountPicker selection={payout} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
