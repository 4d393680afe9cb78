import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { Screen } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { RewardsContent } from './components/RewardsContent';
import { RewardsSkeleton } from './components/RewardsSkeleton';
import { useRewardsQuery } from './hooks/useRewardsQuery';

export function RewardsScreen({ navigation }: ScreenProps<'Rewards'>) {
  const { t } = useTranslation();
  const query = useRewardsQuery();
  const refresh = useRefresh(query);
  return (
    <Screen title={t('rewards.title')} onBack={navigation.goBack} {...refresh}>
      <OfflineNotice query={query} />
      <QueryContent query={query} skeleton={<RewardsSkeleton />}>
        {(rewards) => <RewardsContent rewards={rewards} />}
      </QueryContent>
    </Screen>
  );
}
