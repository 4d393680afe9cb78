import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../common';
import { usePendingPaymentsQuery } from '../hooks/usePaymentQueries';
import { PaymentList } from './PaymentList';

/** Renders nothing unless a payment is pending. Without `loanId`, cash-ins are included. */
export function PendingPayments({ loanId }: { loanId?: string }) {
  const { t } = useTranslation();
  const query = usePendingPaymentsQuery(loanId);
  if (!query.data?.length) {
    return null;
  }
  return (
    <Stack gap={8}>
      <Text variant="bodySmall" color="textSecondary">
        {t('payment.list.pendingTitle')}
      </Text>
      <PaymentList query={query} />
    </Stack>
  );
}
