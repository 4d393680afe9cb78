import { Screen } from '../common';

export function ResetPinScreen() {
  return <Screen title="ResetPin">{null}</Screen>;
}
