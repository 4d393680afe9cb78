import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { ListCard, SegmentedControl } from '../../common';
import { LoanPayments } from '../../payment';
import { InstallmentRow } from './InstallmentRow';

interface LoanActivityProps {
  loan: Schemas['Loan'];
}

type Section = 'schedule' | 'payments';

export function LoanActivity({ loan }: LoanActivityProps) {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('schedule');
  // A cancelled loan's schedule no longer applies.
  if (loan.status === 'cancelled') {
    return loan.disbursedAt ? <LoanPayments loanId={loan.id} /> : null;
  }

  return (
    <>
      <SegmentedControl<Section>
        label={t('loans.detail.title')}
        options={[
          { value: 'schedule', label: t('loans.detail.schedule') },
          { value: 'payments', label: t('loans.detail.payments') },
        ]}
        value={section}
        onChange={setSection}
      />
      {section === 'payments' ? (
        <LoanPayments loanId={loan.id} />
      ) : (
        <ListCard>
          {loan.installments.map((installment) => (
            <InstallmentRow
              key={installment.seq}
              installment={installment}
              businessDate={loan.businessDate}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
