import type { Schemas } from '../../../types';
import { getCategoryIcon } from '../../common';
import { useDealText } from '../hooks/useDealText';
import { RateRow } from './RateRow';

interface StoreRowProps {
  store: Schemas['StoreSummary'];
  onPress: () => void;
}

export function StoreRow({ store, onPress }: StoreRowProps) {
  const { describeStore } = useDealText();
  return (
    <RateRow
      {...getCategoryIcon(store.category)}
      title={store.name}
      subtitle={describeStore(store)}
      monthlyRate={store.lowestMonthlyRate}
      onPress={onPress}
    />
  );
}
