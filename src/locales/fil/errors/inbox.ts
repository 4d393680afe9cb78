import type { inboxErrors as english } from '../../en/errors/inbox';

export const inboxErrors: typeof english = {};
