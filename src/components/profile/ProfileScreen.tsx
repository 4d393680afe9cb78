import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useMe, useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { useServices } from '../../services';
import { formatPhone } from '../../utils';
import { Avatar, ListCard, ListRow, Row, Screen, Stack, Text } from '../common';
import { OfflineNotice } from '../data';
import { AppearanceSection } from './components/AppearanceSection';
import { PrivacySection } from './components/PrivacySection';
import { SecuritySection } from './components/SecuritySection';
import { SignOutButton } from './components/SignOutButton';
import { useProfileQuery } from './hooks/useProfile';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { appVersion } = useServices().config;
  const { displayName, kycStatus } = useMe();
  const profile = useProfileQuery();
  const refresh = useRefresh(profile);
  const name = profile.data?.personalData?.fullName ?? displayName;
  const isApproved = kycStatus === 'approved';

  return (
    <Screen title={t('profile.title')} onBack={navigation.goBack} {...refresh}>
      <OfflineNotice />
      <Row gap={16} style={{ paddingVertical: 8 }}>
        <Avatar name={name} size={60} />
        <Stack flex={1} gap={2}>
          <Text variant="heading">{name ?? t('profile.newUser')}</Text>
          {profile.data && (
            <Text variant="bodySmall" color="textSecondary">
              {formatPhone(profile.data.phone)}
            </Text>
          )}
        </Stack>
      </Row>
      <ListCard>
        {kycStatus !== null && (
          <ListRow
            icon={UserRound}
            title={t('profile.details.title')}
            onPress={() => navigation.navigate('PersonalDetails')}
          />
        )}
        {isApproved && (
          <ListRow
            icon={Landmark}
            title={t('profile.payout.title')}
            onPress={() => navigation.navigate('PayoutAccounts')}
          />
        )}
        <ListRow
          icon={Bell}
          title={t('profile.notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListCard>
      {isApproved && <SecuritySection />}
      <AppearanceSection />
      <PrivacySection />
      <SignOutButton />
      <Text variant="caption" color="textSecondary" align="center">
        {t('profile.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
