import { Screen } from '../common';

export function FlexiScreen() {
  return <Screen title="Flexi">{null}</Screen>;
}
