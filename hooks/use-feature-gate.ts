import { useRouter } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';

import type { PaidFeature } from '@/lib/entitlement';
import { blockedActionAtom, isUnlockedAtom } from '@/store/entitlement';

/** A `feature` of `null` means free, which is what the functions of `lib/entitlement` return for a free change. */
type FeatureGate = {
  isUnlocked: boolean;
  isLocked(feature: PaidFeature | null): boolean;
  /** Runs `action` now if `feature` is available, otherwise when Unlock closes after a purchase. */
  runIfUnlocked(feature: PaidFeature | null, action: () => void): void;
};

export function useFeatureGate(): FeatureGate {
  const router = useRouter();
  const store = useStore();
  const isUnlocked = useAtomValue(isUnlockedAtom);

  return {
    isUnlocked,
    isLocked: (feature) => feature !== null && !isUnlocked,
    runIfUnlocked(feature, action) {
      // Reads the store, because a continued action can call this from a render that preceded the purchase.
      if (feature === null || store.get(isUnlockedAtom)) return action();
      store.set(blockedActionAtom, { run: action });
      router.navigate({ pathname: '/unlock', params: { feature } });
    },
  };
}
