export type { LoansParamList } from './routes';
