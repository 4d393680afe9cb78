import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useIsOnline, useLiveEvent } from '../../../hooks';
import { refreshQueries } from '../../../services/api';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import { EmptyState, SCROLL_TAB_INDEX } from '../../common';
import { QueryContent } from '../../data';
import { useMessageHistory } from '../hooks/useMessageHistory';
import { useQueuedMessages } from '../hooks/useOutbox';
import { getThreadKey } from '../hooks/useThreadQueries';
import type { ThreadId } from '../utils/createThreadClient';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PhotoViewer } from './PhotoViewer';
import { ReadMarker } from './ReadMarker';
import { ThreadSkeleton } from './ThreadSkeleton';

type AttachmentReference = Schemas['AttachmentReference'];

interface ChatThreadProps {
  /** Give the component a new `key` when this changes. */
  threadId: ThreadId;
  /** Goes out with the next message. */
  attachment?: AttachmentReference;
  onClearAttachment?: () => void;
  onOpenAttachment?: (attachment: AttachmentReference) => void;
  /** Hides the composer. */
  isReadOnly?: boolean;
}

/** The messages and the composer, for a borrower or for an agent. */
export function ChatThread({
  threadId,
  attachment,
  onClearAttachment,
  onOpenAttachment,
  isReadOnly = false,
}: ChatThreadProps) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const history = useMessageHistory(threadId);
  const queuedMessages = useQueuedMessages(threadId);
  const [openPhotoPath, setOpenPhotoPath] = useState<string | null>(null);
  const { messages, latest } = history;

  useLiveEvent('chat', ({ id }) => {
    if (threadId !== null && id === threadId) {
      void refreshQueries(queryClient, { queryKey: getThreadKey(threadId) });
    }
  });

  const entries = useMemo(() => {
    const sentIds = new Set(messages.map(({ clientId }) => clientId));
    const unsent = queuedMessages.filter(
      ({ clientId }) => !sentIds.has(clientId)
    );
    return [...messages, ...unsent];
  }, [messages, queuedMessages]);

  const side = threadId === null ? 'borrower' : 'agent';
  const emptyState = (
    <EmptyState
      illustration="chat"
      title={t(`chat.empty.${side}.title`)}
      message={t(`chat.empty.${side}.message`)}
    />
  );
  return (
    <>
      {entries.length > 0 ? (
        <MessageList
          threadId={threadId}
          entries={entries}
          history={history}
          onOpenPhoto={setOpenPhotoPath}
          onOpenAttachment={onOpenAttachment}
        />
      ) : (
        <ScrollView
          tabIndex={SCROLL_TAB_INDEX}
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: spacing.screen,
          }}
        >
          {isOnline ? (
            <QueryContent query={latest} skeleton={<ThreadSkeleton />}>
              {() => emptyState}
            </QueryContent>
          ) : (
            emptyState
          )}
        </ScrollView>
      )}
      {!isReadOnly && (
        <Composer
          threadId={threadId}
          attachment={attachment}
          onClearAttachment={onClearAttachment}
        />
      )}
      <ReadMarker threadId={threadId} lastSeq={messages.at(-1)?.seq ?? 0} />
      <PhotoViewer
        path={openPhotoPath}
        label={t('chat.photo.label')}
        onClose={() => setOpenPhotoPath(null)}
      />
    </>
  );
}
