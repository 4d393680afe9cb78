import type { SharingService } from '../types';

/** Sharing from a desktop browser is a download. */
export const sharing: SharingService = {
  shareFile({ fileName, mimeType, content, encoding }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href =
      encoding === 'base64'
        ? `data:${mimeType};base64,${content}`
        : `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.click();
    return Promise.resolve();
  },
};
