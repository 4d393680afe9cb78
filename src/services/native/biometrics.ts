import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { BiometricService } from '../types';

const service = 'ph.gaan.app.pin';
// On iOS, a face or finger that is enrolled later cannot read the PIN.
const accessControl = ACCESS_CONTROL.BIOMETRY_CURRENT_SET;

export const biometrics: BiometricService = {
  async getBiometryType() {
    const type = await getSupportedBiometryType();
    if (!type) {
      return null;
    }
    const isFingerprint =
      type === BIOMETRY_TYPE.TOUCH_ID || type === BIOMETRY_TYPE.FINGERPRINT;
    return isFingerprint ? 'fingerprint' : 'face';
  },

  hasPin: () => hasGenericPassword({ service }),

  async storePin(pin, promptTitle) {
    const result = await setGenericPassword('pin', pin, {
      service,
      accessControl,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
      authenticationPrompt: { title: promptTitle },
    });
    if (!result) {
      throw new Error(`The keychain did not store the item "${service}".`);
    }
  },

  async readPin(promptTitle) {
    try {
      const credentials = await getGenericPassword({
        service,
        accessControl,
        authenticationPrompt: { title: promptTitle },
      });
      return credentials ? credentials.password : null;
    } catch {
      // After a cancellation, lockout or invalidation, the user types the PIN.
      return null;
    }
  },

  async removePin() {
    await resetGenericPassword({ service });
  },
};
