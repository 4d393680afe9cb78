import type { paymentErrors as english } from '../../en/errors/payment';

export const paymentErrors: typeof english = {};
