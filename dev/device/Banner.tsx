import { useSyncExternalStore } from 'react';
import { useDeviceState } from './deviceStore';

const VISIBLE_MS = 7_000;

interface BannerContent {
  title: string;
  body: string;
  onPress?(): void;
}

const listeners = new Set<() => void>();
let content: BannerContent | null = null;
let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows `next` as the system would show a notification; null hides it. */
export function showBanner(next: BannerContent | null): void {
  clearTimeout(hideTimer);
  if (next !== null) {
    hideTimer = setTimeout(() => showBanner(null), VISIBLE_MS);
  }
  content = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function Banner() {
  const banner = useSyncExternalStore(subscribe, () => content);
  const { hasOverlays } = useDeviceState();
  if (banner === null || !hasOverlays) {
    return null;
  }
  const handleClick = () => {
    showBanner(null);
    banner.onPress?.();
  };
  return (
    <button className="banner" onClick={handleClick}>
      <strong>{banner.title}</strong>
      {banner.body}
    </button>
  );
}
