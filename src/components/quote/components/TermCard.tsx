import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { Amount, Card, Slider, Text } from '../../common';

interface TermCardProps {
  /** The months on offer, ascending. */
  terms: number[];
  pricing: Schemas['Pricing'];
  onChange: (termMonths: number | undefined) => void;
}

export function TermCard({ terms, pricing, onChange }: TermCardProps) {
  const { t } = useTranslation();
  const formatMonths = (count?: number) => t('quote.months', { count });
  const months = formatMonths(pricing.termMonths);
  return (
    <Card gap={0}>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('quote.eachMonth')}
      </Text>
      <Amount value={pricing.monthlyInstallment} />
      <Text variant="bodySmall" color="textSecondary" align="center">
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
          value={terms.indexOf(pricing.termMonths)}
          min={0}
          max={terms.length - 1}
          minLabel={formatMonths(terms[0])}
          maxLabel={formatMonths(terms.at(-1))}
          onChange={(index) => onChange(terms[index])}
        />
      )}
    </Card>
  );
}
