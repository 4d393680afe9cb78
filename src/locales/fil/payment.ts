import type { payment as english } from '../en/payment';

export const payment: typeof english = {};
