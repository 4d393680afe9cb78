import { Screen } from '../common';

export function StoreRequestScreen() {
  return <Screen title="StoreRequest">{null}</Screen>;
}
