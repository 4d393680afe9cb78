import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, formatRate } from '../../../utils';
import { Badge, DetailRow, ListCard, RadioRow } from '../../common';

interface PlanCardProps {
  plan: Schemas['Pricing'];
  isCheapest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({
  plan,
  isCheapest,
  isSelected,
  onPress,
}: PlanCardProps) {
  const { t } = useTranslation();
  return (
    <ListCard hasDividers={false} isSelected={isSelected}>
      <RadioRow
        title={t('checkout.request.perMonth', {
          amount: formatPeso(plan.monthlyInstallment),
        })}
        subtitle={t('checkout.request.rate', {
          rate: formatRate(plan.monthlyRate),
        })}
        trailing={
          isCheapest && (
            <Badge tone="success" label={t('checkout.request.cheapest')} />
          )
        }
        isSelected={isSelected}
        onPress={onPress}
      />
      <DetailRow
        label={t('checkout.request.dueAtStore')}
        term="downPayment"
        value={formatPeso(plan.dueAtStore)}
      />
      <DetailRow
        label={t('checkout.request.totalCost')}
        term="totalCost"
        value={formatPeso(plan.totalCost)}
      />
    </ListCard>
  );
}
