export type { QuoteParamList } from './routes';
