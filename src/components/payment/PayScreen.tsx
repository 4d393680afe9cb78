import { Screen } from '../common';

export function PayScreen() {
  return <Screen title="Pay">{null}</Screen>;
}
