import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { readConfig } from './config';
import { DatePicker } from './DatePicker';
import { deviceIntegrity } from './deviceIntegrity';
import { Gradient } from './Gradient';
import { links } from './links';
import { location } from './location';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { permissions } from './permissions';
import { PhotoCamera } from './PhotoCamera';
import { photos } from './photos';
import { QrScanner } from './QrScanner';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createNativeServices(): Services {
  const config = readConfig();
  return {
    config,
    fetch: (input, init) => fetch(input, init),
    createSocket: (url) => new WebSocket(url),
    storage: AsyncStorage,
    secureStorage: createSecureStorage(AsyncStorage),
    biometrics,
    permissions,
    photos,
    location,
    deviceIntegrity,
    network: createNetworkService(config.apiUrl),
    notifications: createNotificationService(),
    sharing,
    clipboard,
    links,
    views: { Gradient, DatePicker, PhotoCamera, QrScanner },
  };
}
