export type { ProfileParamList } from './routes';
