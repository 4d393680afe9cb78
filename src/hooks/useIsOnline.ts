import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);
const getIsOnline = () => onlineManager.isOnline();

/** False when the link is down, and when it is up but the server is not. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, getIsOnline);
}

/** A Button's `disabledReason`: "You're offline", or null while online. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : t('common.offline.title');
}
