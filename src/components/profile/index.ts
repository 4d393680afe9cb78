export { AppearanceSection } from './components/AppearanceSection';
export { NewPinEntry } from './components/NewPinEntry';
export { PayoutAccountFields } from './components/PayoutAccountFields';
export { PayoutAccountPicker } from './components/PayoutAccountPicker';
export { SignOutButton } from './components/SignOutButton';
export {
  useInstitutionsQuery,
  usePayoutAccountSelection,
} from './hooks/usePayoutAccounts';
export type { PayoutAccountSelection } from './hooks/usePayoutAccounts';
export { useLanguageSync } from './hooks/useLanguageSync';
export type { ProfileParamList } from './routes';
