import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { artworkColors } from '../../../theme';
import { useReducedMotion } from '../hooks/useReducedMotion';

const { sky, blue, amber, green, coral, violet } = artworkColors;
const COLORS = [sky, blue, amber, green, coral, violet];

const ConfettiContext = createContext<((isActive: boolean) => void) | null>(
  null
);

/** Draws the burst at the root, since the cannon aims by the window's size. */
export function ConfettiProvider({ children }: { children: ReactNode }) {
  const { width } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const [isActive, setIsActive] = useState(false);
  return (
    <ConfettiContext value={setIsActive}>
      {children}
      {isActive && !isReducedMotion && (
        <View
          aria-hidden
          testID="confetti"
          style={[StyleSheet.absoluteFill, styles.overlay]}
        >
          <ConfettiCannon
            count={60}
            colors={COLORS}
            origin={{ x: width / 2, y: -20 }}
            fallSpeed={2400}
            fadeOut
            onAnimationEnd={() => setIsActive(false)}
          />
        </View>
      )}
    </ConfettiContext>
  );
}

/** One burst over the whole window, on mount. Nothing under Reduce Motion. */
export function Confetti() {
  const setIsActive = useContext(ConfettiContext);
  if (setIsActive === null) {
    throw new Error('Confetti was rendered outside ConfettiProvider');
  }
  useEffect(() => {
    setIsActive(true);
    return () => setIsActive(false);
  }, [setIsActive]);
  return null;
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
