import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type BiometryType = 'face' | 'fingerprint';

/** Holds the PIN behind the device's biometric prompt. */
export interface BiometricService {
  getBiometryType(): Promise<BiometryType | null>;
  hasPin(): Promise<boolean>;
  storePin(pin: string, promptTitle: string): Promise<void>;
  /** Resolves to null when the prompt is cancelled or fails. */
  readPin(promptTitle: string): Promise<string | null>;
  removePin(): Promise<void>;
}

export type PermissionName = 'camera' | 'location' | 'notifications';

/** `denied` can be requested again; `blocked` changes only in system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** A JPEG or PNG that is already downscaled for upload. Serialisable as JSON. */
export interface Photo {
  uri: string;
  mimeType: 'image/jpeg' | 'image/png';
}

export interface PhotoService {
  /** Opens the system picker. Resolves to null when it is cancelled. */
  pickPhoto(): Promise<Photo | null>;
  /** Copies `photo` to storage that outlives a restart. */
  persistPhoto(photo: Photo): Promise<Photo>;
  deletePhoto(photo: Photo): Promise<void>;
  appendToForm(form: FormData, fieldName: string, photo: Photo): Promise<void>;
  /** Returns an image source for a URL that needs request headers. */
  resolveImageSource(
    url: string,
    headers: Record<string, string>
  ): Promise<{ uri: string; headers?: Record<string, string> }>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationService {
  /** Resolves to null when no fix is available before the timeout. */
  getCoordinates(): Promise<Coordinates | null>;
}

export interface DeviceIntegrityService {
  isRooted(): boolean;
}

export interface NetworkService {
  /** Calls `listener` with the current link state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Deep link that a tap opens, such as `gaan://loans/<id>`. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Date;
}

export interface NotificationService {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces every scheduled notification with `notifications`. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (url: string) => void): Unsubscribe;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface SharingService {
  shareFile(file: SharedFile): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): void;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
}

export interface GradientProps {
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface DatePickerProps {
  isVisible: boolean;
  /** All three dates are `YYYY-MM-DD`. */
  value: string;
  minimumDate: string;
  maximumDate: string;
  accessibilityLabel: string;
  onChange(value: string): void;
  onClose(): void;
}

export interface PhotoCameraHandle {
  capturePhoto(): Promise<Photo>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  position: 'front' | 'back';
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  onError(error: Error): void;
}

export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  style?: StyleProp<ViewStyle>;
  /** Can fire many times for one code. */
  onScan(payload: string): void;
  onError(error: Error): void;
}

/** Views that exist only as native components. */
export interface PlatformViews {
  /** Runs from the top left to the bottom right. */
  Gradient: ComponentType<GradientProps>;
  /** A dialog on Android, and an inline picker elsewhere. */
  DatePicker: ComponentType<DatePickerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
}

/** Everything that touches the device. Each entry point supplies its own. */
export interface Services {
  config: AppConfig;
  fetch: typeof fetch;
  createSocket(url: string): WebSocket;
  storage: KeyValueStore;
  secureStorage: KeyValueStore;
  biometrics: BiometricService;
  permissions: PermissionService;
  photos: PhotoService;
  location: LocationService;
  deviceIntegrity: DeviceIntegrityService;
  network: NetworkService;
  notifications: NotificationService;
  sharing: SharingService;
  clipboard: ClipboardService;
  links: LinkService;
  views: PlatformViews;
}
