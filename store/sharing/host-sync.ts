import type { Dinner, Plan } from '@/lib/model';
import {
  applyStepChanges,
  decodeProgressRecords,
  getHelperScheduleChecksum,
  markStepChanges,
  receiveProgress,
  type HelperProgress,
  type StepChange,
} from '@/lib/sharing';

import { servicesAtom, type AppStore } from '../app-store';
import { saveSyncedDinner } from '../dinner-actions';
import { getDinnerAtom, saveDinner } from '../dinners';
import { getPlanAtom } from '../plans';
import { appliancesAtom } from '../settings';
import { flushWrites, type SaveResult } from '../storage/persistence';
import { applyLiveShare, stopSharing } from './hosting';
import { getHostedShare, prepareOutgoingPlan, skipPastRevision, updateHostedShare } from './outgoing-plan';
import { SYNC_DEFERRED, SYNC_SUCCEEDED, type LiveShare, type SyncResult } from './state';

type HostState = { dinner: Dinner; plan: Plan; live: LiveShare };

/** `null` once the dinner is deleted or no longer shared as `inviteId`, which can happen during any request. */
function readHostState(store: AppStore, dinnerId: string, inviteId: string): HostState | null {
  const dinner = store.get(getDinnerAtom(dinnerId));
  const plan = store.get(getPlanAtom(dinnerId));
  const { live } = getHostedShare(store, dinnerId);
  return dinner && plan && live?.inviteId === inviteId ? { dinner, plan, live } : null;
}

/** A Done that replans the dinner ends the host's Undo, whose earlier states no longer fit the times. */
function saveStepChanges(store: AppStore, dinner: Dinner, changes: StepChange[]): SaveResult {
  const changed = applyStepChanges(dinner, store.get(appliancesAtom), changes, store.get(servicesAtom).clock.now());
  if (changed.progress.pinnedAt !== dinner.progress.pinnedAt) return saveDinner(store, changed);
  return saveSyncedDinner(store, changed, (earlier) => markStepChanges(earlier, changes));
}

/** The dinner is saved before the acknowledgement, so that a crash between the two cannot lose a Done. */
function mergeProgress(store: AppStore, { dinner, plan, live }: HostState, progress: HelperProgress): void {
  const { participants, changes } = receiveProgress(live.participants, plan, progress);
  if (participants === live.participants || saveStepChanges(store, dinner, changes).status === 'refused') return;
  updateHostedShare(store, dinner.id, { live: { ...live, participants } });
}

async function publishPlan(store: AppStore, state: HostState, cloudRevision: number): Promise<SyncResult> {
  const { dinner, plan, live } = state;
  skipPastRevision(store, dinner.id, cloudRevision);
  const outgoingPlan = prepareOutgoingPlan(store, dinner.id);
  if (!outgoingPlan || outgoingPlan.revision === cloudRevision) return SYNC_SUCCEEDED;
  const encoded = outgoingPlan.encodePayload();
  if (encoded.status === 'failed') return encoded;

  const scheduleChecksum = getHelperScheduleChecksum(plan);
  const hasHelperPhone = live.participants.some(({ hasLeft }) => !hasLeft);
  // A helper discards the changes that this plan acknowledges, so they must be on disk first.
  if (!(await flushWrites(store))) return SYNC_DEFERRED;
  const result = await store.get(servicesAtom).planShare.publish({
    inviteId: live.inviteId,
    revision: outgoingPlan.revision,
    payload: encoded.payload,
    notifiesHelpers: hasHelperPhone && scheduleChecksum !== live.publishedScheduleChecksum,
  });
  const latestLive = readHostState(store, dinner.id, live.inviteId)?.live;
  if (result.status === 'succeeded' && latestLive) {
    updateHostedShare(store, dinner.id, { live: { ...latestLive, publishedScheduleChecksum: scheduleChecksum } });
  }
  return result;
}

/** Merges the helpers' progress, then publishes the plan unless the cloud already holds this revision. */
export async function syncHostedShare(store: AppStore, dinnerId: string, inviteId: string): Promise<SyncResult> {
  const fetched = await store.get(servicesAtom).planShare.fetchRecords(inviteId);
  if (fetched.status === 'failed') {
    if (fetched.reason === 'ended' && readHostState(store, dinnerId, inviteId)) stopSharing(store, dinnerId);
    return fetched;
  }

  for (const progress of decodeProgressRecords(fetched.value.progressPayloads)) {
    const state = readHostState(store, dinnerId, inviteId);
    if (state) mergeProgress(store, state, progress);
  }
  const merged = readHostState(store, dinnerId, inviteId);
  if (merged) applyLiveShare(store, merged.dinner);

  const state = readHostState(store, dinnerId, inviteId);
  return state ? publishPlan(store, state, fetched.value.plan?.revision ?? 0) : SYNC_SUCCEEDED;
}
