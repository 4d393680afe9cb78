import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { useLoanTitle } from './useLoanTitle';

type Row = [label: string, value: string];

/** Returns a function that words a certificate, for the screen and for the shared file. */
export function useCertificateDocument() {
  const { t } = useTranslation();
  const { formatInstantDate } = useDateFormatter();
  const getLoanTitle = useLoanTitle();

  return ({
    borrowerName,
    lender,
    loan,
    paidOffAt,
  }: Schemas['Certificate']) => {
    const loanRows: Row[] = [
      [t('loans.certificate.loan'), getLoanTitle(loan)],
      [t(`loans.terms.principal.${loan.product}`), formatPeso(loan.principal)],
      [t('loans.totalPaid'), formatPeso(loan.totalPaid)],
      [t('loans.terms.startDate'), formatInstantDate(loan.createdAt)],
      [t('loans.certificate.paidOffDate'), formatInstantDate(paidOffAt)],
    ];
    return {
      title: t('loans.certificate.heading'),
      statement: t('loans.certificate.statement', {
        borrowerName,
        lenderName: lender.corporateName,
      }),
      loanRows,
      notes: [
        t('loans.certificate.number', { loanId: loan.id }),
        t('loans.certificate.lender', { ...lender }),
      ],
    };
  };
}
