export type { ScanParamList } from './routes';
