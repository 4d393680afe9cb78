import { Screen } from '../common';

export function LegalScreen() {
  return <Screen title="Legal">{null}</Screen>;
}
