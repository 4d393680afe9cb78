import { Image } from 'expo-image';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useIsOnline } from '../../../hooks';
import { Icon, Row, Stack, Text, TextLink, useToast } from '../../common';
import { useOutbox } from '../hooks/useOutbox';
import type { QueuedMessage } from '../utils/Outbox';
import { Bubble, PHOTO_STYLE } from './Bubble';
import { UnsentAttachmentCard } from './UnsentAttachmentCard';

interface QueuedMessageRowProps {
  message: QueuedMessage;
}

export function QueuedMessageRow({ message }: QueuedMessageRowProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const outbox = useOutbox();
  const { attachment, body, errorCode, photo } = message;
  const handleError = () => showToast(t('chat.storageFailed'), 'danger');

  return (
    <Stack gap={4} align="flex-end" style={{ paddingBottom: 12 }}>
      <Bubble isOwn body={body}>
        {photo && (
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel={t('chat.photo.label')}
            cachePolicy="memory"
            style={PHOTO_STYLE}
          />
        )}
        {attachment && <UnsentAttachmentCard {...attachment} />}
      </Bubble>
      {errorCode ? (
        <Stack gap={0} align="flex-end" style={{ maxWidth: '100%' }}>
          <Text role="alert" variant="caption" color="danger" align="right">
            {t('chat.status.failed', { reason: getErrorMessage(errorCode) })}
          </Text>
          <Row gap={20} isWrapping justify="flex-end">
            <TextLink
              label={t('chat.deleteMessage')}
              color="danger"
              onPress={() =>
                void outbox.deleteMessage(message).catch(handleError)
              }
            />
            <TextLink
              label={t('common.retry')}
              onPress={() =>
                void outbox.retryMessage(message).catch(handleError)
              }
            />
          </Row>
        </Stack>
      ) : (
        <Row gap={4} style={{ maxWidth: '100%' }}>
          <Text variant="caption" color="textSecondary">
            {t(isOnline ? 'chat.status.sending' : 'chat.status.waiting')}
          </Text>
          <Icon icon={Clock} size={14} color="textSecondary" />
        </Row>
      )}
    </Stack>
  );
}
