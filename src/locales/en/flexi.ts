export const flexi = {};
