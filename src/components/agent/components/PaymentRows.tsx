import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { ListCard, ListRow, SectionHeader } from '../../common';

interface PaymentRowsProps {
  payments: Schemas['Payment'][];
}

const STATUS_COLORS = {
  pending: 'warning',
  succeeded: 'textSecondary',
  failed: 'danger',
} as const;

export function PaymentRows({ payments }: PaymentRowsProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  return (
    <>
      <SectionHeader title={t('agent.payments.title')} />
      <ListCard>
        {payments.length === 0 && (
          <ListRow
            isCompact
            titleColor="textSecondary"
            title={t('agent.payments.empty')}
          />
        )}
        {payments.map(
          ({ id, loanId, methodName, amount, status, createdAt, receipt }) => (
            <ListRow
              key={id}
              isCompact
              title={
                loanId
                  ? methodName
                  : t('agent.payments.cashIn', { method: methodName })
              }
              subtitle={t(`agent.payments.statuses.${status}`, {
                time: formatShortDateTime(receipt?.paidAt ?? createdAt),
                receiptNumber: receipt?.number,
              })}
              subtitleColor={STATUS_COLORS[status]}
              value={formatPeso(receipt?.amountPaid ?? amount)}
            />
          )
        )}
      </ListCard>
    </>
  );
}
