import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { PhotoCameraProps, QrScannerProps } from '../../src/services';
import { updateDeviceState, useDeviceState } from '../device/deviceStore';
import { getSamplePhoto } from './samplePhotos';

export function FakePhotoCamera({
  ref,
  position,
  isActive,
  style,
}: PhotoCameraProps) {
  const photo = getSamplePhoto(useDeviceState()[`${position}CameraPhoto`]);
  useImperativeHandle(ref, () => ({
    capturePhoto: () => Promise.resolve(photo),
  }));
  return (
    <View style={style}>
      {isActive && (
        <img
          className="viewfinder"
          src={photo.uri}
          alt=""
          style={{ objectFit: position === 'front' ? 'cover' : 'contain' }}
        />
      )}
    </View>
  );
}

export function FakeQrScanner({
  isActive,
  isTorchOn,
  style,
  onScan,
}: QrScannerProps) {
  const { qrPayload } = useDeviceState();
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (isActive && qrPayload !== null) {
      updateDeviceState({ qrPayload: null });
      // A real scanner reports the same code on consecutive frames.
      reportScan(qrPayload);
      reportScan(qrPayload);
    }
  }, [isActive, qrPayload]);

  return (
    <View
      style={[style, { backgroundColor: isTorchOn ? '#3c3a32' : '#111' }]}
    />
  );
}
