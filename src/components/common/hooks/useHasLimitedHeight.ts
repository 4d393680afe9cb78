import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../theme';

const MIN_FULL_HEIGHT = 700;

/** True in a short window or at large text, where a picture displaces the action. */
export function useHasLimitedHeight(): boolean {
  const { isLargeText } = useTheme();
  return useWindowDimensions().height < MIN_FULL_HEIGHT || isLargeText;
}
