export const agentErrors = {};
