export const homeErrors = {};
