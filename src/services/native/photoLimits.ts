/** Keeps an ID's small print legible in an upload of a few hundred kilobytes. */
export const MAXIMUM_PHOTO_EDGE_PIXELS = 1600;
export const JPEG_QUALITY = 0.8;
