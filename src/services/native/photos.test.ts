import { File, Paths } from 'expo-file-system';
import { launchImageLibrary } from 'react-native-image-picker';
import type { Photo } from '../types';
import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const launchPicker = jest.mocked(launchImageLibrary);

async function createCachedPhoto(name: string): Promise<Photo> {
  const file = new File(Paths.cache, name);
  await file.write('pixels');
  return { uri: file.uri, mimeType: 'image/jpeg' };
}

describe('pickPhoto', () => {
  test('has the picker downscale the photo', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });

    await photos.pickPhoto();

    expect(launchPicker).toHaveBeenLastCalledWith(
      expect.objectContaining({ maxWidth: 1600, maxHeight: 1600, quality: 0.8 })
    );
  });

  test.each([
    ['image/jpg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('reports %s as %s', async (type, mimeType) => {
    launchPicker.mockResolvedValue({ assets: [{ uri: 'file:///a', type }] });

    expect(await photos.pickPhoto()).toEqual({ uri: 'file:///a', mimeType });
  });

  test('returns null when cancelled', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });

    expect(await photos.pickPhoto()).toBeNull();
  });

  test.each(['permission', 'others'] as const)(
    'rejects with the error code %s',
    async (errorCode) => {
      launchPicker.mockResolvedValue({ errorCode });

      await expect(photos.pickPhoto()).rejects.toThrow(errorCode);
    }
  );

  test('rejects a GIF', async () => {
    launchPicker.mockResolvedValue({
      assets: [{ uri: 'file:///a.gif', type: 'image/gif' }],
    });

    await expect(photos.pickPhoto()).rejects.toThrow('image/gif');
  });
});

test('a persisted photo outlives its cached source', async () => {
  const cachedPhoto = await createCachedPhoto('outlives.jpg');

  const persistedPhoto = await photos.persistPhoto(cachedPhoto);
  await photos.deletePhoto(cachedPhoto);

  expect(await new File(persistedPhoto.uri).text()).toBe('pixels');
});

test('deleting a photo twice succeeds', async () => {
  const photo = await createCachedPhoto('twice.jpg');

  await photos.deletePhoto(photo);
  await photos.deletePhoto(photo);

  expect(new File(photo.uri).exists).toBe(false);
});

test('uploads a persisted photo after the app container moved', async () => {
  const photo = await photos.persistPhoto(await createCachedPhoto('a.jpg'));
  const staleUri = 'file:///old-container/persisted-photos/a.jpg';
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockReturnValue();

  await photos.appendToForm(form, 'selfie', { ...photo, uri: staleUri });

  expect(append).toHaveBeenCalledWith('selfie', {
    uri: photo.uri,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
