import { Platform } from 'react-native';

/** In a browser, the keyboard scrolls only a region that can take focus. */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
