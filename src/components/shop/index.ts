export { DealRow } from './components/DealRow';
export { OfferList } from './components/OfferList';
export { useDealText } from './hooks/useDealText';
export type { ShopParamList } from './routes';
