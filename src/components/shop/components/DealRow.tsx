import type { Schemas } from '../../../types';
import { RadioRow } from '../../common';
import { useDealText } from '../hooks/useDealText';

interface DealRowProps {
  deal: Schemas['Deal'];
  isSelected: boolean;
  onPress: () => void;
}

export function DealRow({ deal, ...radioProps }: DealRowProps) {
  const text = useDealText();
  const details = [
    text.describeTerms(deal),
    text.describePriceRange(deal),
    text.describeEndDate(deal),
  ];
  return (
    <RadioRow
      {...radioProps}
      title={`${text.describeRate(deal)}, ${text.describeDownPayment(deal)}`}
      subtitle={details.filter(Boolean).join('\n')}
    />
  );
}
