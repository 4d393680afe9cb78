import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../types';
import { biometrics } from './biometrics';

const INSTALLATION_MARKER_KEY = 'gaan.installed';
const KEYCHAIN_USERNAME = 'gaan';

/**
 * The iOS keychain outlives an uninstall and `storage` does not, so a missing
 * marker means that any keychain item belongs to an earlier installation.
 */
async function removeStaleItems(storage: KeyValueStore): Promise<void> {
  if ((await storage.getItem(INSTALLATION_MARKER_KEY)) !== null) {
    return;
  }
  await biometrics.removePin();
  for (const service of await getAllGenericPasswordServices()) {
    await resetGenericPassword({ service });
  }
  await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export function createSecureStorage(storage: KeyValueStore): KeyValueStore {
  let cleanup: Promise<void> | undefined;

  function waitForCleanup(): Promise<void> {
    cleanup ??= removeStaleItems(storage).catch((error: unknown) => {
      cleanup = undefined;
      throw error;
    });
    return cleanup;
  }

  return {
    async getItem(key) {
      await waitForCleanup();
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      await waitForCleanup();
      const result = await setGenericPassword(KEYCHAIN_USERNAME, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the item "${key}".`);
      }
    },

    async removeItem(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
