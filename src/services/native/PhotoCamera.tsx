import { useImperativeHandle } from 'react';
import type { Image } from 'react-native-nitro-image';
import {
  Camera,
  type CameraPhotoOutput,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { Photo, PhotoCameraProps } from '../types';
import { JPEG_QUALITY, MAXIMUM_PHOTO_EDGE_PIXELS } from './photoLimits';
import { useIsForeground } from './useIsForeground';

/** Also drops the capture's metadata. Returns a path without a scheme. */
async function saveDownscaledImage(image: Image): Promise<string> {
  const longestEdge = Math.max(image.width, image.height);
  const scale = Math.min(1, MAXIMUM_PHOTO_EDGE_PIXELS / longestEdge);
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale)
  );
  return resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100);
}

async function capturePhoto(output: CameraPhotoOutput): Promise<Photo> {
  const capture = await output.capturePhoto({ flashMode: 'off' }, {});
  try {
    const path = await saveDownscaledImage(await capture.toImageAsync());
    return { uri: `file://${path}`, mimeType: 'image/jpeg' };
  } finally {
    // An undisposed capture holds one of the camera's few buffers.
    capture.dispose();
  }
}

export function PhotoCamera({
  ref,
  position,
  isActive,
  style,
  onError,
}: PhotoCameraProps) {
  const isForeground = useIsForeground();
  const output = usePhotoOutput({
    // The default on iOS is HEIC.
    containerFormat: 'jpeg',
    // Only a preference: the camera picks its nearest supported resolution.
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({ capturePhoto: () => capturePhoto(output) }),
    [output]
  );

  return (
    <Camera
      device={position}
      isActive={isActive && isForeground}
      outputs={[output]}
      style={style}
      // Android's default SurfaceView ignores rounded corners and transitions.
      implementationMode="compatible"
      onError={onError}
    />
  );
}
