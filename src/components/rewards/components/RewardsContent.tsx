import Flame from 'lucide-react-native/icons/flame';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import {
  formatPeso,
  formatPesoShort,
  formatRate,
  useDateFormatter,
} from '../../../utils';
import {
  Badge,
  Confetti,
  ListCard,
  ListRow,
  Notice,
  SectionHeader,
  StatTile,
  StatusIcon,
  Text,
  TileRow,
  useIsNarrowWindow,
  type StepStatus,
} from '../../common';
import { useIsNewTier } from '../hooks/useIsNewTier';
import { TierCard } from './TierCard';

interface RewardsContentProps {
  rewards: Schemas['Rewards'];
}

function getTierStatus(tier: number, currentTier: number): StepStatus {
  if (tier === currentTier) {
    return 'current';
  }
  return tier < currentTier ? 'done' : 'locked';
}

export function RewardsContent({ rewards }: RewardsContentProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const isNewTier = useIsNewTier(rewards.tier);
  const hasTileIcons = !useIsNarrowWindow();
  const { nextTier, upcomingSteps } = rewards;

  return (
    <>
      {isNewTier && (
        <Notice
          tone="success"
          icon={Sparkles}
          title={t('rewards.newTier.title', { tier: rewards.tier })}
          message={t('rewards.newTier.message')}
        />
      )}
      <TierCard rewards={rewards} />
      <TileRow>
        <StatTile
          icon={hasTileIcons ? Flame : undefined}
          tone="warning"
          term="streak"
          label={t('rewards.streak')}
          value={t('rewards.streakCount', { streak: rewards.onTimeStreak })}
        />
        <StatTile
          icon={hasTileIcons ? Sparkles : undefined}
          tone="success"
          term="cashback"
          label={t('rewards.cashback')}
          value={formatPeso(rewards.cashbackTotal)}
        />
      </TileRow>
      {nextTier && (
        <ListCard>
          <ListRow
            icon={PiggyBank}
            tone="success"
            title={t('rewards.savings.title', {
              tier: nextTier.tier,
              amount: formatPesoShort(nextTier.exampleSavings),
            })}
            subtitle={t('rewards.savings.example', {
              amount: formatPesoShort(nextTier.examplePrincipal),
              termMonths: nextTier.exampleTermMonths,
            })}
          />
        </ListCard>
      )}
      <SectionHeader title={t('rewards.rates')} />
      <ListCard>
        {rewards.tiers.map(({ tier, cashMonthlyRate }) => (
          <ListRow
            key={tier}
            isCompact
            leading={<StatusIcon status={getTierStatus(tier, rewards.tier)} />}
            title={t('rewards.tierNumber', { tier })}
            trailing={
              tier === rewards.tier && <Badge label={t('rewards.you')} />
            }
            value={formatRate(cashMonthlyRate, { isPadded: true })}
          />
        ))}
      </ListCard>
      {upcomingSteps.length > 0 && (
        <>
          <SectionHeader title={t('rewards.upcoming.title')} />
          <Text variant="bodySmall" color="textSecondary">
            {t('rewards.upcoming.message')}
          </Text>
          <ListCard>
            {upcomingSteps.map(({ date, stepCount }) => (
              <ListRow
                key={date}
                isCompact
                leading={<StatusIcon status="upcoming" />}
                title={formatDate(date)}
                value={`+${stepCount}`}
                valueColor="success"
              />
            ))}
          </ListCard>
        </>
      )}
      {isNewTier && <Confetti />}
    </>
  );
}
