import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import {
  useAccountStorage,
  useApi,
  useIsOnline,
  useSignOutListener,
} from '../../hooks';
import { useServices } from '../../services';
import { OutboxContext } from './hooks/useOutbox';
import { cacheSentMessage } from './hooks/useThreadQueries';
import { createThreadClient } from './utils/createThreadClient';
import { Outbox, type QueuedMessage } from './utils/Outbox';

interface ChatOutboxProviderProps {
  children: ReactNode;
}

/** Sends the account's queued messages whichever screen is open. */
export function ChatOutboxProvider({ children }: ChatOutboxProviderProps) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { photos } = useServices();
  const { storage } = useAccountStorage();
  const isOnline = useIsOnline();

  const deliverMessage = async (message: QueuedMessage) => {
    const { threadId, clientId, body, attachment, photo } = message;
    const client = createThreadClient(api, photos, threadId);
    const photoId = photo && (await client.uploadPhoto(photo)).photoId;
    const sent = await client.sendMessage({
      clientId,
      body,
      attachment,
      photoId,
    });
    await cacheSentMessage(queryClient, threadId, sent);
  };
  const [outbox] = useState(
    () => new Outbox({ storage, photos, deliverMessage })
  );

  useEffect(() => (isOnline ? outbox.start() : undefined), [isOnline, outbox]);
  useSignOutListener(() => outbox.deletePhotos());

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
