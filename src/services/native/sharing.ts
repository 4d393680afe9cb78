import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharingService } from '../types';

export const sharing: SharingService = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    // The receiving app can read the file after `shareAsync` resolves, so it is
    // deleted only by the next share.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) {
      directory.delete();
    }
    directory.create();

    const file = new File(directory, fileName);
    await file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
};
