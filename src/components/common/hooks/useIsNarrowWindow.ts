import { useWindowDimensions } from 'react-native';

const MIN_FULL_WIDTH = 360;

/** True on the smallest phones, where a row has no room for decoration. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_FULL_WIDTH;
}
