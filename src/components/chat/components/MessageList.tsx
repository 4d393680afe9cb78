import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import {
  LIST_DRAW_DISTANCE,
  SCROLL_TAB_INDEX,
  Spinner,
  Stack,
  TextLink,
} from '../../common';
import type { MessageHistory } from '../hooks/useMessageHistory';
import { useChatStatusQuery } from '../hooks/useThreadQueries';
import { useIsPeerTyping } from '../hooks/useTyping';
import type { ThreadId } from '../utils/createThreadClient';
import type { ChatMessage } from '../utils/mergeMessages';
import type { QueuedMessage } from '../utils/Outbox';
import { QueuedMessageRow } from './QueuedMessageRow';
import { SentMessageRow } from './SentMessageRow';
import { TypingIndicator } from './TypingIndicator';

type Entry = ChatMessage | QueuedMessage;

interface MessageListProps {
  threadId: ThreadId;
  /** The loaded messages, then the queued ones. */
  entries: Entry[];
  history: MessageHistory;
  onOpenPhoto: (path: string) => void;
  onOpenAttachment?: (attachment: Schemas['AttachmentReference']) => void;
}

const ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

export function MessageList({
  threadId,
  entries,
  history,
  ...rowHandlers
}: MessageListProps) {
  const { t } = useTranslation();
  const { spacing, totalTextScale } = useTheme();
  const listRef = useRef<FlashListRef<Entry>>(null);
  const { messages, hasOlder, hasOlderFailed, loadOlder } = history;
  const peerReadSeq = useChatStatusQuery(threadId).data?.peerReadSeq ?? 0;
  const isOwn = (message: ChatMessage) =>
    message.isFromAgent === (threadId !== null);
  const lastPeerSeq = messages.findLast((message) => !isOwn(message))?.seq ?? 0;
  const isPeerTyping = useIsPeerTyping(threadId, lastPeerSeq);

  // A new message of the user's own is shown even from far up the history.
  const lastQueuedId =
    entries.length > messages.length ? entries.at(-1)?.clientId : undefined;
  useEffect(() => {
    if (lastQueuedId !== undefined) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [lastQueuedId]);

  return (
    <FlashList
      // A new text size invalidates every row's height and the scroll offset.
      key={totalTextScale}
      ref={listRef}
      testID="message-list"
      data={entries}
      keyExtractor={({ clientId }) => clientId}
      renderItem={({ item, index }) =>
        'seq' in item ? (
          <SentMessageRow
            threadId={threadId}
            message={item}
            previous={messages[index - 1]}
            next={messages[index + 1]}
            isOwn={isOwn(item)}
            isRead={item.seq <= peerReadSeq}
            {...rowHandlers}
          />
        ) : (
          <QueuedMessageRow message={item} />
        )
      }
      ListHeaderComponent={
        <Stack align="center" justify="center" style={{ minHeight: 44 }}>
          {hasOlder &&
            (hasOlderFailed ? (
              <TextLink label={t('chat.loadOlder')} onPress={loadOlder} />
            ) : (
              <Spinner />
            ))}
        </Stack>
      }
      // The space is reserved, so the thread does not jump when typing starts.
      ListFooterComponent={
        <Stack justify="center" style={{ height: 40 }}>
          {isPeerTyping && <TypingIndicator />}
        </Stack>
      }
      maintainVisibleContentPosition={ANCHORING}
      drawDistance={LIST_DRAW_DISTANCE}
      onStartReached={loadOlder}
      onStartReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      tabIndex={SCROLL_TAB_INDEX}
      contentContainerStyle={{ paddingHorizontal: spacing.screen }}
    />
  );
}
