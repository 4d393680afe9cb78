import type { BiometryType, PermissionStatus } from '../../src/services/types';

export const DEVICE_STATE_KEY = 'dev.device';

export type SamplePhoto = 'portrait' | 'no-face' | 'id-card';

/** The fake phone's switches, which the dev panel and the tests set. */
export interface DeviceState {
  /** `airplane` drops the link; in the other modes the link stays up. */
  network: 'online' | 'airplane' | 'server-down' | 'slow' | 'no-response';
  isRooted: boolean;
  /** The user's answer when the app asks for each permission. */
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  notificationsPermission: PermissionStatus;
  location: 'manila' | 'abroad' | 'no-fix';
  biometry: BiometryType | 'none';
  isBiometricAccepted: boolean;
  frontCameraPhoto: SamplePhoto;
  backCameraPhoto: SamplePhoto;
  pickedPhoto: SamplePhoto | 'cancel';
  /** Held in front of the camera until an active scanner reads it. */
  qrPayload: string | null;
  textScale: number;
  /** Banners, and the button that opens the panel at phone widths. */
  hasOverlays: boolean;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  network: 'online',
  isRooted: false,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  notificationsPermission: 'granted',
  location: 'manila',
  biometry: 'fingerprint',
  isBiometricAccepted: true,
  frontCameraPhoto: 'portrait',
  backCameraPhoto: 'id-card',
  pickedPhoto: 'id-card',
  qrPayload: null,
  textScale: 1,
  hasOverlays: true,
};
