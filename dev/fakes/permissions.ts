import type { PermissionName, PermissionService } from '../../src/services';
import { showBanner } from '../device/Banner';
import { getDeviceState } from '../device/deviceStore';
import { activity } from './activity';

const getAnswer = (name: PermissionName) =>
  getDeviceState()[`${name}Permission`];
const getRequestedKey = (name: PermissionName) => `dev.requested.${name}`;

/** As on a phone, nothing is granted until the app has asked for it. */
export const fakePermissions: PermissionService = {
  checkPermission(name) {
    const answer = getAnswer(name);
    const wasRequested = localStorage.getItem(getRequestedKey(name)) !== null;
    return Promise.resolve(
      answer === 'granted' && !wasRequested ? 'denied' : answer
    );
  },
  requestPermission(name) {
    localStorage.setItem(getRequestedKey(name), 'true');
    return Promise.resolve(getAnswer(name));
  },
  openSettings() {
    activity.openSettingsCount += 1;
    showBanner({
      title: 'Settings',
      body: 'Change the permission in the dev panel.',
    });
    return Promise.resolve();
  },
};
