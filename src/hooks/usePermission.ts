import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  useServices,
  type PermissionName,
  type PermissionStatus,
} from '../services';

/**
 * A permission's status, checked again on each return from system settings.
 * `status` is null until the first check, and `denied` also means never asked.
 */
export function usePermission(name: PermissionName) {
  const { permissions } = useServices();
  const [checkedStatus, setCheckedStatus] = useState<PermissionStatus | null>(
    null
  );
  const [refusal, setRefusal] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const checkStatus = () => {
      permissions
        .checkPermission(name)
        .then(setCheckedStatus, () => setCheckedStatus('denied'));
    };
    checkStatus();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        checkStatus();
      }
    });
    return () => subscription.remove();
  }, [name, permissions]);

  async function requestPermission(): Promise<PermissionStatus> {
    const result = await permissions
      .requestPermission(name)
      .catch(() => 'denied' as const);
    setCheckedStatus(result);
    setRefusal(result === 'granted' ? null : result);
    return result;
  }

  return {
    // Android reports `blocked` only as the result of a request.
    status: checkedStatus === 'denied' && refusal ? refusal : checkedStatus,
    wasRefused: refusal !== null,
    requestPermission,
    openSettings: () => void permissions.openSettings(),
  };
}
