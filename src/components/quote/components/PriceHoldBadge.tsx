import { useTranslation } from 'react-i18next';
import { Badge, useCountdown } from '../../common';

interface PriceHoldBadgeProps {
  deadlineMs: number;
}

export function PriceHoldBadge({ deadlineMs }: PriceHoldBadgeProps) {
  const { t } = useTranslation();
  const { label, isExpired } = useCountdown(deadlineMs);
  return isExpired ? (
    <Badge tone="warning" label={t('quote.priceExpired')} />
  ) : (
    <Badge
      isTabular
      tone="accent"
      label={t('quote.priceHeld', { time: label })}
    />
  );
}
