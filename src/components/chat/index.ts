export { ChatOutboxProvider } from './ChatOutboxProvider';
export { ChatThread } from './components/ChatThread';
export { PhotoViewer } from './components/PhotoViewer';
export { useChatBadgeCount } from './hooks/useChatBadgeCount';
export { getThreadKey } from './hooks/useThreadQueries';
export type { ChatTabParams } from './routes';
export { getPhotoPath } from './utils/createThreadClient';
