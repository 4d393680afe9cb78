import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../types';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient({ colors, style, children }: GradientProps) {
  return (
    <LinearGradient
      colors={[...colors]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
