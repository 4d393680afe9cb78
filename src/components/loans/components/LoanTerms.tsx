import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, formatRate, useDateFormatter } from '../../../utils';
import { DetailRow, ListCard, SectionHeader } from '../../common';

interface LoanTermsProps {
  loan: Schemas['Loan'];
}

export function LoanTerms({ loan }: LoanTermsProps) {
  const { t } = useTranslation();
  const { formatInstantDate } = useDateFormatter();
  return (
    <>
      <SectionHeader title={t('loans.terms.title')} />
      <ListCard hasDividers={false}>
        <DetailRow
          term="principal"
          label={t(`loans.terms.principal.${loan.product}`)}
          value={formatPeso(loan.principal)}
        />
        {new Decimal(loan.downPayment).gt(0) && (
          <DetailRow
            term="downPayment"
            label={t('loans.terms.downPayment')}
            value={formatPeso(loan.downPayment)}
          />
        )}
        <DetailRow
          term="processingFee"
          label={t('loans.terms.processingFee')}
          value={formatPeso(loan.processingFee)}
        />
        <DetailRow
          term="monthlyRate"
          label={t('loans.terms.monthlyRate')}
          value={formatRate(loan.monthlyRate)}
        />
        <DetailRow
          label={t('loans.terms.paidSoFar')}
          value={formatPeso(loan.totalPaid)}
        />
        <DetailRow
          label={t('loans.terms.startDate')}
          value={formatInstantDate(loan.createdAt)}
        />
      </ListCard>
    </>
  );
}
