import { memo, startTransition, useCallback, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { Amount, Card, Slider, Text, useIsNarrowWindow } from '../../common';
import { findTerm } from '../utils/terms';

interface TermCardProps {
  /** The terms on offer, shortest first. */
  terms: Schemas['Pricing'][];
  selected: Schemas['Pricing'];
  onChange: (termMonths: number) => void;
}

export function TermCard({ terms, selected, onChange }: TermCardProps) {
  const [pricing, showPricing] = useOptimistic(selected);

  // This card follows the finger; the rest of the plan renders after it.
  const handleChange = useCallback(
    (termMonths: number) =>
      startTransition(() => {
        showPricing((shown) => findTerm(terms, termMonths) ?? shown);
        onChange(termMonths);
      }),
    [onChange, showPricing, terms]
  );

  return (
    <TermCardContent terms={terms} selected={pricing} onChange={handleChange} />
  );
}

const TermCardContent = memo(function TermCardContent({
  terms,
  selected: pricing,
  onChange,
}: TermCardProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const formatMonths = (count?: number) => t('quote.months', { count });
  const months = formatMonths(pricing.termMonths);
  const handleChange = (index: number) =>
    onChange((terms[index] ?? pricing).termMonths);

  return (
    <Card gap={0}>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('quote.eachMonth')}
      </Text>
      <Amount value={pricing.monthlyInstallment} />
      <Text
        variant={isNarrowWindow ? 'caption' : 'bodySmall'}
        color="textSecondary"
        align="center"
      >
        {pricing.termMonths === 1
          ? t('quote.forMonths', { months })
          : t('quote.forMonthsWithLast', {
              months,
              amount: formatPeso(pricing.lastInstallment),
            })}
      </Text>
      {terms.length > 1 && (
        <Slider
          label={t('quote.term')}
          valueText={months}
          value={terms.findIndex(
            (term) => term.termMonths === pricing.termMonths
          )}
          min={0}
          max={terms.length - 1}
          minLabel={formatMonths(terms[0]?.termMonths)}
          maxLabel={formatMonths(terms.at(-1)?.termMonths)}
          onChange={handleChange}
        />
      )}
    </Card>
  );
});
