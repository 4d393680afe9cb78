import { Screen } from '../common';

export function ScanScreen() {
  return <Screen title="Scan">{null}</Screen>;
}
