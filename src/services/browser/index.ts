import { version } from '../../../package.json';
import type { Services } from '../types';
import { network } from './network';
import { photos } from './photos';
import { sharing } from './sharing';
import { createWebStore } from './storage';
import { views } from './views';

/** Reads the API's origin, which the build writes into the page. */
export function readApiUrl(): string {
  const element = document.querySelector('meta[name="api-url"]');
  const apiUrl = element?.getAttribute('content');
  if (!apiUrl) {
    throw new Error('The page has no <meta name="api-url"> element');
  }
  return apiUrl;
}

/**
 * Services for the Agent Console. Abilities that only borrowers use (camera,
 * location, biometrics, reminders) report that they are unavailable.
 */
export function createBrowserServices(): Services {
  return {
    config: { apiUrl: readApiUrl(), appVersion: version },
    fetch: (input, init) => fetch(input, init),
    createSocket: (url) => new WebSocket(url),
    storage: createWebStore(localStorage),
    // Agents share desks, so the session ends when the tab closes.
    secureStorage: createWebStore(sessionStorage),
    biometrics: {
      getBiometryType: () => Promise.resolve(null),
      hasPin: () => Promise.resolve(false),
      storePin: () =>
        Promise.reject(new Error('Biometrics are unavailable in a browser')),
      readPin: () => Promise.resolve(null),
      removePin: () => Promise.resolve(),
    },
    permissions: {
      checkPermission: () => Promise.resolve('unavailable'),
      requestPermission: () => Promise.resolve('unavailable'),
      openSettings: () => Promise.resolve(),
    },
    photos,
    location: { getCoordinates: () => Promise.resolve(null) },
    deviceIntegrity: { isRooted: () => false },
    network,
    notifications: {
      showNotification: () => Promise.resolve(),
      replaceSchedule: () => Promise.resolve(),
      onOpen: () => () => undefined,
    },
    sharing,
    clipboard: { copyText: (text) => void navigator.clipboard.writeText(text) },
    links: {
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
    },
    views,
  };
}
