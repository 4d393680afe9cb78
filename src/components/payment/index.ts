export type { PaymentParamList } from './routes';
