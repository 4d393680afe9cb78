import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useIsOnline, useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import { ListCard, Notice, Screen, SkeletonList, SwitchRow } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { ReminderPermissionCard } from '../inbox';
import { EmailForm } from './components/EmailForm';
import { useProfileQuery, useUpdateProfileMutation } from './hooks/useProfile';

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const profile = useProfileQuery();
  const refresh = useRefresh(profile);
  return (
    <Screen
      title={t('profile.notifications.title')}
      onBack={navigation.goBack}
      {...refresh}
    >
      <OfflineNotice query={profile} />
      <QueryContent query={profile} skeleton={<SkeletonList rowCount={3} />}>
        {(data) => (
          <>
            <ChannelSwitches profile={data} />
            <EmailForm savedEmail={data.email ?? ''} />
            {data.isPushEnabled && (
              <ReminderPermissionCard isDismissible={false} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function ChannelSwitches({ profile }: { profile: Schemas['Profile'] }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const update = useUpdateProfileMutation();
  const pendingChange = update.isPending ? update.variables : {};
  return (
    <>
      <ListCard>
        <SwitchRow
          icon={Bell}
          title={t('profile.notifications.push')}
          subtitle={t('profile.notifications.pushDetail')}
          isOn={pendingChange.isPushEnabled ?? profile.isPushEnabled}
          isDisabled={!isOnline}
          onChange={(isPushEnabled) => update.mutate({ isPushEnabled })}
        />
        <SwitchRow
          icon={Mail}
          title={t('profile.notifications.email')}
          subtitle={profile.email ?? t('profile.notifications.noEmail')}
          isOn={
            profile.email !== null &&
            (pendingChange.isEmailEnabled ?? profile.isEmailEnabled)
          }
          isDisabled={!isOnline || profile.email === null}
          onChange={(isEmailEnabled) => update.mutate({ isEmailEnabled })}
        />
      </ListCard>
      {update.isError && (
        <Notice tone="danger" message={getErrorMessage(update.error)} />
      )}
    </>
  );
}
