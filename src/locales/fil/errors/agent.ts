import type { agentErrors as english } from '../../en/errors/agent';

export const agentErrors: typeof english = {};
