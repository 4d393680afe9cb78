import type { Photo, PhotoService } from '../types';

type MultipartFields = Record<string, Photo | string | undefined>;

/**
 * Builds the body options of a multipart call, omitting undefined fields:
 * `api.POST('/photos', await encodeMultipart(photos, { file: photo }))`.
 */
export async function encodeMultipart(
  photos: PhotoService,
  fields: MultipartFields
) {
  const form = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) {
    if (typeof value === 'string') {
      form.append(fieldName, value);
    } else if (value !== undefined) {
      await photos.appendToForm(form, fieldName, value);
    }
  }
  // The generated types describe a file as a string, so no form matches them.
  return { body: form as never };
}
