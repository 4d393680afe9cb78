import { useEffect, useState } from 'react';
import { useAccountStorage } from '../../../hooks';
import type { ThreadId } from '../utils/createThreadClient';

/** The thread's unsent text, which outlives the screen and a restart. */
export function useDraft(threadId: ThreadId): [string, (text: string) => void] {
  const { storage } = useAccountStorage();
  const storageKey = `chatDraft.${threadId ?? 'own'}`;
  const [draft, setDraft] = useState<string | null>(null);

  // A storage failure loses only the saved copy: the text stays on screen.
  useEffect(() => {
    storage.getItem(storageKey).then(
      (stored) => setDraft((typed) => typed ?? stored),
      () => undefined
    );
  }, [storage, storageKey]);

  const saveDraft = (text: string) => {
    setDraft(text);
    const write =
      text === ''
        ? storage.removeItem(storageKey)
        : storage.setItem(storageKey, text);
    write.catch(() => undefined);
  };
  return [draft ?? '', saveDraft];
}
