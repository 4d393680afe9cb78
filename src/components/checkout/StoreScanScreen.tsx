import { Screen } from '../common';

export function StoreScanScreen() {
  return <Screen title="StoreScan">{null}</Screen>;
}
