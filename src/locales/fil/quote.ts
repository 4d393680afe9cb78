import type { quote as english } from '../en/quote';

export const quote: typeof english = {};
