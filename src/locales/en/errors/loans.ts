export const loansErrors = {};
