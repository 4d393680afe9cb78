import { Screen } from '../common';

export function HomeScreen() {
  return <Screen title="Home">{null}</Screen>;
}
