export {
  useWalletEntriesQuery,
  useWalletQuery,
} from './hooks/useWalletQueries';
export type { WalletParamList } from './routes';
