export const walletErrors = {};
