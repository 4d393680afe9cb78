import { Screen } from '../common';

export function CheckoutScreen() {
  return <Screen title="Checkout">{null}</Screen>;
}
