import type { loansErrors as english } from '../../en/errors/loans';

export const loansErrors: typeof english = {
  loan_not_paid_off: 'Makukuha ang certificate kapag bayad na lahat',
};
