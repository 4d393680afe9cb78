export const commonErrors = {};
