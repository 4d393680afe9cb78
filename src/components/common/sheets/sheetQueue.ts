import {
  createContext,
  useContext,
  useEffect,
  useId,
  useSyncExternalStore,
} from 'react';

export function createSheetQueue() {
  let sheetIds: string[] = [];
  const listeners = new Set<() => void>();
  const setSheetIds = (nextIds: string[]) => {
    sheetIds = nextIds;
    listeners.forEach((listener) => listener());
  };

  return {
    getFirstId: () => sheetIds[0],
    /** Returns the function that removes `sheetId` again. */
    enqueue: (sheetId: string) => {
      setSheetIds([...sheetIds, sheetId]);
      return () => setSheetIds(sheetIds.filter((id) => id !== sheetId));
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/**
 * iOS silently drops a modal that opens while a sibling is open or closing, so
 * siblings queue. A modal inside another is allowed, so each sheet provides a
 * new queue to its content.
 */
export const SheetQueueContext = createContext(createSheetQueue());

/** Joins the queue while `isQueued`, and returns whether this sheet is first. */
export function useSheetQueue(isQueued: boolean): boolean {
  const queue = useContext(SheetQueueContext);
  const sheetId = useId();
  useEffect(
    () => (isQueued ? queue.enqueue(sheetId) : undefined),
    [isQueued, queue, sheetId]
  );
  return useSyncExternalStore(
    queue.subscribe,
    () => queue.getFirstId() === sheetId
  );
}
