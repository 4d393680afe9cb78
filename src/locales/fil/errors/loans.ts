import type { loansErrors as english } from '../../en/errors/loans';

export const loansErrors: typeof english = {};
