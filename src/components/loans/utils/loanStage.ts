import type { Schemas } from '../../../types';

export type LoanStage =
  | 'awaitingHandover'
  | 'sending'
  | 'openBill'
  | 'repaying'
  | 'overdue'
  | 'closed'
  | 'cancelled';

/** Splits the `active` status into the situations that the screens tell apart. */
export function getLoanStage(loan: Schemas['Loan']): LoanStage {
  if (loan.status !== 'active') {
    return loan.status;
  }
  if (!loan.disbursedAt) {
    return loan.product === 'cash' ? 'sending' : 'awaitingHandover';
  }
  const businessMonth = loan.businessDate.slice(0, 'YYYY-MM'.length);
  return loan.billMonth?.startsWith(businessMonth) ? 'openBill' : 'repaying';
}

export function countPaidInstallments(loan: Schemas['Loan']): number {
  return loan.installments.filter(({ status }) => status === 'paid').length;
}
