export { NewPinEntry } from './components/NewPinEntry';
export { PayoutAccountFields } from './components/PayoutAccountFields';
export { PayoutAccountPicker } from './components/PayoutAccountPicker';
export {
  useInstitutionsQuery,
  usePayoutAccountSelection,
} from './hooks/usePayoutAccounts';
export type { PayoutAccountSelection } from './hooks/usePayoutAccounts';
export { useLanguageSync } from './hooks/useLanguageSync';
export type { ProfileParamList } from './routes';
