import { Screen } from '../common';

export function PayoutAccountsScreen() {
  return <Screen title="PayoutAccounts">{null}</Screen>;
}
