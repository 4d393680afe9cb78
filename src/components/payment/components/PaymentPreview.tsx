import Decimal from 'decimal.js';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks';
import { formatPeso, useDateFormatter } from '../../../utils';
import { Notice, SectionHeader, SkeletonCard, Stack } from '../../common';
import { usePaymentPreviewQuery } from '../hooks/usePaymentQueries';
import { useReceiptRows } from '../hooks/useReceiptRows';
import { DetailCard } from './DetailCard';

interface PaymentPreviewProps {
  loanId: string;
  businessDate: string;
  amount: string;
}

export function PaymentPreview({
  loanId,
  businessDate,
  amount,
}: PaymentPreviewProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const { buildBreakdownRows } = useReceiptRows();
  const getErrorMessage = useErrorMessage();
  const {
    data: breakdown,
    error,
    refetch,
    isPlaceholderData,
  } = usePaymentPreviewQuery(loanId, amount);

  if (breakdown === undefined) {
    return error ? (
      <Notice
        tone="warning"
        title={t('payment.pay.previewFailed')}
        message={getErrorMessage(error)}
        actionLabel={t('common.retry')}
        onAction={() => void refetch()}
      />
    ) : (
      <SkeletonCard />
    );
  }

  const onTimeAllocation = breakdown.allocations.find(
    ({ dueDate }) => dueDate >= businessDate
  );
  return (
    <Stack
      aria-busy={isPlaceholderData}
      style={{ opacity: isPlaceholderData ? 0.6 : 1 }}
    >
      {onTimeAllocation && new Decimal(breakdown.cashback).gt(0) && (
        <Notice
          tone="success"
          icon={Sparkles}
          title={t('payment.pay.cashbackHint', {
            date: formatShortDate(onTimeAllocation.dueDate),
            amount: formatPeso(breakdown.cashback),
          })}
        />
      )}
      <SectionHeader title={t('payment.breakdown.previewTitle')} />
      <DetailCard rows={buildBreakdownRows(breakdown)} />
    </Stack>
  );
}
