import { useTranslation } from 'react-i18next';
import { Card, EmptyState, SkeletonList } from '../../common';
import { QueryContent } from '../../data';
import { useLoanPaymentsQuery } from '../hooks/usePaymentQueries';
import { PaymentList } from './PaymentList';

export function LoanPayments({ loanId }: { loanId: string }) {
  const { t } = useTranslation();
  const query = useLoanPaymentsQuery(loanId);
  return (
    <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
      {(payments) =>
        payments.length > 0 ? (
          <PaymentList query={query} />
        ) : (
          <Card>
            <EmptyState
              isCompact
              illustration="emptyWallet"
              title={t('payment.list.emptyTitle')}
              message={t('payment.list.emptyMessage')}
            />
          </Card>
        )
      }
    </QueryContent>
  );
}
