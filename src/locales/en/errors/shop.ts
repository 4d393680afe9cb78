export const shopErrors = {};
