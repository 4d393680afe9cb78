import { Screen } from '../common';

export function DisbursementScreen() {
  return <Screen title="Disbursement">{null}</Screen>;
}
