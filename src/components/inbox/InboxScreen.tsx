import { Screen } from '../common';

export function InboxScreen() {
  return <Screen title="Inbox">{null}</Screen>;
}
