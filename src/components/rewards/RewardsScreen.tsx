import { Screen } from '../common';

export function RewardsScreen() {
  return <Screen title="Rewards">{null}</Screen>;
}
