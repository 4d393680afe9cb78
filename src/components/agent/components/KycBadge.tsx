import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { Badge } from '../../common';

interface KycBadgeProps {
  status?: Schemas['KycStatus'] | null;
}

const TONES = {
  none: 'neutral',
  pending: 'neutral',
  approved: 'success',
  review: 'warning',
  rejected: 'danger',
} as const;

export function KycBadge({ status }: KycBadgeProps) {
  const { t } = useTranslation();
  const key = status ?? 'none';
  return <Badge tone={TONES[key]} label={t(`agent.kycStatus.${key}`)} />;
}
