import type { Language } from '../../src/locales';
import type {
  LocalNotification,
  ScheduledNotification,
  SharedFile,
} from '../../src/services/types';
import type { DeviceState } from './deviceState';

/** Prefix of the fake keychain's keys in localStorage. */
export const KEYCHAIN_PREFIX = 'dev.keychain.';

/** What the app has asked of the device since the page loaded. */
export interface DeviceActivity {
  shownNotifications: LocalNotification[];
  scheduledNotifications: ScheduledNotification[];
  sharedFiles: SharedFile[];
  openedUrls: string[];
  copiedTexts: string[];
  openSettingsCount: number;
}

/** Exposed as `window.fakeDevice` for end-to-end tests. */
export interface DeviceControls {
  activity: DeviceActivity;
  update(changes: Partial<DeviceState>): void;
  openLink(url: string): void;
  changeLanguage(language: Language): Promise<unknown>;
}

declare global {
  interface Window {
    fakeDevice: DeviceControls;
  }
}
