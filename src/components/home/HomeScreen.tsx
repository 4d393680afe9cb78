import { useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useMe, useRefresh } from '../../hooks';
import type { TabScreenProps } from '../../navigation';
import { invalidateTopic } from '../../services/api';
import {
  Avatar,
  Deferred,
  IconButton,
  Row,
  Screen,
  Touchable,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { HomeContent } from './components/HomeContent';
import { HomeSkeleton } from './components/HomeSkeleton';
import { QueryPreloader } from './components/QueryPreloader';
import { useAccountQuery } from './hooks/useAccountQuery';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const account = useAccountQuery();
  const refresh = useRefresh({
    refetch: () => invalidateTopic(queryClient, 'account'),
  });
  const { displayName, initials } = useMe();
  const unreadCount = account.data?.unreadCount ?? 0;

  return (
    <Screen
      title={
        displayName
          ? t('home.greeting', { name: displayName })
          : t('app.tabs.home')
      }
      headerRight={
        <Row gap={4}>
          <IconButton
            icon={Bell}
            label={
              unreadCount > 0
                ? t('home.inboxUnread', { unreadCount })
                : t('inbox.title')
            }
            hasDot={unreadCount > 0}
            onPress={() => navigation.navigate('Inbox')}
          />
          <Touchable
            accessibilityLabel={t('home.profile', { initials })}
            onPress={() => navigation.navigate('Profile')}
            style={{ padding: 4, marginRight: -4 }}
          >
            <Avatar initials={initials} />
          </Touchable>
        </Row>
      }
      {...refresh}
    >
      <OfflineNotice query={account} />
      <QueryContent query={account} skeleton={<HomeSkeleton />}>
        {(data) => <HomeContent account={data} />}
      </QueryContent>
      <Deferred>
        <QueryPreloader />
      </Deferred>
    </Screen>
  );
}
