import { Linking } from 'react-native';
import type { LinkService } from '../types';

export const links: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
