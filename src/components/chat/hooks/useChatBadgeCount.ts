import { useChatStatusQuery } from './useThreadQueries';

/** The number of agent replies that the borrower has not read. */
export function useChatBadgeCount(): number {
  return useChatStatusQuery(null).data?.unreadCount ?? 0;
}
