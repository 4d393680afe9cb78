import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Browsers have no native animation driver, and warn when asked for one. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) {
        setIsReduced(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced
    );
    return () => subscription.remove();
  }, []);

  return isReduced;
}
