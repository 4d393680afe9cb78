import type { profileErrors as english } from '../../en/errors/profile';

export const profileErrors: typeof english = {};
