import { useEffect, useRef, useState } from 'react';
import {
  useServices,
  type Photo,
  type PhotoCameraHandle,
} from '../../../services';

/** Holds the latest capture, and deletes its file once it is replaced or the step closes. */
export function usePhotoCapture() {
  const { photos } = useServices();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (photo === null) {
      return undefined;
    }
    // The system clears a cache file that could not be deleted.
    return () => void photos.deletePhoto(photo).catch(() => undefined);
  }, [photo, photos]);

  async function capturePhoto() {
    setIsCapturing(true);
    try {
      setPhoto((await cameraRef.current?.capturePhoto()) ?? null);
    } catch {
      setHasFailed(true);
    } finally {
      setIsCapturing(false);
    }
  }

  function resetCapture() {
    setPhoto(null);
    setHasFailed(false);
  }

  return {
    cameraRef,
    photo,
    isCapturing,
    hasFailed,
    capturePhoto,
    resetCapture,
    reportFailure: () => setHasFailed(true),
  };
}
