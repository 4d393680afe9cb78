import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../theme';
import type { Schemas } from '../../../types';
import { useDateFormatter } from '../../../utils';

export function useBillStatus({ status, nextDueDate }: Schemas['Loan']): {
  label: string;
  tone: Tone;
} {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  if (status === 'cancelled') {
    return { label: t('scan.bill.refunded'), tone: 'neutral' };
  }
  if (!nextDueDate) {
    return { label: t('scan.bill.paid'), tone: 'success' };
  }
  const date = formatShortDate(nextDueDate);
  return status === 'overdue'
    ? { label: t('scan.bill.overdue', { date }), tone: 'danger' }
    : { label: t('scan.bill.due', { date }), tone: 'accent' };
}
