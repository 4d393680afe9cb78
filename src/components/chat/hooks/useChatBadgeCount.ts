/** The number on the Chat tab; 0 hides the badge. */
export function useChatBadgeCount(): number {
  return 0;
}
