import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useDateFormatter } from '../../utils';
import {
  Button,
  DetailRow,
  ListCard,
  ResultView,
  Screen,
  SkeletonResult,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { useWithdrawalQuery } from './hooks/useWalletQueries';
import { formatDestination } from './utils/formatDestination';

const RESULT_STATUSES = {
  sending: 'pending',
  sent: 'success',
  failed: 'failure',
} as const;

export function WithdrawalScreen({
  navigation,
  route,
}: ScreenProps<'Withdrawal'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const query = useWithdrawalQuery(route.params.withdrawalId);
  const refresh = useRefresh(query);

  return (
    <Screen
      title={t('wallet.history.kinds.withdrawal')}
      onBack={navigation.goBack}
      footer={
        query.data?.status === 'failed' ? (
          <Button
            label={t('wallet.withdrawal.tryAgain')}
            onPress={() => navigation.replace('Withdraw')}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
      {...refresh}
    >
      <OfflineNotice query={query} />
      <QueryContent query={query} skeleton={<SkeletonResult />}>
        {({
          status,
          amount,
          institution,
          accountNumberMasked,
          isInstant,
          createdAt,
        }) => (
          <ResultView
            status={RESULT_STATUSES[status]}
            title={t(`wallet.withdrawal.${status}.title`)}
            amount={amount}
            message={
              status !== 'failed' && !isInstant
                ? t('wallet.withdrawal.nextBankingDay')
                : t(`wallet.withdrawal.${status}.message`, { institution })
            }
          >
            <ListCard hasDividers={false}>
              <DetailRow
                label={t('wallet.withdrawal.account')}
                value={formatDestination(institution, accountNumberMasked)}
              />
              <DetailRow
                label={t('wallet.withdrawal.requestedAt')}
                value={formatDateTime(createdAt)}
              />
            </ListCard>
          </ResultView>
        )}
      </QueryContent>
    </Screen>
  );
}
