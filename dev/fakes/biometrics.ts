import type { BiometricService, KeyValueStore } from '../../src/services';
import { getDeviceState } from '../device/deviceStore';

const PIN_KEY = 'biometricPin';

export function createFakeBiometrics(
  keychain: KeyValueStore
): BiometricService {
  return {
    getBiometryType() {
      const { biometry } = getDeviceState();
      return Promise.resolve(biometry === 'none' ? null : biometry);
    },
    hasPin: async () => (await keychain.getItem(PIN_KEY)) !== null,
    storePin: (pin) => keychain.setItem(PIN_KEY, pin),
    readPin: () =>
      getDeviceState().isBiometricAccepted
        ? keychain.getItem(PIN_KEY)
        : Promise.resolve(null),
    removePin: () => keychain.removeItem(PIN_KEY),
  };
}
