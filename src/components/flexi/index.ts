export type { FlexiParamList } from './routes';
