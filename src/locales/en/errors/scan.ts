export const scanErrors = {};
