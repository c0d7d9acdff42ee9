import { useRouter } from 'expo-router';

import { duplicateDinner } from '@/lib/editing';
import { findDinnerChangeFeature, type PaidFeature } from '@/lib/entitlement';
import type { Dinner } from '@/lib/model';
import { formatDate } from '@/lib/time';

import { useDinnerActions } from './use-dinner-actions';
import { useFeatureGate } from './use-feature-gate';
import { useServices } from './use-services';
import { useSettings } from './use-settings';
import { useToast } from './use-toast';

/** The paid feature that a copy of `dinner` needs. A copy is the cook's own and is not shared. */
export function getDuplicateFeature(dinner: Dinner): PaidFeature | null {
  return findDinnerChangeFeature(null, { ...dinner, membership: undefined, sharedZoneId: undefined });
}

/** Returns a function that copies a dinner to a future date and opens the copy, after Unlock if it needs that. */
export function useDuplicateDinner(): (dinner: Dinner) => void {
  const router = useRouter();
  const { clock, createId } = useServices();
  const { appliances } = useSettings();
  const { addDinner } = useDinnerActions();
  const { runIfUnlocked } = useFeatureGate();
  const { showToast } = useToast();

  function openCopy(dinner: Dinner): void {
    const copy = duplicateDinner(dinner, { now: clock.now(), appliances, createId });
    if (addDinner(copy).status === 'refused') return;
    router.push(`/dinner/${copy.id}`);
    showToast({ message: `Copied to ${formatDate(copy.serveAt)}` });
  }

  return (dinner) => runIfUnlocked(getDuplicateFeature(dinner), () => openCopy(dinner));
}
