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
  return (
    <RadioRow
      {...radioProps}
      title={`${text.describeRate(deal)}, ${text.describeDownPayment(deal)}`}
      subtitle={`${text.describeTerms(deal)}\n${text.describePriceRange(deal)}`}
    />
  );
}
