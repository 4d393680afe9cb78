import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation';
import { formatPeso, useDateFormatter } from '../../utils';
import {
  DetailRow,
  ListCard,
  Notice,
  Screen,
  SegmentedControl,
  SkeletonHero,
} from '../common';
import { OfflineNotice } from '../data';
import { useAccountQuery } from '../home';
import { BillAction } from './components/BillAction';
import { BillCard } from './components/BillCard';
import { PastBillList } from './components/PastBillList';
import { PurchaseList } from './components/PurchaseList';
import {
  useCreditBillsQuery,
  useCreditLineQuery,
} from './hooks/useCreditLineQueries';

const PERIODS = ['thisMonth', 'pastBills'] as const;

export function CreditLineScreen({ navigation }: ScreenProps<'CreditLine'>) {
  const { t } = useTranslation();
  const { formatMonth, formatShortDate } = useDateFormatter();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('thisMonth');
  const creditLine = useCreditLineQuery();
  const account = useAccountQuery().data;
  const pastBills = useCreditBillsQuery().data ?? [];
  const unpaidPastBill = pastBills.filter((bill) => bill.nextDueDate).at(-1);
  const currentBill = creditLine.data?.bill;

  const offlineNotice = <OfflineNotice query={creditLine} />;
  const header = (
    <>
      {offlineNotice}
      {unpaidPastBill?.billMonth && (
        <Notice
          tone={unpaidPastBill.status === 'overdue' ? 'danger' : 'warning'}
          message={t('scan.creditLine.unpaidPastBill', {
            month: formatMonth(unpaidPastBill.billMonth),
            amount: formatPeso(unpaidPastBill.totalUnpaid),
          })}
          actionLabel={t('scan.creditLine.openBill')}
          onAction={() =>
            navigation.navigate('CreditBill', { loanId: unpaidPastBill.id })
          }
        />
      )}
      {creditLine.isLoading && <SkeletonHero />}
      {currentBill && <BillCard bill={currentBill} />}
      {account && creditLine.data && (
        <ListCard hasDividers={false}>
          <DetailRow
            label={t('scan.pay.availableLimit')}
            term="creditLimit"
            value={formatPeso(account.availableCredit)}
          />
          {!currentBill && (
            <DetailRow
              label={t('scan.creditLine.nextBillDue')}
              term="creditLine"
              value={formatShortDate(creditLine.data.dueDate)}
            />
          )}
        </ListCard>
      )}
    </>
  );

  return (
    <Screen
      title={t('scan.creditLine.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      subheader={
        <SegmentedControl
          label={t('scan.creditLine.title')}
          options={PERIODS.map((value) => ({
            value,
            label: t(`scan.creditLine.periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      }
      footer={
        // The action depends on the bill, so it waits for the query.
        !creditLine.isLoading && (
          <BillAction
            bill={period === 'thisMonth' ? currentBill : unpaidPastBill}
          />
        )
      }
    >
      {period === 'thisMonth' ? (
        <PurchaseList header={header} headerQuery={creditLine} />
      ) : (
        <PastBillList header={offlineNotice} />
      )}
    </Screen>
  );
}
