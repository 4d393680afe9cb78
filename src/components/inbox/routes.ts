import type { FeatureRoutes } from '../../navigation/types';
import { InboxScreen } from './InboxScreen';

export type InboxParamList = {
  Inbox: undefined;
};

export const inboxRoutes: FeatureRoutes<InboxParamList> = {
  Inbox: { component: InboxScreen, path: 'inbox' },
};
