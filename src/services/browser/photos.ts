import type { Photo, PhotoService } from '../types';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

function selectFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png';
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function downscaleImage(file: File): Promise<Photo> {
  const image = await createImageBitmap(file);
  const longestEdge = Math.max(image.width, image.height);
  const scale = Math.min(1, MAX_EDGE_PIXELS / longestEdge);
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return {
    uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY),
    mimeType: 'image/jpeg',
  };
}

function readDataUrl(blob: Blob): Promise<string> {
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The image could not be read'));
    reader.readAsDataURL(blob);
  });
}

/** Photos are data URLs, so they need no file to be kept or deleted. */
export const photos: PhotoService = {
  async pickPhoto() {
    const file = await selectFile();
    return file && downscaleImage(file);
  },
  persistPhoto: (photo) => Promise.resolve(photo),
  deletePhoto: () => Promise.resolve(),
  async appendToForm(form, fieldName, photo) {
    const response = await fetch(photo.uri);
    form.append(fieldName, await response.blob(), fieldName);
  },
  // An <img> element cannot send headers, so the image is fetched first.
  async resolveImageSource(url, headers) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    return { uri: await readDataUrl(await response.blob()) };
  },
};
