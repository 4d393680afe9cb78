import { Screen } from '../common';

export function ChatScreen() {
  return <Screen title="Chat">{null}</Screen>;
}
