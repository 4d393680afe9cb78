import { Screen } from '../common';

export function WithdrawScreen() {
  return <Screen title="Withdraw">{null}</Screen>;
}
