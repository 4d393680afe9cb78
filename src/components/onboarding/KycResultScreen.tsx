import { Screen } from '../common';

export function KycResultScreen() {
  return <Screen title="KycResult">{null}</Screen>;
}
