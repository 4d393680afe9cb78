export type { CashParamList } from './routes';
