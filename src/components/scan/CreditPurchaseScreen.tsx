import { Screen } from '../common';

export function CreditPurchaseScreen() {
  return <Screen title="CreditPurchase">{null}</Screen>;
}
