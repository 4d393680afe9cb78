import type { walletErrors as english } from '../../en/errors/wallet';

export const walletErrors: typeof english = {};
