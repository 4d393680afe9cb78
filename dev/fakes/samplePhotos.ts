import type { Photo } from '../../src/services';
import type { SamplePhoto } from '../device/deviceState';

/** The preview serves these from server/dev/assets. */
export function getSamplePhoto(name: SamplePhoto): Photo {
  return {
    uri: `${location.origin}/photos/${name}.jpg`,
    mimeType: 'image/jpeg',
  };
}
