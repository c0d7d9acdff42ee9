import { dinnerSchema, type Dinner } from '@/lib/model';
import { createFinalProgress, recordLocalChanges, silenceDinner, type ReplicaUpdate } from '@/lib/sharing';

import type { AppStore } from '../app-store';
import { getDinnerAtom, saveDinner } from '../dinners';
import { getPlanAtom } from '../plans';
import type { SaveResult } from '../storage/persistence';
import { joinedSharesAtom, queueClosing, setEntry, syncStatusesAtom, type JoinedShare } from './state';

/** The share of `dinnerId`, after adding to its progress record whatever the helper has done since the last call. */
export function refreshJoinedShare(store: AppStore, dinnerId: string): JoinedShare | undefined {
  const share = store.get(joinedSharesAtom)[dinnerId];
  const dinner = store.get(getDinnerAtom(dinnerId));
  const plan = store.get(getPlanAtom(dinnerId));
  if (!share || share.endReason || !dinner || !plan) return share;

  const replica = recordLocalChanges(share.replica, dinner, plan);
  const refreshed = replica === share.replica ? share : { ...share, replica };
  setEntry(store, joinedSharesAtom, dinnerId, refreshed);
  return refreshed;
}

/** Parsing puts the keys in one order. */
function isSameDinner(first: Dinner, second: Dinner): boolean {
  return JSON.stringify(dinnerSchema.parse(first)) === JSON.stringify(dinnerSchema.parse(second));
}

/** An equal dinner is not replaced, because that would end the helper's Undo as soon as the host confirms a Done. */
export function saveReplica(store: AppStore, { dinner, replica }: ReplicaUpdate, inviteId: string | null): SaveResult {
  const stored = store.get(getDinnerAtom(dinner.id));
  const result = saveDinner(store, stored && isSameDinner(stored, dinner) ? stored : dinner);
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
