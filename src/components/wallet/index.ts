export type { WalletParamList } from './routes';
