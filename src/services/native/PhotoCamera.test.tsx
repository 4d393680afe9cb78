import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import type { CameraViewProps } from 'react-native-vision-camera';
import type { PhotoCameraHandle } from '../types';
import { PhotoCamera } from './PhotoCamera';

const mockCamera = jest.fn((_props: CameraViewProps) => null);
const mockOutput = { capturePhoto: jest.fn() };

jest.mock('react-native-vision-camera', () => ({
  Camera: (props: CameraViewProps) => mockCamera(props),
  CommonResolutions: {},
  usePhotoOutput: () => mockOutput,
}));

const onError = jest.fn();

function prepareCapture(width: number, height: number) {
  const resizeAsync = jest.fn().mockResolvedValue({
    saveToTemporaryFileAsync: () => Promise.resolve('/tmp/photo.jpg'),
  });
  const dispose = jest.fn();
  mockOutput.capturePhoto.mockResolvedValue({
    toImageAsync: () => Promise.resolve({ width, height, resizeAsync }),
    dispose,
  });
  return { resizeAsync, dispose };
}

async function renderCamera() {
  const ref = createRef<PhotoCameraHandle>();
  await render(
    <PhotoCamera ref={ref} position="front" isActive onError={onError} />
  );
  return ref.current;
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('returns the capture as a JPEG file URI', async () => {
  prepareCapture(3024, 4032);
  const camera = await renderCamera();

  expect(await camera?.capturePhoto()).toEqual({
    uri: 'file:///tmp/photo.jpg',
    mimeType: 'image/jpeg',
  });
});

test.each([
  [3024, 4032, [1200, 1600]],
  [4032, 3024, [1600, 1200]],
  [480, 640, [480, 640]],
])('resizes %i × %i to %p', async (width, height, expectedSize) => {
  const { resizeAsync } = prepareCapture(width, height);
  const camera = await renderCamera();

  await camera?.capturePhoto();

  expect(resizeAsync.mock.lastCall).toEqual(expectedSize);
});

test('disposes the capture when resizing fails', async () => {
  const { resizeAsync, dispose } = prepareCapture(3024, 4032);
  resizeAsync.mockRejectedValue(new Error('out of memory'));
  const camera = await renderCamera();

  await expect(camera?.capturePhoto()).rejects.toThrow('out of memory');
  expect(dispose).toHaveBeenCalled();
});

test('reports a session error', async () => {
  const error = new Error('permission denied');
  await renderCamera();

  mockCamera.mock.lastCall?.[0].onError?.(error);

  expect(onError).toHaveBeenCalledWith(error);
});

test('stops when the app enters the background', async () => {
  await renderCamera();
  expect(mockCamera.mock.lastCall?.[0].isActive).toBe(true);

  await act(() => {
    AppState.currentState = 'background';
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  });

  expect(mockCamera.mock.lastCall?.[0].isActive).toBe(false);
});
