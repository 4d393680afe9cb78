import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock')
);

const library = jest.mocked(Permissions);
const STATUSES = ['granted', 'denied', 'blocked', 'unavailable'] as const;

test.each(STATUSES)('reports a %s check', async (status) => {
  library.check.mockResolvedValue(status);

  expect(await permissions.checkPermission('camera')).toBe(status);
});

test.each(STATUSES)('reports a %s request', async (status) => {
  library.request.mockResolvedValue(status);

  expect(await permissions.requestPermission('camera')).toBe(status);
});

test.each(STATUSES)('reports a %s notification request', async (status) => {
  library.requestNotifications.mockResolvedValue({ status, settings: {} });

  expect(await permissions.requestPermission('notifications')).toBe(status);
});

test('reports limited notifications as granted', async () => {
  library.checkNotifications.mockResolvedValue({
    status: 'limited',
    settings: {},
  });

  expect(await permissions.checkPermission('notifications')).toBe('granted');
});

test.each([
  ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
  ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
] as const)('requests location on %s as %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.requestPermission('location');

  expect(library.request).toHaveBeenLastCalledWith(expected);
});

test('rejects when the settings fail to open', async () => {
  library.openSettings.mockRejectedValue(new Error('no activity'));

  await expect(permissions.openSettings()).rejects.toThrow('no activity');
});
