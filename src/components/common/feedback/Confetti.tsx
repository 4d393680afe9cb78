import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { artworkColors } from '../../../theme';
import { useReducedMotion } from '../hooks/useReducedMotion';

const { sky, blue, amber, green, coral, violet } = artworkColors;
const COLORS = [sky, blue, amber, green, coral, violet];

/** One burst over its parent, on mount. Nothing under Reduce Motion. */
export function Confetti() {
  const { width } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);
  if (isReducedMotion || isFinished) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon
        count={60}
        colors={COLORS}
        origin={{ x: width / 2, y: -20 }}
        fallSpeed={2400}
        fadeOut
        onAnimationEnd={() => setIsFinished(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
