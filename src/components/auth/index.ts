export type { AuthParamList } from './routes';
