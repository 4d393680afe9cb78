export type { CheckoutParamList } from './routes';
