import type { DeviceActivity } from '../device/deviceControls';

export const activity: DeviceActivity = {
  shownNotifications: [],
  scheduledNotifications: [],
  sharedFiles: [],
  openedUrls: [],
  copiedTexts: [],
  openSettingsCount: 0,
};
