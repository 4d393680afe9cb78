export type { ShopParamList } from './routes';
