import { Screen } from '../common';

export function ShopScreen() {
  return <Screen title="Shop">{null}</Screen>;
}
