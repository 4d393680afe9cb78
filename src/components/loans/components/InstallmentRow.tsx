import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, getBusinessDate, useDateFormatter } from '../../../utils';
import { ListRow, StatusIcon } from '../../common';
import { useDueLabel } from '../hooks/useDueLabel';

interface InstallmentRowProps {
  installment: Schemas['Installment'];
  businessDate: string;
}

const SUBTITLE_COLORS = {
  paid: 'textSecondary',
  upcoming: 'textSecondary',
  due: 'warning',
  overdue: 'danger',
} as const;

export function InstallmentRow({
  installment,
  businessDate,
}: InstallmentRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useDateFormatter();
  const getDueLabel = useDueLabel();
  const { status, dueDate, paidAt, amountPaid, cashback } = installment;

  function listDetails() {
    if (paidAt) {
      return [
        t('loans.installment.paidOn', {
          date: formatShortDate(getBusinessDate(paidAt)),
        }),
        new Decimal(cashback).gt(0) &&
          t('loans.installment.cashback', { amount: formatPeso(cashback) }),
      ];
    }
    return [
      status === 'upcoming'
        ? t('common.status.upcoming')
        : getDueLabel(dueDate, businessDate).label,
      new Decimal(amountPaid).gt(0) &&
        t('loans.installment.partPaid', { amount: formatPeso(amountPaid) }),
    ];
  }

  const isThisYear = dueDate.startsWith(businessDate.slice(0, 'YYYY'.length));
  return (
    <ListRow
      isCompact
      leading={<StatusIcon status={status === 'paid' ? 'done' : status} />}
      title={isThisYear ? formatShortDate(dueDate) : formatDate(dueDate)}
      subtitle={listDetails().filter(Boolean).join('\u00a0· ')}
      subtitleColor={SUBTITLE_COLORS[status]}
      value={formatPeso(
        paidAt ? installment.amountDue : installment.amountUnpaid
      )}
    />
  );
}
