import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import { useOpenTab, type TabScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import {
  EmptyState,
  List,
  Screen,
  SegmentedControl,
  SkeletonCard,
  Stack,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { useAccountQuery } from '../home';
import { LoanCard } from './components/LoanCard';
import { NextPaymentFooter } from './components/NextPaymentFooter';
import { useLoansQuery, type LoanListStatus } from './hooks/useLoanQueries';

export function LoansScreen({ navigation }: TabScreenProps<'Loans'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [status, setStatus] = useState<LoanListStatus>('active');
  // Both lists stay loaded, so either one is there offline.
  const queries = {
    active: useLoansQuery('active'),
    closed: useLoansQuery('closed'),
  };
  const loans = queries[status];
  const account = useAccountQuery();
  const refresh = useRefresh(loans, account);
  const nextPayment =
    status === 'active' && loans.data ? account.data?.nextPayment : null;

  const renderLoan = useCallback(
    (loan: Schemas['Loan']) => (
      <LoanCard
        loan={loan}
        onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
      />
    ),
    [navigation]
  );

  const emptyState =
    status === 'active' ? (
      <EmptyState
        illustration="noLoans"
        title={t('loans.list.noActive')}
        message={t('loans.list.noActiveHint')}
        actionLabel={t('loans.list.browse')}
        onAction={() => openTab('Shop')}
      />
    ) : (
      <EmptyState
        illustration="paid"
        title={t('loans.list.noClosed')}
        message={t('loans.list.noClosedHint')}
        actionLabel={t('loans.list.seeActive')}
        onAction={() => setStatus('active')}
      />
    );

  return (
    <Screen
      title={t('app.tabs.loans')}
      isScrollable={false}
      footer={
        nextPayment && (
          <NextPaymentFooter
            payment={nextPayment}
            onPay={() =>
              navigation.navigate('Pay', { loanId: nextPayment.loanId })
            }
          />
        )
      }
    >
      <List
        items={loans.data ?? []}
        getKey={(loan) => loan.id}
        renderItem={renderLoan}
        header={
          <>
            <OfflineNotice query={loans} />
            <SegmentedControl<LoanListStatus>
              label={t('app.tabs.loans')}
              options={[
                { value: 'active', label: t('loans.list.active') },
                { value: 'closed', label: t('loans.list.closed') },
              ]}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        empty={
          <QueryContent
            query={loans}
            skeleton={
              <Stack>
                <SkeletonCard />
                <SkeletonCard />
              </Stack>
            }
          >
            {() => emptyState}
          </QueryContent>
        }
        isLoadingMore={loans.isFetchingNextPage}
        onEndReached={loans.loadMore}
        {...refresh}
      />
    </Screen>
  );
}
