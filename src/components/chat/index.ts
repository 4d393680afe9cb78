export { ChatOutboxProvider } from './ChatOutboxProvider';
export { useChatBadgeCount } from './hooks/useChatBadgeCount';
export type { ChatTabParams } from './routes';
