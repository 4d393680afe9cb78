export const checkoutErrors = {};
