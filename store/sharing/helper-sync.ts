import {
  adoptPlan,
  createConfirmation,
  decodePlan,
  decodeProgressRecords,
  encodeProgress,
  getJoinedDinnerId,
  recordConfirmation,
  type HelperProgress,
} from '@/lib/sharing';
import type { PlanRecord } from '@/services/plan-share/plan-share';

import { reconcileAlarms } from '../alarms/reconciler';
import { findUnscheduledStepIds, listScheduledOrNone } from '../alarms/scheduled-alarms';
import { servicesAtom, type AppStore } from '../app-store';
import { getDinnerAtom } from '../dinners';
import { getPlanAtom } from '../plans';
import { flushWrites } from '../storage/persistence';
import { endJoinedShare, refreshJoinedShare, saveReplica } from './joined-share';
import { joinedSharesAtom, setEntry, SYNC_DEFERRED, SYNC_SUCCEEDED, type JoinedShare, type SyncResult } from './state';

/** `undefined` once the helper has left the share `inviteId`, which can happen during any request. */
function readLiveShare(store: AppStore, dinnerId: string, inviteId: string): JoinedShare | undefined {
  const share = refreshJoinedShare(store, dinnerId);
  return share?.inviteId === inviteId && store.get(getDinnerAtom(dinnerId)) ? share : undefined;
}

/** Adopts a later revision of the plan. An earlier or unreadable one leaves the local plan as it is. */
export function receivePlan(store: AppStore, dinnerId: string, inviteId: string, record: PlanRecord): SyncResult {
  const replica = readLiveShare(store, dinnerId, inviteId)?.replica;
  if (!replica || record.revision <= replica.revision) return SYNC_SUCCEEDED;

  const decoded = decodePlan(record.payload);
  if (decoded.status === 'failed') return decoded;
  const plan = decoded.message;
  if (plan.revision !== record.revision || getJoinedDinnerId(plan.dinner.id) !== dinnerId) {
    return { status: 'failed', reason: 'damaged' };
  }
  if (!plan.dinner.helpers.some(({ id }) => id === replica.progress.helperId)) {
    endJoinedShare(store, dinnerId, 'removed');
    return SYNC_SUCCEEDED;
  }
  const update = adoptPlan(replica.progress, plan, store.get(servicesAtom).clock.now());
  return saveReplica(store, update, inviteId).status === 'saved'
    ? SYNC_SUCCEEDED
    : { status: 'failed', reason: 'tooLarge' };
}

/** The host stops ringing the steps that this phone confirms, so it confirms only those that the system has scheduled. */
async function confirmAlarms(store: AppStore, dinnerId: string, inviteId: string): Promise<void> {
  await reconcileAlarms(store);
  const scheduled = await listScheduledOrNone(store);
  const share = readLiveShare(store, dinnerId, inviteId);
  const dinner = store.get(getDinnerAtom(dinnerId));
  const plan = store.get(getPlanAtom(dinnerId));
  if (!share || !dinner || !plan) return;

  const unscheduledIds = findUnscheduledStepIds(store, dinnerId, scheduled);
  const steps = plan.steps.filter(({ id }) => !unscheduledIds.has(id));
  const confirmation = createConfirmation(dinner, { ...plan, steps }, share.replica.revision);
  const replica = recordConfirmation(share.replica, confirmation);
  if (replica !== share.replica) setEntry(store, joinedSharesAtom, dinnerId, { ...share, replica });
}

export async function sendProgress(store: AppStore, inviteId: string, progress: HelperProgress): Promise<SyncResult> {
  const encoded = encodeProgress(progress);
  if (encoded.status === 'failed') return encoded;
  // The host ignores a sequence number that it has seen, so one must never be reused after a crash.
  if (!(await flushWrites(store))) return SYNC_DEFERRED;
  return store.get(servicesAtom).planShare.sendProgress(inviteId, progress.recordId, encoded.payload);
}

/** Adopts the host's plan, then sends the progress record unless the cloud already holds its latest state. */
export async function syncJoinedShare(store: AppStore, dinnerId: string, inviteId: string): Promise<SyncResult> {
  const fetched = await store.get(servicesAtom).planShare.fetchRecords(inviteId);
  if (fetched.status === 'failed') {
    const hasEnded = fetched.reason === 'ended' && readLiveShare(store, dinnerId, inviteId);
    if (hasEnded) endJoinedShare(store, dinnerId, 'stopped');
    return fetched;
  }

  const { plan, progressPayloads } = fetched.value;
  const received = plan ? receivePlan(store, dinnerId, inviteId, plan) : SYNC_SUCCEEDED;
  await confirmAlarms(store, dinnerId, inviteId);
  const progress = readLiveShare(store, dinnerId, inviteId)?.replica.progress;
  if (!progress) return received;

  const isInCloud = decodeProgressRecords(progressPayloads).some(
    ({ recordId, sequence }) => recordId === progress.recordId && sequence === progress.sequence
  );
  const sent = isInCloud ? SYNC_SUCCEEDED : await sendProgress(store, inviteId, progress);
  return received.status === 'failed' ? received : sent;
}
