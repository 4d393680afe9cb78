import { Screen } from '../common';

export function StoreScreen() {
  return <Screen title="Store">{null}</Screen>;
}
