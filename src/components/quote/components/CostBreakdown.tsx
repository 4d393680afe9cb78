import Decimal from 'decimal.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../types';
import { formatPeso, formatRate } from '../../../utils';
import { BreakdownBar, DetailRow, ListCard } from '../../common';

interface CostBreakdownProps {
  pricing: Schemas['Pricing'];
  isCash: boolean;
}

export const CostBreakdown = memo(function CostBreakdown({
  pricing,
  isCash,
}: CostBreakdownProps) {
  const { t } = useTranslation();
  const received = isCash ? pricing.netProceeds : pricing.principal;
  const isPaidAtStore = new Decimal(pricing.dueAtStore).gt(0);
  return (
    <ListCard hasDividers={false}>
      {/* First, so that a small phone shows it with the slider and the Accept button. */}
      <DetailRow
        isTotal
        term="totalCost"
        label={t(
          isCash ? 'quote.lines.totalRepayable' : 'quote.lines.totalCost'
        )}
        value={formatPeso(pricing.totalCost)}
      />
      <View style={{ paddingBottom: 8 }}>
        <BreakdownBar
          total={pricing.totalCost}
          parts={[
            { amount: received, tone: 'accent' },
            { amount: pricing.processingFee, tone: 'violet' },
            { amount: pricing.interest, tone: 'warning' },
          ]}
        />
      </View>
      <DetailRow
        dotTone="accent"
        term={isCash ? 'netProceeds' : 'principal'}
        label={t(isCash ? 'quote.lines.youReceive' : 'quote.lines.price')}
        value={formatPeso(received)}
      />
      <DetailRow
        dotTone="violet"
        term="processingFee"
        label={t('quote.lines.processingFee')}
        value={formatPeso(pricing.processingFee)}
      />
      <DetailRow
        dotTone="warning"
        term="interest"
        label={t('quote.lines.interest', {
          rate: formatRate(pricing.monthlyRate),
        })}
        value={formatPeso(pricing.interest)}
      />
      <DetailRow
        term={isCash ? 'principal' : 'downPayment'}
        label={t(isCash ? 'quote.lines.loanAmount' : 'quote.lines.downPayment')}
        value={formatPeso(isCash ? pricing.principal : pricing.downPayment)}
      />
      {isPaidAtStore && (
        <DetailRow
          label={t('quote.lines.dueAtStore')}
          value={formatPeso(pricing.dueAtStore)}
        />
      )}
      <DetailRow
        term="effectiveRate"
        label={t('quote.lines.effectiveRate')}
        value={t('quote.perMonth', {
          rate: formatRate(pricing.effectiveMonthlyRate),
        })}
      />
    </ListCard>
  );
});
