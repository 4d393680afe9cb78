import type { checkoutErrors as english } from '../../en/errors/checkout';

export const checkoutErrors: typeof english = {};
