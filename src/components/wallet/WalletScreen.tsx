import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import {
  Card,
  EmptyState,
  List,
  Screen,
  SectionHeader,
  SkeletonHero,
  SkeletonList,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { PendingPayments, usePendingPaymentsQuery } from '../payment';
import { AutoPayCard } from './components/AutoPayCard';
import { BalanceCard } from './components/BalanceCard';
import { WalletEntryRow } from './components/WalletEntryRow';
import {
  useWalletEntriesQuery,
  useWalletQuery,
} from './hooks/useWalletQueries';

export function WalletScreen({ navigation }: ScreenProps<'Wallet'>) {
  const { t } = useTranslation();
  const wallet = useWalletQuery();
  const entries = useWalletEntriesQuery();
  const refresh = useRefresh(wallet, entries, usePendingPaymentsQuery());
  const screenProps = { title: t('wallet.title'), onBack: navigation.goBack };

  if (wallet.data === undefined) {
    return (
      <Screen {...screenProps} {...refresh}>
        <QueryContent
          query={{
            ...wallet,
            refetch: () => Promise.all([wallet.refetch(), entries.refetch()]),
          }}
          skeleton={
            <>
              <SkeletonHero />
              <SkeletonList />
            </>
          }
        >
          {() => null}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} isScrollable={false}>
      <List
        isGrouped
        items={entries.data ?? []}
        getKey={({ id }) => String(id)}
        renderItem={(entry) => <WalletEntryRow entry={entry} />}
        header={
          <>
            <OfflineNotice query={wallet} />
            <BalanceCard balance={wallet.data.balance} />
            <AutoPayCard isEnabled={wallet.data.isAutoPayEnabled} />
            <PendingPayments />
            <SectionHeader title={t('wallet.history.title')} />
          </>
        }
        empty={
          <QueryContent
            query={entries}
            skeleton={<SkeletonList rowCount={3} />}
          >
            {() => (
              <Card>
                <EmptyState
                  isCompact
                  illustration="emptyWallet"
                  title={t('wallet.history.emptyTitle')}
                  message={t('wallet.history.emptyMessage')}
                />
              </Card>
            )}
          </QueryContent>
        }
        isLoadingMore={entries.isFetchingNextPage}
        onEndReached={entries.loadMore}
        {...refresh}
      />
    </Screen>
  );
}
