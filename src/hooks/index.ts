export { useDebouncedValue } from './useDebouncedValue';
export { useErrorMessage } from './useErrorMessage';
export { useFormErrorHandler } from './useFormErrorHandler';
export { useIsOnline, useOfflineReason } from './useIsOnline';
export { useLiveEvent } from './useLiveEvent';
export { useMoneyMutation } from './useMoneyMutation';
export { usePagedQuery } from './usePagedQuery';
export type { Page } from './usePagedQuery';
export { usePermission } from './usePermission';
export { usePinConfirmation } from './usePinConfirmation';
export { usePreferences } from './usePreferences';
export { usePrivateImageSource } from './usePrivateImageSource';
export { useRefresh } from './useRefresh';
export {
  useAccountStorage,
  useApi,
  useMe,
  useSession,
  useSignOut,
  useSignOutListener,
} from './useSession';
export { useSharing } from './useSharing';
