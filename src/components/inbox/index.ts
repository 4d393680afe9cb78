export { ReminderPermissionCard } from './components/ReminderPermissionCard';
export { NotificationSync } from './NotificationSync';
export type { InboxParamList } from './routes';
