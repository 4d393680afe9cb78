import { Screen } from '../common';

export function LoansScreen() {
  return <Screen title="Loans">{null}</Screen>;
}
