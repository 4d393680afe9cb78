import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatRate } from '../../../utils';
import { FinanceTerm, HeroCard, ProgressRing, Stack, Text } from '../../common';

interface TierCardProps {
  rewards: Schemas['Rewards'];
}

export function TierCard({ rewards }: TierCardProps) {
  const { t } = useTranslation();
  const { tier, tiers, nextTier, stepsPerTier } = rewards;
  const [rate, nextRate] = tiers
    .filter((item) => item.tier >= tier)
    .map(({ cashMonthlyRate }) => formatRate(cashMonthlyRate));
  const headline = nextTier
    ? t('rewards.stepsLeft', { count: nextTier.stepsLeft, tier: nextTier.tier })
    : t('rewards.topTier');

  return (
    <HeroCard>
      <ProgressRing
        ratio={1 - (nextTier?.stepsLeft ?? 0) / stepsPerTier}
        label={headline}
      >
        <Text variant="bodySmall" color="textSecondary">
          {t('rewards.tier')}
        </Text>
        <Text variant="display">{tier}</Text>
      </ProgressRing>
      <Stack gap={2} align="center">
        <Text variant="heading" align="center">
          {headline}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {nextTier
            ? t('rewards.rateDrop', { rate, nextRate })
            : t('rewards.lowestRate', { rate })}
        </Text>
        <FinanceTerm
          term="tier"
          label={t('rewards.howTiersWork')}
          variant="caption"
          color="textSecondary"
        />
      </Stack>
    </HeroCard>
  );
}
