import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Shown in the first frame. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in a background render, after the screen's first frame. */
export function Deferred({ fallback = null, children }: DeferredProps) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : fallback;
}
