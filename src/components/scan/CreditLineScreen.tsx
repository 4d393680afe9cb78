import { Screen } from '../common';

export function CreditLineScreen() {
  return <Screen title="CreditLine">{null}</Screen>;
}
