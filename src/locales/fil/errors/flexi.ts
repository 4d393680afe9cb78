import type { flexiErrors as english } from '../../en/errors/flexi';

export const flexiErrors: typeof english = {};
