import type { Schemas } from '../../../types';
import { getCategoryIcon, ListRow } from '../../common';
import { useDealText } from '../hooks/useDealText';
import { RateBadge } from './RateBadge';

interface StoreRowProps {
  store: Schemas['StoreSummary'];
  onPress: () => void;
}

export function StoreRow({ store, onPress }: StoreRowProps) {
  const { describeStore } = useDealText();
  const rate = store.lowestMonthlyRate;
  return (
    <ListRow
      {...getCategoryIcon(store.category)}
      title={store.name}
      subtitle={describeStore(store)}
      trailing={rate ? <RateBadge monthlyRate={rate} /> : undefined}
      onPress={onPress}
    />
  );
}
