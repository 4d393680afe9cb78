import type { scanErrors as english } from '../../en/errors/scan';

export const scanErrors: typeof english = {};
