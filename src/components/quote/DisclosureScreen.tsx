import { Screen } from '../common';

export function DisclosureScreen() {
  return <Screen title="Disclosure">{null}</Screen>;
}
