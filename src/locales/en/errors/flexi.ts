export const flexiErrors = {};
