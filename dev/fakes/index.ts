import type { Coordinates, Services } from '../../src/services';
import { createBrowserServices } from '../../src/services/browser';
import { createWebStore } from '../../src/services/browser/storage';
import { showBanner } from '../device/Banner';
import { KEYCHAIN_PREFIX } from '../device/deviceControls';
import type { DeviceState } from '../device/deviceState';
import { getDeviceState } from '../device/deviceStore';
import { activity } from './activity';
import { createFakeBiometrics } from './biometrics';
import { FakePhotoCamera, FakeQrScanner } from './cameras';
import { createFakeSocket, fakeFetch, fakeNetwork } from './network';
import { fakeNotifications } from './notifications';
import { fakePermissions } from './permissions';
import { getSamplePhoto } from './samplePhotos';

const COORDINATES: Record<DeviceState['location'], Coordinates | null> = {
  'manila': { latitude: 14.6, longitude: 120.98 },
  'abroad': { latitude: 25.2, longitude: 55.27 },
  'no-fix': null,
};

export function createFakeServices(): Services {
  const browser = createBrowserServices();
  const keychain = createWebStore(localStorage, KEYCHAIN_PREFIX);
  return {
    ...browser,
    fetch: fakeFetch,
    createSocket: createFakeSocket,
    network: fakeNetwork,
    secureStorage: keychain,
    biometrics: createFakeBiometrics(keychain),
    permissions: fakePermissions,
    notifications: fakeNotifications,
    deviceIntegrity: { isRooted: () => getDeviceState().isRooted },
    location: {
      getCoordinates: () =>
        Promise.resolve(COORDINATES[getDeviceState().location]),
    },
    photos: {
      ...browser.photos,
      pickPhoto() {
        const { pickedPhoto } = getDeviceState();
        return Promise.resolve(
          pickedPhoto === 'cancel' ? null : getSamplePhoto(pickedPhoto)
        );
      },
    },
    sharing: {
      shareFile(file) {
        activity.sharedFiles.push(file);
        showBanner({
          title: `Shared ${file.fileName}`,
          body: 'Tap to download it.',
          onPress: () => void browser.sharing.shareFile(file),
        });
        return Promise.resolve();
      },
    },
    clipboard: {
      copyText(text) {
        activity.copiedTexts.push(text);
        // Headless and unfocused browsers refuse clipboard access.
        navigator.clipboard.writeText(text).catch(() => undefined);
      },
    },
    links: {
      openUrl(url) {
        activity.openedUrls.push(url);
        showBanner({ title: 'Opened in another app', body: url });
        return Promise.resolve();
      },
    },
    views: {
      ...browser.views,
      PhotoCamera: FakePhotoCamera,
      QrScanner: FakeQrScanner,
    },
  };
}
