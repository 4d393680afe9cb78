import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { ListRow, StatusIcon } from '../../common';
import { useMethodText } from '../hooks/useMethodText';

const STATUS_STYLES = {
  pending: { icon: 'due', color: 'warning' },
  succeeded: { icon: 'done', color: 'textSecondary' },
  failed: { icon: 'failed', color: 'textSecondary' },
} as const;

export function PaymentRow({ payment }: { payment: Schemas['Payment'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate, formatShortDateTime } = useDateFormatter();
  const { getMethodName } = useMethodText();
  const { status, receipt, failureReason } = payment;
  const methodName = getMethodName({
    id: payment.method,
    name: payment.methodName,
  });

  return (
    <ListRow
      isCompact
      leading={<StatusIcon status={STATUS_STYLES[status].icon} />}
      title={payment.isAutoPay ? t('payment.autoPay') : methodName}
      subtitle={
        status === 'pending'
          ? t('payment.list.pending', {
              time: formatShortDateTime(payment.expiresAt),
            })
          : t(`payment.list.${failureReason ?? 'paid'}`, {
              date: formatInstantDate(receipt?.paidAt ?? payment.createdAt),
            })
      }
      subtitleColor={STATUS_STYLES[status].color}
      value={formatPeso(receipt?.amountPaid ?? payment.amount)}
      valueColor={status === 'succeeded' ? 'text' : 'textSecondary'}
      onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
    />
  );
}
