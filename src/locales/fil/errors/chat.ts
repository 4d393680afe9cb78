import type { chatErrors as english } from '../../en/errors/chat';

export const chatErrors: typeof english = {
  message_empty: 'Mag-type muna ng message.',
  message_too_long: 'Hanggang 2,000 characters lang ang isang message.',
  message_rate_limited: 'Masyadong sunod-sunod ang mga message.',
  thread_claimed: 'May ibang agent na sumasagot sa chat na ito.',
  thread_changed: 'May bagong message. Basahin muna ito.',
};
