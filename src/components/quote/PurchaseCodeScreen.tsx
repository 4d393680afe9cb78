import { Screen } from '../common';

export function PurchaseCodeScreen() {
  return <Screen title="PurchaseCode">{null}</Screen>;
}
