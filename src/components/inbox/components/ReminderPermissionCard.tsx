import { useQuery, useQueryClient } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useAccountStorage, usePermission } from '../../../hooks';
import { useServices } from '../../../services';
import { Button, Card, ListRow, Row } from '../../common';
import { REMINDERS_QUERY_KEY } from '../hooks/useInboxQueries';

const DISMISSED_KEY = 'inbox.isPermissionCardDismissed';

interface ReminderPermissionCardProps {
  /** False keeps the card until the permission is granted. */
  isDismissible?: boolean;
}

/** Says what notifications are for before the system asks. Hidden once they are allowed. */
export function ReminderPermissionCard({
  isDismissible = true,
}: ReminderPermissionCardProps) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { storage } = useAccountStorage();
  const { status, requestPermission } = usePermission('notifications');
  const queryClient = useQueryClient();
  const dismissed = useQuery({
    queryKey: [DISMISSED_KEY],
    queryFn: async () => (await storage.getItem(DISMISSED_KEY)) !== null,
    meta: { topics: [] },
  });

  const isOff = status === 'denied' || status === 'blocked';
  if (!isOff || (isDismissible && dismissed.data !== false)) {
    return null;
  }
  const isBlocked = status === 'blocked';
  const handleAllow = async () => {
    await requestPermission();
    await queryClient.invalidateQueries({ queryKey: REMINDERS_QUERY_KEY });
  };
  const handleDismiss = () =>
    void storage.setItem(DISMISSED_KEY, 'true').then(() => dismissed.refetch());

  return (
    <Card gap={4} style={{ paddingTop: 5 }}>
      <ListRow
        icon={BellRing}
        title={t('inbox.permission.title')}
        subtitle={
          isBlocked
            ? t('inbox.permission.blocked')
            : t('inbox.permission.purpose')
        }
      />
      <Row stacksOnLargeText>
        {isDismissible && (
          <Button
            flex={1}
            size="small"
            variant="secondary"
            label={t('common.notNow')}
            onPress={handleDismiss}
          />
        )}
        <Button
          flex={1}
          size="small"
          variant="tonal"
          label={
            isBlocked
              ? t('inbox.permission.openSettings')
              : t('inbox.permission.allow')
          }
          onPress={() =>
            isBlocked ? void permissions.openSettings() : void handleAllow()
          }
        />
      </Row>
    </Card>
  );
}
