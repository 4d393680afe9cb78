import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import { formatRate } from '../../../utils';
import { Badge } from '../../common';

interface RateBadgeProps {
  monthlyRate: string;
}

export function RateBadge({ monthlyRate }: RateBadgeProps) {
  const { t } = useTranslation();
  const rate = formatRate(monthlyRate);
  return new Decimal(monthlyRate).isZero() ? (
    <Badge tone="success" label={rate} />
  ) : (
    <Badge tone="accent" label={t('shop.fromRate', { rate })} />
  );
}
