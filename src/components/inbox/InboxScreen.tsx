import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useIsOnline, useRefresh } from '../../hooks';
import { useOpenLink, type ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import {
  EmptyState,
  IconButton,
  List,
  Screen,
  SkeletonList,
  useToast,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { NotificationRow } from './components/NotificationRow';
import { ReminderPermissionCard } from './components/ReminderPermissionCard';
import { useInboxQuery, useMarkReadMutation } from './hooks/useInboxQueries';
import { getNotificationUrl } from './utils/notificationKinds';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const inbox = useInboxQuery();
  const refresh = useRefresh(inbox);
  const markRead = useMarkReadMutation();
  const newestUnread = inbox.data?.find(({ isRead }) => !isRead);

  const handleOpen = (notification: Schemas['Notification']) => {
    if (!notification.isRead) {
      markRead.mutate({ id: notification.id });
    }
    openLink(getNotificationUrl(notification));
  };
  const handleMarkAllRead = (id: string) =>
    markRead.mutate(
      { id, includesOlder: true },
      { onError: (error) => showToast(getErrorMessage(error), 'danger') }
    );

  return (
    <Screen
      title={t('inbox.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      headerRight={
        newestUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('inbox.markAllRead')}
            isDisabled={!isOnline}
            onPress={() => handleMarkAllRead(newestUnread.id)}
          />
        )
      }
    >
      <List
        isGrouped
        items={inbox.data ?? []}
        getKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => handleOpen(notification)}
          />
        )}
        header={
          <>
            <OfflineNotice query={inbox} />
            {inbox.data && <ReminderPermissionCard isDismissible={false} />}
          </>
        }
        empty={
          <QueryContent query={inbox} skeleton={<SkeletonList />}>
            {() => (
              <EmptyState
                illustration="inbox"
                title={t('inbox.empty.title')}
                message={t('inbox.empty.message')}
                actionLabel={t('inbox.empty.action')}
                onAction={navigation.goBack}
              />
            )}
          </QueryContent>
        }
        isLoadingMore={inbox.isFetchingNextPage}
        onEndReached={inbox.loadMore}
        {...refresh}
      />
    </Screen>
  );
}
