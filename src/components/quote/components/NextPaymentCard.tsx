import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { formatPeso, useDateFormatter } from '../../../utils';
import { ListCard, ListRow } from '../../common';
import { useLoanQuery } from '../../loans';

interface NextPaymentCardProps {
  loanId: string;
}

/** Renders nothing until the loan is in repayment. */
export function NextPaymentCard({ loanId }: NextPaymentCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const loan = useLoanQuery(loanId).data;
  if (!loan?.nextDueDate) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon={CalendarDays}
        title={t('quote.nextPayment')}
        subtitle={formatDate(loan.nextDueDate)}
        value={formatPeso(loan.amountDue)}
      />
    </ListCard>
  );
}
