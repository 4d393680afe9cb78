import Decimal from 'decimal.js';
import { useEffect, useState } from 'react';
import type { DecimalValue } from '../../../utils';
import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 700;

/** Rises from zero to `amount` once, on mount. Later changes show at once. */
export function useCountUp(amount: DecimalValue, isEnabled: boolean) {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isAnimated) {
      return;
    }
    const startMs = performance.now();
    let frameId = requestAnimationFrame(function advanceFrame() {
      const elapsed = Math.min(1, (performance.now() - startMs) / DURATION_MS);
      setProgress(1 - (1 - elapsed) ** 3);
      if (elapsed < 1) {
        frameId = requestAnimationFrame(advanceFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAnimated]);

  return isAnimated && progress < 1
    ? new Decimal(amount).times(progress).trunc()
    : amount;
}
