import type { DeferredTabRoute } from '../../navigation/types';
import { ChatScreen } from './ChatScreen';
import { ChatPlaceholder } from './components/ChatPlaceholder';

export type ChatTabParams =
  { attachment?: { kind: 'loan' | 'payment'; id: string } } | undefined;

export const chatTab: DeferredTabRoute<'Chat'> = {
  component: ChatScreen,
  placeholder: ChatPlaceholder,
  path: 'chat',
};
