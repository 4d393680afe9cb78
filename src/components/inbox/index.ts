export { NotificationSync } from './NotificationSync';
export type { InboxParamList } from './routes';
