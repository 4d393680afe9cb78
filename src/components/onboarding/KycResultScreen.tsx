import { useTranslation } from 'react-i18next';
import { useMe, useRefresh } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { Button, Screen, SkeletonResult } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { Decision } from './components/Decision';
import { ProfileButton } from './components/ProfileButton';
import { useKycResultQuery } from './hooks/useApplication';

export function KycResultScreen({ navigation }: ScreenProps<'KycResult'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { kycStatus } = useMe();
  const result = useKycResultQuery();
  const refresh = useRefresh(result);
  const status = result.data?.status ?? kycStatus;

  const footer =
    status === 'approved' ? (
      <Button
        label={t('onboarding.result.start')}
        onPress={() => openTab('Home')}
      />
    ) : (
      <>
        {status === 'rejected' && (
          <Button
            label={t('onboarding.result.reapply')}
            onPress={() => navigation.navigate('Onboarding')}
          />
        )}
        <Button
          variant="secondary"
          label={t('profile.chat')}
          onPress={() => openTab('Chat')}
        />
      </>
    );

  return (
    <Screen
      title={t('onboarding.result.title')}
      headerRight={<ProfileButton />}
      footer={footer}
      {...refresh}
    >
      <OfflineNotice query={result} />
      <QueryContent query={result} skeleton={<SkeletonResult />}>
        {(data) => <Decision key={data.status} result={data} />}
      </QueryContent>
    </Screen>
  );
}
