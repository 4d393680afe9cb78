export { OfflineNotice } from './OfflineNotice';
export { PrivateImage } from './PrivateImage';
export { QueryContent } from './QueryContent';
