import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibrary } from 'react-native-image-picker';
import type { Photo, PhotoService } from '../types';
import { JPEG_QUALITY, MAXIMUM_PHOTO_EDGE_PIXELS } from './photoLimits';

const PERSISTED_DIRECTORY_NAME = 'persisted-photos';

/** The picker re-encodes all of these as JPEG, except PNG. It passes GIF through. */
const PICKABLE_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
  'image/webp',
];

/** iOS moves the app's container on update, so a stored absolute URI goes stale. */
function locateFile({ uri }: Photo): File {
  const [, persistedName] = uri.split(`/${PERSISTED_DIRECTORY_NAME}/`);
  return persistedName
    ? new File(Paths.document, PERSISTED_DIRECTORY_NAME, persistedName)
    : new File(uri);
}

export const photos: PhotoService = {
  async pickPhoto() {
    // The system picker needs no permission unless `includeExtra` is set.
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: MAXIMUM_PHOTO_EDGE_PIXELS,
      maxHeight: MAXIMUM_PHOTO_EDGE_PIXELS,
      quality: JPEG_QUALITY,
      assetRepresentationMode: 'compatible',
      restrictMimeTypes: PICKABLE_MIME_TYPES,
    });
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new Error(
        `The photo picker returned no file: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`
      );
    }
    if (asset.type === 'image/gif') {
      throw new Error('The photo type image/gif is not supported.');
    }
    const mimeType = asset.type === 'image/png' ? 'image/png' : 'image/jpeg';
    return { uri: asset.uri, mimeType };
  },

  async persistPhoto(photo) {
    const directory = new Directory(Paths.document, PERSISTED_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const source = locateFile(photo);
    const destination = new File(directory, source.name);
    if (!destination.exists) {
      await source.copy(destination);
    }
    return { ...photo, uri: destination.uri };
  },

  deletePhoto: (photo) =>
    new Promise((resolve) => {
      const file = locateFile(photo);
      if (file.exists) {
        file.delete();
      }
      resolve();
    }),

  appendToForm(form, fieldName, photo) {
    const { uri, name } = locateFile(photo);
    // React Native's FormData streams such a part from disk. The DOM type,
    // which the browser build needs, declares only Blob.
    const part = { uri, name, type: photo.mimeType } as unknown as Blob;
    form.append(fieldName, part);
    return Promise.resolve();
  },

  resolveImageSource: (url, headers) => Promise.resolve({ uri: url, headers }),
};
