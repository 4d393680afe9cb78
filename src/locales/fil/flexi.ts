import type { flexi as english } from '../en/flexi';

export const flexi: typeof english = {};
