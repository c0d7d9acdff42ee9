import { useAtomValue } from 'jotai';

import type { Dinner, Helper } from '@/lib/model';
import { findOutdatedHelpers, getCopyChecksum } from '@/lib/sharing';
import { hostedSharesAtom, syncStatusesAtom, type LiveShare, type SyncStatus } from '@/store/sharing/state';

import { usePlan } from './use-plan';

export type HostedShareView = {
  live: LiveShare | null;
  syncStatus: SyncStatus | undefined;
  outdatedHelpers: Helper[];
  copyStatus: 'notSent' | 'current' | 'outdated';
};

export function useHostedShare(dinner: Dinner): HostedShareView {
  const plan = usePlan(dinner.id);
  const { live = null, copyChecksum = null, stepRevisions = {} } = useAtomValue(hostedSharesAtom)[dinner.id] ?? {};
  const syncStatus = useAtomValue(syncStatusesAtom)[dinner.id];
  // No alarm is left to update once the dinner has been served.
  const activePlan = dinner.status === 'done' ? undefined : plan;

  const outdatedHelpers =
    live && activePlan
      ? findOutdatedHelpers(dinner, activePlan, { participants: live.participants, stepRevisions })
      : [];
  if (copyChecksum === null) return { live, syncStatus, outdatedHelpers, copyStatus: 'notSent' };
  const isCopyOutdated = activePlan && getCopyChecksum(dinner, activePlan) !== copyChecksum;
  return { live, syncStatus, outdatedHelpers, copyStatus: isCopyOutdated ? 'outdated' : 'current' };
}
