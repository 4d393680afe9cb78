import { useState } from 'react';
import type { Schemas } from '../../../types';

type FlexiKind = Schemas['FlexiKind'];

/** A week later, and six months longer. */
const DEFAULT_INDEXES: Record<FlexiKind, number> = {
  move_date: 6,
  change_amount: 5,
};

/** The chosen kind and option. Each kind remembers its slider position. */
export function useFlexiSelection(allOptions: Schemas['FlexiOption'][]) {
  const [kind, setKind] = useState<FlexiKind>('move_date');
  const [indexes, setIndexes] = useState(DEFAULT_INDEXES);
  const options = allOptions.filter((option) => option.kind === kind);
  const index = Math.min(indexes[kind], options.length - 1);
  return {
    kind,
    options,
    index,
    option: options.at(index),
    setKind,
    setIndex: (value: number) =>
      setIndexes((previous) => ({ ...previous, [kind]: value })),
  };
}

export type FlexiSelection = ReturnType<typeof useFlexiSelection>;
