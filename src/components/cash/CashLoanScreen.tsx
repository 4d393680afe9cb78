import { Screen } from '../common';

export function CashLoanScreen() {
  return <Screen title="CashLoan">{null}</Screen>;
}
