import { Platform } from 'react-native';

/** In a browser, the keyboard scrolls only a region that can take focus. */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

/** The points that a FlashList renders beyond each edge: its default on phones. */
export const LIST_DRAW_DISTANCE = 250;
