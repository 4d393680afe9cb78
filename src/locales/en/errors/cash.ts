export const cashErrors = {};
