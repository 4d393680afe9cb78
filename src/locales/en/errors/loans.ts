export const loansErrors = {
  loan_not_paid_off: 'The certificate is ready once this loan is fully paid',
};
