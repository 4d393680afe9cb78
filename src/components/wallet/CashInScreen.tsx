import { Screen } from '../common';

export function CashInScreen() {
  return <Screen title="CashIn">{null}</Screen>;
}
