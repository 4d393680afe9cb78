import { useState } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../types';
import { useIsForeground } from './useIsForeground';

// A new array on each render would reconfigure the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** The library's `CodeScanner` has no torch, and throws until the devices load. */
export function QrScanner({
  isActive,
  isTorchOn,
  style,
  onScan,
  onError,
}: QrScannerProps) {
  const isForeground = useIsForeground();
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const payload = barcodes.find(({ rawValue }) => rawValue)?.rawValue;
      if (payload && isActive) {
        onScan(payload);
      }
    },
    onError,
  });

  // On Android, even 'off' fails without a torch or a running session.
  const canSetTorch = isRunning && device?.hasTorch === true;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device="back"
      isActive={isActive && isForeground}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      style={style}
      // Android's default SurfaceView ignores rounded corners and transitions.
      implementationMode="compatible"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
