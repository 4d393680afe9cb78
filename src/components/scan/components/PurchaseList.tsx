import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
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
  /** The list loads, fails and refreshes together with this query. */
  headerQuery: UseQueryResult;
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
  const query = {
    data: headerQuery.data === undefined ? undefined : purchases.data,
    error: purchases.error ?? headerQuery.error,
    isFetching: purchases.isFetching || headerQuery.isFetching,
    refetch: () => Promise.all([purchases.refetch(), headerQuery.refetch()]),
  };
  const refresh = useRefresh(query);
  return (
    <List
      isGrouped
      items={query.data ?? []}
      getKey={({ id }) => id}
      renderItem={(purchase) => <PurchaseRow purchase={purchase} />}
      header={header}
      onEndReached={purchases.loadMore}
      isLoadingMore={purchases.isFetchingNextPage}
      {...refresh}
      empty={
        <QueryContent query={query} skeleton={<SkeletonList />}>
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
