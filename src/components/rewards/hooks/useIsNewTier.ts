import { useEffect, useState } from 'react';
import { useAccountStorage } from '../../../hooks';

const SEEN_TIER_KEY = 'rewards.seenTier';
const OPENING_TIER = 1;

/** True for the one visit on which this device first shows `tier`. */
export function useIsNewTier(tier: number): boolean {
  const { storage } = useAccountStorage();
  const [newTier, setNewTier] = useState<number | null>(null);

  useEffect(() => {
    async function recordTier() {
      const seenTier = Number(
        (await storage.getItem(SEEN_TIER_KEY)) ?? OPENING_TIER
      );
      if (tier > seenTier) {
        setNewTier(tier);
      }
      await storage.setItem(SEEN_TIER_KEY, String(tier));
    }
    void recordTier();
  }, [storage, tier]);

  return newTier === tier;
}
