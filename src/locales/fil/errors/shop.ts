import type { shopErrors as english } from '../../en/errors/shop';

export const shopErrors: typeof english = {};
