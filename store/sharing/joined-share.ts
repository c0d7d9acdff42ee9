import {
  createFinalProgress,
  recordLocalChanges,
  reopenStepsDoneBetween,
  silenceDinner,
  type ReplicaUpdate,
} from '@/lib/sharing';

import type { AppStore } from '../app-store';
import { saveSyncedDinner } from '../dinner-actions';
import { getDinnerAtom, saveDinner } from '../dinners';
import type { SaveResult } from '../storage/persistence';
import { joinedSharesAtom, queueClosing, setEntry, syncStatusesAtom, type JoinedShare } from './state';

/** The share of `dinnerId`, after adding to its progress record whatever the helper has done since the last call. */
export function refreshJoinedShare(store: AppStore, dinnerId: string): JoinedShare | undefined {
  const share = store.get(joinedSharesAtom)[dinnerId];
  const dinner = store.get(getDinnerAtom(dinnerId));
  if (!share || share.endReason || !dinner) return share;

  const replica = recordLocalChanges(share.replica, dinner);
  const refreshed = replica === share.replica ? share : { ...share, replica };
  setEntry(store, joinedSharesAtom, dinnerId, refreshed);
  return refreshed;
}

/** The helper's Undo outlasts the new plan: it then removes that helper's Done marks from it. */
export function saveReplica(store: AppStore, { dinner, replica }: ReplicaUpdate, inviteId: string | null): SaveResult {
  const stored = store.get(getDinnerAtom(dinner.id)) ?? dinner;
  const result = saveSyncedDinner(store, dinner, (earlier) => reopenStepsDoneBetween(dinner, earlier, stored));
  if (result.status === 'saved') setEntry(store, joinedSharesAtom, dinner.id, { replica, inviteId, endReason: null });
  return result;
}

function leaveLiveShare(store: AppStore, dinnerId: string): void {
  const share = store.get(joinedSharesAtom)[dinnerId];
  if (!share?.inviteId) return;
  queueClosing(store, { inviteId: share.inviteId, finalProgress: createFinalProgress(share.replica.progress) });
  setEntry(store, syncStatusesAtom, dinnerId, undefined);
}

/** Cancels the helper's alarms, and keeps the dinner so that its screens can say why. */
export function endJoinedShare(store: AppStore, dinnerId: string, endReason: 'stopped' | 'removed'): void {
  const share = refreshJoinedShare(store, dinnerId);
  const dinner = store.get(getDinnerAtom(dinnerId));
  if (!share || !dinner) return;
  saveDinner(store, silenceDinner(dinner));
  leaveLiveShare(store, dinnerId);
  setEntry(store, joinedSharesAtom, dinnerId, { ...share, inviteId: null, endReason });
}

/** Leaves the share of a dinner that has been deleted. */
export function forgetJoinedShare(store: AppStore, dinnerId: string): void {
  leaveLiveShare(store, dinnerId);
  setEntry(store, joinedSharesAtom, dinnerId, undefined);
}
