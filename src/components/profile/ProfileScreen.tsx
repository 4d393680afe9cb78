import { Screen } from '../common';

export function ProfileScreen() {
  return <Screen title="Profile">{null}</Screen>;
}
