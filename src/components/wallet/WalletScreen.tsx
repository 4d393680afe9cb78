import { Screen } from '../common';

export function WalletScreen() {
  return <Screen title="Wallet">{null}</Screen>;
}
