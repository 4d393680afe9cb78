import { act, render } from '@testing-library/react-native';
import {
  type CameraDevice,
  type CameraViewProps,
  useCameraDevice,
} from 'react-native-vision-camera';
import {
  type Barcode,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../types';
import { QrScanner } from './QrScanner';

const mockCamera = jest.fn((_props: CameraViewProps) => null);

jest.mock('react-native-vision-camera', () => ({
  Camera: (props: CameraViewProps) => mockCamera(props),
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onScan = jest.fn();
const onError = jest.fn();

async function renderScanner(props: Partial<QrScannerProps> = {}) {
  await render(
    <QrScanner isActive isTorchOn={false} {...{ onScan, onError, ...props }} />
  );
}

function getOutputOptions() {
  return jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0];
}

function emitBarcodes(rawValues: (string | undefined)[]) {
  getOutputOptions()?.onBarcodeScanned(
    rawValues.map((rawValue) => ({ rawValue }) as Barcode)
  );
}

beforeEach(() => jest.clearAllMocks());

test('reports the first readable code of a frame', async () => {
  await renderScanner();

  emitBarcodes([undefined, '000201', '000202']);

  expect(onScan.mock.calls).toEqual([['000201']]);
});

test('ignores a frame with no code', async () => {
  await renderScanner();

  emitBarcodes([]);

  expect(onScan).not.toHaveBeenCalled();
});

test('ignores a frame that arrives after deactivation', async () => {
  await renderScanner({ isActive: false });

  emitBarcodes(['000201']);

  expect(onScan).not.toHaveBeenCalled();
});

test('reports a decoder error', async () => {
  const error = new Error('decoder failed');
  await renderScanner();

  getOutputOptions()?.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch=%p, sets torchMode=%p', async (hasTorch, expected) => {
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch } as CameraDevice);
  await renderScanner({ isTorchOn: true });

  await act(() => mockCamera.mock.lastCall?.[0].onStarted?.());

  expect(mockCamera.mock.lastCall?.[0].torchMode).toBe(expected);
});
