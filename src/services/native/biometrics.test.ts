import type * as ReactNative from 'react-native';
import * as Keychain from 'react-native-keychain';
import { biometrics } from './biometrics';

jest.mock('react-native-keychain', () => {
  // The library requires its native module on import.
  const { NativeModules } =
    jest.requireActual<typeof ReactNative>('react-native');
  NativeModules.RNKeychainManager = {};
  return jest.createMockFromModule('react-native-keychain');
});

const keychain = jest.mocked(Keychain);
const { BIOMETRY_TYPE, ERROR_CODE } = Keychain;
const storedItem = { service: 'pin', storage: 'keychain' } as const;

test.each([
  [BIOMETRY_TYPE.FACE_ID, 'face'],
  [BIOMETRY_TYPE.FACE, 'face'],
  [BIOMETRY_TYPE.TOUCH_ID, 'fingerprint'],
  [BIOMETRY_TYPE.FINGERPRINT, 'fingerprint'],
  [null, null],
])('reports the biometry type %p as %p', async (libraryType, expected) => {
  keychain.getSupportedBiometryType.mockResolvedValue(libraryType);

  expect(await biometrics.getBiometryType()).toBe(expected);
});

test('stores the PIN behind biometrics, on this device only', async () => {
  keychain.setGenericPassword.mockResolvedValue(storedItem);

  await biometrics.storePin('482915', 'Confirm');

  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'pin',
    '482915',
    expect.objectContaining({
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      authenticationPrompt: { title: 'Confirm' },
    })
  );
});

test('rejects when the keychain does not store the PIN', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(biometrics.storePin('482915', 'Confirm')).rejects.toThrow(
    'did not store'
  );
});

test('returns the PIN after authentication', async () => {
  keychain.getGenericPassword.mockResolvedValue({
    ...storedItem,
    username: 'pin',
    password: '482915',
  });

  expect(await biometrics.readPin('Confirm')).toBe('482915');
});

test('returns null when no PIN is stored', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await biometrics.readPin('Confirm')).toBeNull();
});

test.each([
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.BIOMETRIC_LOCKOUT,
  ERROR_CODE.AUTH_INVALIDATED,
])('returns null when the prompt fails with %s', async (code) => {
  keychain.getGenericPassword.mockRejectedValue({ code });

  expect(await biometrics.readPin('Confirm')).toBeNull();
});
