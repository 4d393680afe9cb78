import { Screen } from '../common';

export function LoanScreen() {
  return <Screen title="Loan">{null}</Screen>;
}
