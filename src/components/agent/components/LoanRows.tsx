import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, formatRate, useDateFormatter } from '../../../utils';
import {
  DetailRow,
  Icon,
  ListCard,
  ListRow,
  SectionHeader,
  Sheet,
} from '../../common';
import { useLoanTitle } from '../../loans';

type Loan = Schemas['Loan'];

interface LoanRowsProps {
  loans: Loan[];
}

function LoanDetails({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const describeInstallment = (
    status: Schemas['InstallmentStatus'],
    amountPaid: string
  ) => {
    const statusText = t(`agent.loans.statuses.${status}`);
    const isPartPaid = status !== 'paid' && amountPaid !== '0.00';
    return isPartPaid
      ? t('agent.loans.installment', {
          status: statusText,
          paid: formatPeso(amountPaid),
        })
      : statusText;
  };
  return (
    <>
      <ListCard hasDividers={false}>
        <DetailRow
          label={t('agent.loans.principal')}
          value={formatPeso(loan.principal)}
        />
        <DetailRow
          label={t('agent.loans.monthlyRate')}
          value={formatRate(loan.monthlyRate)}
        />
        <DetailRow
          label={t('agent.loans.unpaid')}
          value={formatPeso(loan.totalUnpaid)}
        />
        <DetailRow
          label={t('agent.loans.payoff')}
          value={formatPeso(loan.payoffAmount)}
        />
      </ListCard>
      <ListCard>
        {loan.installments.map(
          ({ seq, dueDate, status, amountDue, amountPaid }) => (
            <ListRow
              key={seq}
              isCompact
              title={formatDate(dueDate)}
              subtitle={describeInstallment(status, amountPaid)}
              subtitleColor={status === 'overdue' ? 'danger' : undefined}
              value={formatPeso(amountDue)}
            />
          )
        )}
      </ListCard>
    </>
  );
}

export function LoanRows({ loans }: LoanRowsProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const getTitle = useLoanTitle();
  const [openLoan, setOpenLoan] = useState<Loan>();
  const [isVisible, setIsVisible] = useState(false);

  const describeLoan = ({
    status,
    disbursedAt,
    endedAt,
    nextDueDate,
  }: Loan) => {
    if (!endedAt && !disbursedAt) {
      return t('agent.loans.undisbursed');
    }
    const statusText = t(`agent.loans.statuses.${status}`);
    return !endedAt && nextDueDate
      ? t('agent.loans.nextDue', {
          status: statusText,
          date: formatShortDate(nextDueDate),
        })
      : statusText;
  };

  return (
    <>
      <SectionHeader title={t('agent.loans.title')} />
      <ListCard>
        {loans.length === 0 && (
          <ListRow
            isCompact
            titleColor="textSecondary"
            title={t('agent.loans.empty')}
          />
        )}
        {loans.map((loan) => (
          <ListRow
            key={loan.id}
            isCompact
            title={getTitle(loan)}
            subtitle={describeLoan(loan)}
            subtitleColor={loan.status === 'overdue' ? 'danger' : undefined}
            value={formatPeso(loan.totalUnpaid)}
            accessory={<Icon icon={ChevronRight} color="textSecondary" />}
            onPress={() => {
              setOpenLoan(loan);
              setIsVisible(true);
            }}
          />
        ))}
      </ListCard>
      {openLoan && (
        <Sheet
          isVisible={isVisible}
          title={getTitle(openLoan)}
          message={openLoan.storeName ?? undefined}
          onClose={() => setIsVisible(false)}
        >
          <LoanDetails loan={openLoan} />
        </Sheet>
      )}
    </>
  );
}
