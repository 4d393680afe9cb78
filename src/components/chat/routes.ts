import type { TabRoute } from '../../navigation/types';
import { ChatScreen } from './ChatScreen';

export type ChatTabParams =
  { attachment?: { kind: 'loan' | 'payment'; id: string } } | undefined;

export const chatTab: TabRoute<'Chat'> = {
  component: ChatScreen,
  path: 'chat',
};
