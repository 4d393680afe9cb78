export const quoteErrors = {};
