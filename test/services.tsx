import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type {
  KeyValueStore,
  Photo,
  PhotoCameraProps,
  Services,
} from '../src/services';
import type { TestServer } from './server';

export const TEST_PHOTO: Photo = {
  uri: 'file:///photo.jpg',
  mimeType: 'image/jpeg',
};

export function createMemoryStore(): KeyValueStore & {
  items: Map<string, string>;
} {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
}

function createTestNetwork(server: TestServer) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    /** Switches airplane mode. After rendering, call it inside `act`. */
    setConnected(value: boolean) {
      isConnected = server.isReachable = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function TestPhotoCamera({ ref }: PhotoCameraProps) {
  useImperativeHandle(ref, () => ({
    capturePhoto: () => Promise.resolve(TEST_PHOTO),
  }));
  return <View testID="photo-camera" />;
}

function resolveWith<Value = void>(value?: Value) {
  return jest.fn(() => Promise.resolve(value as Value));
}

/**
 * Services whose device methods are Jest mocks that succeed. Drive a view by
 * its test id: `fireEvent(screen.getByTestId('qr-scanner'), 'scan', payload)`.
 */
export function createTestServices(server: TestServer) {
  const devices: Omit<
    Services,
    | 'config'
    | 'fetch'
    | 'createSocket'
    | 'storage'
    | 'secureStorage'
    | 'network'
    | 'views'
  > = {
    biometrics: {
      getBiometryType: resolveWith('fingerprint' as const),
      hasPin: resolveWith(false),
      storePin: resolveWith(),
      readPin: resolveWith(null),
      removePin: resolveWith(),
    },
    permissions: {
      checkPermission: resolveWith('granted' as const),
      requestPermission: resolveWith('granted' as const),
      openSettings: resolveWith(),
    },
    photos: {
      pickPhoto: resolveWith(TEST_PHOTO),
      persistPhoto: jest.fn((photo: Photo) => Promise.resolve(photo)),
      deletePhoto: resolveWith(),
      appendToForm: jest.fn((form: FormData, name: string, photo: Photo) =>
        Promise.resolve(form.append(name, photo.uri))
      ),
      resolveImageSource: jest.fn((uri: string) => Promise.resolve({ uri })),
    },
    location: {
      getCoordinates: resolveWith({ latitude: 14.6, longitude: 120.98 }),
    },
    deviceIntegrity: { isRooted: jest.fn(() => false) },
    notifications: {
      showNotification: resolveWith(),
      replaceSchedule: resolveWith(),
      onOpen: jest.fn(() => () => undefined),
    },
    sharing: { shareFile: resolveWith() },
    clipboard: { copyText: jest.fn() },
    links: { openUrl: resolveWith() },
  };
  const views: Services['views'] = {
    Gradient: ({ style, children }) => <View style={style}>{children}</View>,
    DatePicker: (props) =>
      props.isVisible ? <View testID="date-picker" {...props} /> : null,
    PhotoCamera: TestPhotoCamera,
    QrScanner: (props) => <View testID="qr-scanner" {...props} />,
  };
  return {
    ...jest.mocked(devices),
    config: { apiUrl: 'https://api.gaan.test', appVersion: '1.0.0' },
    fetch: server.fetch,
    createSocket: server.createSocket,
    storage: createMemoryStore(),
    secureStorage: createMemoryStore(),
    network: createTestNetwork(server),
    views,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
