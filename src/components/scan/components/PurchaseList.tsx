import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../../hooks';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { EmptyState, List, ListRow, SkeletonList } from '../../common';
import { QueryContent } from '../../data';
import { useCreditPurchasesQuery } from '../hooks/useCreditLineQueries';
import { getPurchaseState } from '../utils/getPurchaseState';

interface PurchaseListProps {
  /** The default is this month's purchases. */
  loanId?: string;
  header: ReactNode;
  /** Refreshed with the list. */
  headerQuery: { refetch(): Promise<unknown> };
}

const STATE_COLORS = {
  pending: 'warning',
  paid: 'textSecondary',
  partlyRefunded: 'success',
  refunded: 'success',
  failed: 'danger',
} as const;

export function PurchaseList({
  loanId,
  header,
  headerQuery,
}: PurchaseListProps) {
  const { t } = useTranslation();
  const purchases = useCreditPurchasesQuery(loanId);
  const refresh = useRefresh(purchases, headerQuery);
  return (
    <List
      isGrouped
      items={purchases.data ?? []}
      getKey={({ id }) => id}
      renderItem={(purchase) => <PurchaseRow purchase={purchase} />}
      header={header}
      onEndReached={purchases.loadMore}
      isLoadingMore={purchases.isFetchingNextPage}
      {...refresh}
      empty={
        <QueryContent query={purchases} skeleton={<SkeletonList />}>
          {() => (
            <EmptyState
              isCompact
              illustration="qr"
              title={t('scan.creditLine.noPurchasesTitle')}
              message={t('scan.creditLine.noPurchasesMessage')}
            />
          )}
        </QueryContent>
      }
    />
  );
}

function PurchaseRow({ purchase }: { purchase: Schemas['CreditPurchase'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useDateFormatter().formatShortDateTime(purchase.createdAt);
  const state = getPurchaseState(purchase);
  const isReversed = purchase.status === 'reversed';
  return (
    <ListRow
      icon={Store}
      tone={isReversed ? 'neutral' : undefined}
      title={purchase.merchantName}
      subtitle={
        state === 'paid'
          ? date
          : t(`scan.creditLine.states.${state}`, {
              amount: formatPeso(purchase.refundedAmount),
            })
      }
      subtitleColor={STATE_COLORS[state]}
      value={formatPeso(purchase.amount)}
      valueColor={isReversed ? 'textSecondary' : 'text'}
      onPress={() =>
        navigation.navigate('CreditPurchase', { purchaseId: purchase.id })
      }
    />
  );
}
