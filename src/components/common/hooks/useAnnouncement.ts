import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on phones, where `role="alert"` alone announces nothing. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
