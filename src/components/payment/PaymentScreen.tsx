import { Screen } from '../common';

export function PaymentScreen() {
  return <Screen title="Payment">{null}</Screen>;
}
