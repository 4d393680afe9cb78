import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { getBusinessDate, useDateFormatter } from '../../../utils';
import { Icon, Row, Stack, Text } from '../../common';
import { PrivateImage } from '../../data';
import { getPhotoPath, type ThreadId } from '../utils/createThreadClient';
import type { ChatMessage } from '../utils/mergeMessages';
import { AttachmentCard } from './AttachmentCard';
import { Bubble, PHOTO_STYLE } from './Bubble';
import { DayLabel } from './DayLabel';

interface SentMessageRowProps {
  threadId: ThreadId;
  message: ChatMessage;
  previous?: ChatMessage;
  next?: ChatMessage;
  isOwn: boolean;
  isRead: boolean;
  onOpenPhoto: (path: string) => void;
  onOpenAttachment?: (attachment: Schemas['AttachmentReference']) => void;
}

const GROUP_INTERVAL_MS = 60_000;

/** A run of messages from one sender shares the caption of its last one. */
function isContinuedBy(message: ChatMessage, next?: ChatMessage): boolean {
  return (
    next?.isFromAgent === message.isFromAgent &&
    next.agentName === message.agentName &&
    Date.parse(next.sentAt) - Date.parse(message.sentAt) < GROUP_INTERVAL_MS
  );
}

export const SentMessageRow = memo(function SentMessageRow({
  threadId,
  message,
  previous,
  next,
  isOwn,
  isRead,
  onOpenPhoto,
  onOpenAttachment,
}: SentMessageRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { agentName, attachment, body, photoId, sentAt } = message;
  const date = getBusinessDate(sentAt);
  const photoPath = photoId && getPhotoPath(threadId, photoId);
  const hasCaption = !isContinuedBy(message, next);
  const readMark = isOwn && t(isRead ? 'chat.status.read' : 'chat.status.sent');

  return (
    <Stack gap={4} style={{ paddingBottom: hasCaption ? 12 : 4 }}>
      {(!previous || getBusinessDate(previous.sentAt) !== date) && (
        <DayLabel date={date} />
      )}
      <Bubble isOwn={isOwn} body={body}>
        {!!photoPath && (
          <PrivateImage
            path={photoPath}
            accessibilityLabel={t('chat.photo.label')}
            action={{
              label: t('chat.photo.open'),
              onPress: () => onOpenPhoto(photoPath),
            }}
            style={PHOTO_STYLE}
          />
        )}
        {attachment && (
          <AttachmentCard
            kind={attachment.kind}
            details={attachment}
            onPress={onOpenAttachment && (() => onOpenAttachment(attachment))}
          />
        )}
      </Bubble>
      {hasCaption && (
        <Row gap={4} justify={isOwn ? 'flex-end' : 'flex-start'}>
          <Text variant="caption" color="textSecondary">
            {[agentName, formatTime(sentAt), readMark]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {isOwn && (
            <Icon
              icon={isRead ? CheckCheck : Check}
              size={14}
              color={isRead ? 'accent' : 'textSecondary'}
            />
          )}
        </Row>
      )}
    </Stack>
  );
});
