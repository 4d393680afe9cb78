export { DealRow } from './components/DealRow';
export { OfferList } from './components/OfferList';
export { useDealText } from './hooks/useDealText';
export { useStoresQuery } from './hooks/useStoreQueries';
export type { ShopParamList } from './routes';
