import type { commonErrors as english } from '../../en/errors/common';

export const commonErrors: typeof english = {};
