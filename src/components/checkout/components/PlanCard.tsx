import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, formatRate } from '../../../utils';
import { Badge, DetailRow, ListCard, RadioRow, Row } from '../../common';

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
      {isCheapest && (
        <Row style={{ paddingTop: 8 }}>
          <Badge tone="success" label={t('checkout.request.cheapest')} />
        </Row>
      )}
      <RadioRow
        title={t('checkout.request.perMonth', {
          amount: formatPeso(plan.monthlyInstallment),
        })}
        subtitle={t('checkout.request.rate', {
          rate: formatRate(plan.monthlyRate),
        })}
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
