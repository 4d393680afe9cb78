import * as Keychain from 'react-native-keychain';
import type { KeyValueStore } from '../types';
import { createSecureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const passwords = new Map<string, string>();

/** Models the AsyncStorage of one installation. */
function createInstallationStorage(): KeyValueStore {
  let marker: string | null = null;
  return {
    getItem: () => Promise.resolve(marker),
    setItem(_key, value) {
      marker = value;
      return Promise.resolve();
    },
    removeItem: jest.fn(),
  };
}

beforeEach(() => {
  passwords.clear();
  keychain.setGenericPassword.mockImplementation(
    (_username, password, { service = '' } = {}) => {
      passwords.set(service, password);
      return Promise.resolve({ service, storage: 'keychain' });
    }
  );
  keychain.getGenericPassword.mockImplementation(({ service = '' } = {}) => {
    const password = passwords.get(service);
    return Promise.resolve(
      password
        ? { service, password, username: '', storage: 'keychain' }
        : false
    );
  });
  keychain.resetGenericPassword.mockImplementation(({ service = '' } = {}) =>
    Promise.resolve(passwords.delete(service))
  );
  keychain.getAllGenericPasswordServices.mockImplementation(() =>
    Promise.resolve([...passwords.keys()])
  );
});

test('keeps an item across a restart', async () => {
  const storage = createInstallationStorage();
  await createSecureStorage(storage).setItem('session', 'token');

  expect(await createSecureStorage(storage).getItem('session')).toBe('token');
});

test('discards the items of an earlier installation', async () => {
  passwords.set('session', 'token');
  const secureStorage = createSecureStorage(createInstallationStorage());

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('removes only the given key', async () => {
  const secureStorage = createSecureStorage(createInstallationStorage());
  await secureStorage.setItem('session', 'token');
  await secureStorage.setItem('draft', 'text');

  await secureStorage.removeItem('session');

  expect([...passwords.keys()]).toEqual(['draft']);
});

test('rejects when the keychain does not store the item', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);
  const secureStorage = createSecureStorage(createInstallationStorage());

  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow(
    'did not store the item "session"'
  );
});

test('retries a cleanup that failed', async () => {
  keychain.getAllGenericPasswordServices.mockRejectedValueOnce(
    new Error('locked')
  );
  const secureStorage = createSecureStorage(createInstallationStorage());

  await expect(secureStorage.getItem('session')).rejects.toThrow('locked');
  expect(await secureStorage.getItem('session')).toBeNull();
});
