import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import { getToneColorName, useTheme } from '../../theme';
import type { Schemas } from '../../types';
import { formatPeso, useDateFormatter } from '../../utils';
import {
  EmptyState,
  List,
  ListRow,
  Screen,
  SkeletonList,
  Stack,
  Text,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { DaySummary } from './components/DaySummary';
import { StoreName } from './components/StoreName';
import { useSalesQuery, useSalesSummaryQuery } from './hooks/useSaleQueries';
import { SALE_STATUS_TONES } from './utils/saleStatus';

export function SalesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [daysAgo, setDaysAgo] = useState(0);
  const sales = useSalesQuery(daysAgo);
  const summary = useSalesSummaryQuery(daysAgo);
  const refresh = useRefresh(sales, summary);
  // The list and its totals load, fail and retry as one.
  const day = {
    data: summary.data && sales.data,
    error: sales.error ?? summary.error,
    isFetching: sales.isFetching || summary.isFetching,
    refetch: () => Promise.all([sales.refetch(), summary.refetch()]),
  };

  return (
    <Screen
      title={t('checkout.tabs.sales')}
      headerRight={<StoreName />}
      isScrollable={false}
    >
      <List
        isGrouped
        items={day.data ?? []}
        getKey={({ id }) => id}
        renderItem={(sale) => <SaleRow sale={sale} />}
        onEndReached={sales.loadMore}
        isLoadingMore={sales.isFetchingNextPage}
        {...refresh}
        header={
          <>
            <OfflineNotice query={sales} />
            <DaySummary
              daysAgo={daysAgo}
              summary={summary.data}
              isLoading={summary.isLoading}
              onChangeDay={setDaysAgo}
            />
          </>
        }
        empty={
          <QueryContent query={day} skeleton={<SkeletonList />}>
            {() => (
              <EmptyState
                isCompact
                illustration="store"
                title={t('checkout.sales.emptyTitle')}
                message={t('checkout.sales.emptyMessage')}
                actionLabel={t('checkout.tabs.newSale')}
                onAction={() =>
                  navigation.navigate('CashierTabs', { screen: 'NewSale' })
                }
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}

function SaleRow({ sale }: { sale: Schemas['Sale'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const time = useDateFormatter().formatTime(sale.createdAt);
  return (
    <ListRow
      isCompact
      title={sale.itemName ?? t('checkout.sale.unnamedItem')}
      subtitle={sale.customerName ? `${time} · ${sale.customerName}` : time}
      trailing={
        <Stack gap={2} align={isLargeText ? 'flex-start' : 'flex-end'}>
          <Text variant="label" isTabular>
            {formatPeso(sale.price)}
          </Text>
          <Text
            variant="caption"
            color={getToneColorName(SALE_STATUS_TONES[sale.status])}
          >
            {t(`checkout.statuses.${sale.status}`)}
          </Text>
        </Stack>
      }
      onPress={() => navigation.navigate('Sale', { saleId: sale.id })}
    />
  );
}
