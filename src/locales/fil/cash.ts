import type { cash as english } from '../en/cash';

export const cash: typeof english = {};
