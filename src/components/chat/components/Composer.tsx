import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, type Photo } from '../../../services';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import { FieldError, IconButton, Row, Stack } from '../../common';
import { useDraft } from '../hooks/useDraft';
import { useOutbox } from '../hooks/useOutbox';
import { useTypingReporter } from '../hooks/useTyping';
import type { ThreadId } from '../utils/createThreadClient';
import type { MessageContent } from '../utils/Outbox';
import { MessageInput } from './MessageInput';
import { UnsentAttachmentCard } from './UnsentAttachmentCard';

interface ComposerProps {
  threadId: ThreadId;
  attachment?: Schemas['AttachmentReference'];
  onClearAttachment?: () => void;
}

interface StagedItemProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

const MAX_BODY_LENGTH = 2000;

function StagedItem({ removeLabel, onRemove, children }: StagedItemProps) {
  return (
    <Row gap={4}>
      <Stack style={{ flexShrink: 1 }}>{children}</Stack>
      <IconButton
        icon={X}
        color="textSecondary"
        label={removeLabel}
        onPress={onRemove}
      />
    </Row>
  );
}

export function Composer({
  threadId,
  attachment,
  onClearAttachment,
}: ComposerProps) {
  const { t } = useTranslation();
  const { colors, radii, spacing } = useTheme();
  const { photos } = useServices();
  const outbox = useOutbox();
  const reportTyping = useTypingReporter(threadId);
  const [draft, setDraft] = useDraft(threadId);
  const [photo, setPhoto] = useState<Photo>();
  const [failure, setFailure] = useState<
    'chat.photo.failed' | 'chat.storageFailed'
  >();

  const picker = useMutation({
    mutationFn: () => photos.pickPhoto(),
    onMutate: () => setFailure(undefined),
    onSuccess: (picked) => picked && setPhoto(picked),
    onError: () => setFailure('chat.photo.failed'),
  });

  const queueMessage = async (content: MessageContent) => {
    // Cleared first, so a second tap sends nothing and new typing is kept.
    setDraft('');
    setPhoto(undefined);
    setFailure(undefined);
    try {
      await outbox.addMessage(threadId, content);
      if (content.attachment) {
        onClearAttachment?.();
      }
    } catch {
      setDraft(content.body);
      setPhoto(content.photo);
      setFailure('chat.storageFailed');
    }
  };
  const sender = useMutation({ mutationFn: queueMessage });

  const body = draft.trim();
  const isTooLong = Array.from(body).length > MAX_BODY_LENGTH;
  const hasContent = body !== '' || !!photo || !!attachment;
  const canSend = hasContent && !isTooLong && !sender.isPending;
  const handleSend = () => {
    if (canSend) {
      sender.mutate({ body, photo, attachment });
    }
  };

  return (
    <Stack
      gap={8}
      style={{
        paddingHorizontal: spacing.screen,
        paddingVertical: spacing.sm,
        borderTopWidth: photo || attachment ? 1 : 0,
        borderColor: colors.border,
      }}
    >
      {attachment && (
        <StagedItem
          removeLabel={t('chat.attachment.remove')}
          onRemove={() => onClearAttachment?.()}
        >
          <UnsentAttachmentCard {...attachment} />
        </StagedItem>
      )}
      {photo && (
        <StagedItem
          removeLabel={t('chat.photo.remove')}
          onRemove={() => setPhoto(undefined)}
        >
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel={t('chat.photo.label')}
            cachePolicy="memory"
            style={{ width: 72, height: 72, borderRadius: radii.control }}
          />
        </StagedItem>
      )}
      <FieldError
        message={
          isTooLong ? t('errors.message_too_long') : failure && t(failure)
        }
      />
      <Row gap={8} align="flex-end" style={{ marginLeft: -10 }}>
        <IconButton
          icon={ImagePlus}
          color="accent"
          label={t('chat.photo.add')}
          isDisabled={picker.isPending}
          onPress={() => picker.mutate()}
        />
        <MessageInput
          value={draft}
          onChangeText={(text) => {
            setDraft(text);
            reportTyping();
          }}
          onSubmit={handleSend}
        />
        <IconButton
          icon={ArrowUp}
          variant="filled"
          label={t('chat.send')}
          isDisabled={!canSend}
          onPress={handleSend}
        />
      </Row>
    </Stack>
  );
}
