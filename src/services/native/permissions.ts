import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type PermissionStatus as LibraryStatus,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionService, PermissionStatus } from '../types';

const ANDROID_PERMISSIONS = {
  camera: PERMISSIONS.ANDROID.CAMERA,
  location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
};

const IOS_PERMISSIONS = {
  camera: PERMISSIONS.IOS.CAMERA,
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
};

function getPlatformPermissions() {
  return Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;
}

function convertStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

export const permissions: PermissionService = {
  // Android reports `blocked` only from a request, never from a check.
  async checkPermission(name) {
    return convertStatus(
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(getPlatformPermissions()[name])
    );
  },

  async requestPermission(name) {
    return convertStatus(
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(getPlatformPermissions()[name])
    );
  },

  openSettings: () => openSettings('application'),
};
