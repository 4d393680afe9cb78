import type { homeErrors as english } from '../../en/errors/home';

export const homeErrors: typeof english = {};
