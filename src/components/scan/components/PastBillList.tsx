import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../../hooks';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { EmptyState, List, ListRow, SkeletonList } from '../../common';
import { QueryContent } from '../../data';
import { useBillStatus } from '../hooks/useBillStatus';
import { useCreditBillsQuery } from '../hooks/useCreditLineQueries';

export function PastBillList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const bills = useCreditBillsQuery();
  const refresh = useRefresh(bills);
  return (
    <List
      isGrouped
      items={bills.data ?? []}
      getKey={({ id }) => id}
      renderItem={(bill) => <BillRow bill={bill} />}
      header={header}
      onEndReached={bills.loadMore}
      isLoadingMore={bills.isFetchingNextPage}
      {...refresh}
      empty={
        <QueryContent query={bills} skeleton={<SkeletonList />}>
          {() => (
            <EmptyState
              illustration="noLoans"
              title={t('scan.creditLine.noBillsTitle')}
              message={t('scan.creditLine.noBillsMessage')}
            />
          )}
        </QueryContent>
      }
    />
  );
}

function BillRow({ bill }: { bill: Schemas['Loan'] }) {
  const navigation = useNavigation();
  const { formatMonthYear } = useDateFormatter();
  const { label, tone } = useBillStatus(bill);
  return (
    <ListRow
      icon={ReceiptText}
      tone={tone}
      title={formatMonthYear(bill.billMonth ?? bill.businessDate)}
      subtitle={label}
      subtitleColor={tone === 'danger' ? tone : 'textSecondary'}
      value={formatPeso(bill.nextDueDate ? bill.totalUnpaid : bill.principal)}
      onPress={() => navigation.navigate('CreditBill', { loanId: bill.id })}
    />
  );
}
