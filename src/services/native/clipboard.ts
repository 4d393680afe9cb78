import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../types';

export const clipboard: ClipboardService = {
  copyText: (text) => Clipboard.setString(text),
};
