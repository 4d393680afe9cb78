import { Screen } from '../common';

export function QuoteScreen() {
  return <Screen title="Quote">{null}</Screen>;
}
