import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import { useDateFormatter } from '../../../utils';
import { Badge, IconTile, Row, Stack, Text, Touchable } from '../../common';
import { getKindStyle } from '../utils/notificationKinds';

interface NotificationRowProps {
  notification: Schemas['Notification'];
  onPress(): void;
}

export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  const { isLargeText } = useTheme();
  const { icon, tone } = getKindStyle(notification.kind);

  return (
    <Touchable onPress={onPress}>
      <Row align="flex-start" style={{ paddingVertical: 14 }}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <Stack flex={1} gap={4}>
          <Text weight={notification.isRead ? 'medium' : 'bold'}>
            {notification.title}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {notification.body}
          </Text>
          <Row gap={8} isWrapping>
            <Text variant="caption" color="textSecondary">
              {formatShortDateTime(notification.createdAt)}
            </Text>
            {!notification.isRead && <Badge label={t('inbox.unread')} />}
          </Row>
        </Stack>
      </Row>
    </Touchable>
  );
}
