import { Screen } from '../common';

export function AgentHomeScreen() {
  return <Screen title="AgentHome">{null}</Screen>;
}
