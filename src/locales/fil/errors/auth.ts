import type { authErrors as english } from '../../en/errors/auth';

export const authErrors: typeof english = {};
