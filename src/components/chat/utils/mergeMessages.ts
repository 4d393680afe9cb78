import type { Schemas } from '../../../types';

export type ChatMessage = Schemas['ChatMessage'];

/**
 * Joins a page (newest first) to the loaded messages (oldest first). If there
 * is a gap between them it keeps the newer range, so no message is skipped:
 * scrolling up then loads the rest.
 */
export function mergeMessages(
  loaded: ChatMessage[],
  page: ChatMessage[]
): ChatMessage[] {
  const incoming = [...page].reverse();
  const [loadedStart, incomingStart] = [loaded[0]?.seq, incoming[0]?.seq];
  if (loadedStart === undefined || incomingStart === undefined) {
    return [...loaded, ...incoming];
  }
  const loadedEnd = loadedStart + loaded.length;
  if (incomingStart > loadedEnd) {
    return incoming;
  }
  if (incomingStart + incoming.length < loadedStart) {
    return loaded;
  }
  return [
    ...incoming.filter(({ seq }) => seq < loadedStart),
    ...loaded,
    ...incoming.filter(({ seq }) => seq >= loadedEnd),
  ];
}
