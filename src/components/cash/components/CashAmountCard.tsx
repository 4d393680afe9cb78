import { useTranslation } from 'react-i18next';
import { formatPeso, formatPesoShort } from '../../../utils';
import { Card, DetailRow, ListCard, Slider } from '../../common';
import { SLIDER_MIN_PESOS, type useCashAmount } from '../hooks/useCashAmount';
import { AmountInput } from './AmountInput';

interface CashAmountCardProps {
  amount: ReturnType<typeof useCashAmount>;
  availableCredit: string;
}

const SLIDER_STEP_PESOS = 500;

export function CashAmountCard({
  amount,
  availableCredit,
}: CashAmountCardProps) {
  const { t } = useTranslation();
  const { example } = amount;
  const valueColor = amount.isExampleStale ? 'textSecondary' : 'text';
  return (
    <>
      <Card gap={4}>
        <AmountInput
          label={t('cash.amount')}
          hint={t('cash.available', {
            amount: formatPesoShort(availableCredit),
          })}
          value={amount.text}
          onChangeText={amount.setText}
          error={amount.error}
        />
        {amount.maxPesos > SLIDER_MIN_PESOS && (
          <Slider
            label={t('cash.slider')}
            valueText={formatPesoShort(String(amount.pesos))}
            value={amount.pesos}
            min={SLIDER_MIN_PESOS}
            max={amount.maxPesos}
            step={SLIDER_STEP_PESOS}
            minLabel={formatPesoShort(String(SLIDER_MIN_PESOS))}
            maxLabel={formatPesoShort(String(amount.maxPesos))}
            onChange={amount.setPesos}
          />
        )}
      </Card>
      {example && (
        <ListCard hasDividers={false}>
          <DetailRow
            term="netProceeds"
            label={t('quote.lines.youReceive')}
            value={formatPeso(example.netProceeds)}
            valueColor={valueColor}
          />
          <DetailRow
            term="processingFee"
            label={t('quote.lines.processingFee')}
            value={formatPeso(example.processingFee)}
            valueColor={valueColor}
          />
          <DetailRow
            term="installment"
            label={t('cash.example', {
              months: t('quote.months', { count: example.termMonths }),
            })}
            value={formatPeso(example.monthlyInstallment)}
            valueColor={valueColor}
          />
        </ListCard>
      )}
    </>
  );
}
