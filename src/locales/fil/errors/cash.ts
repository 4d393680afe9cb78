import type { cashErrors as english } from '../../en/errors/cash';

export const cashErrors: typeof english = {};
