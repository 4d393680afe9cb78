import type { quoteErrors as english } from '../../en/errors/quote';

export const quoteErrors: typeof english = {};
