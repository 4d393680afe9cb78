import type { chatErrors as english } from '../../en/errors/chat';

export const chatErrors: typeof english = {};
