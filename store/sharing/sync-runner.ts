import { atom } from 'jotai';

import { servicesAtom, type AppStore } from '../app-store';
import { closeQueuedShares } from './closing';
import { syncJoinedShare } from './helper-sync';
import { syncHostedShare } from './host-sync';
import { closingSharesAtom, hostedSharesAtom, joinedSharesAtom, recordSyncResult, type SyncResult } from './state';

const CLOSING_TASK_KEY = 'closing';

/** By task key, the end of the last run, and whether that run is still waiting to start. */
const taskQueuesAtom = atom(() => new Map<string, { lastRun: Promise<void>; isWaiting: boolean }>());

/** The period in which the cloud asked for no request. It has a start, because the device's clock can be set back. */
const pauseAtom = atom({ start: 0, end: 0 });

/** The invite id of each live share, by dinner id. */
export const liveInviteIdsAtom = atom((get) => {
  const hosted = Object.entries(get(hostedSharesAtom)).map(([dinnerId, { live }]) => [dinnerId, live?.inviteId]);
  const joined = Object.entries(get(joinedSharesAtom)).map(([dinnerId, { inviteId }]) => [dinnerId, inviteId]);
  return new Map([...hosted, ...joined].filter((entry): entry is [string, string] => Boolean(entry[1])));
});

/** Runs one task per key at a time. Calls during a run share a single further run, which reads the latest state. */
function enqueueTask(store: AppStore, key: string, task: () => Promise<void>): Promise<void> {
  const queues = store.get(taskQueuesAtom);
  const queue = queues.get(key) ?? { lastRun: Promise.resolve(), isWaiting: false };
  queues.set(key, queue);
  if (queue.isWaiting) return queue.lastRun;

  function runTask(): Promise<void> {
    queue.isWaiting = false;
    return task();
  }
  queue.isWaiting = true;
  queue.lastRun = queue.lastRun.then(runTask, runTask);
  return queue.lastRun;
}

/** Resolves to `null` without sending while the cloud has asked for a pause. */
async function sendRequests(store: AppStore, send: () => Promise<SyncResult>): Promise<SyncResult | null> {
  const { clock, network } = store.get(servicesAtom);
  if (!(await network.isOnline())) return { status: 'failed', reason: 'offline' };
  const pause = store.get(pauseAtom);
  if (clock.now() >= pause.start && clock.now() < pause.end) return null;
  const result = await send();
  if (result.status === 'failed' && result.retryAfterMs) {
    store.set(pauseAtom, { start: clock.now(), end: clock.now() + result.retryAfterMs });
  }
  return result;
}

/** Brings the dinner and its live share into agreement. It does nothing for a dinner without one. */
export function syncDinner(store: AppStore, dinnerId: string): Promise<void> {
  return enqueueTask(store, dinnerId, async () => {
    const inviteId = store.get(liveInviteIdsAtom).get(dinnerId);
    if (!inviteId) return;
    const isHost = dinnerId in store.get(hostedSharesAtom);
    const syncShare = isHost ? syncHostedShare : syncJoinedShare;
    const result = await sendRequests(store, () => syncShare(store, dinnerId, inviteId));
    const isStillLive = store.get(liveInviteIdsAtom).get(dinnerId) === inviteId;
    // The host is told when the share was deleted from outside the app.
    const hasEndedForHost = isHost && result?.status === 'failed' && result.reason === 'ended';
    if (result && (isStillLive || hasEndedForHost)) recordSyncResult(store, dinnerId, result);
  });
}

export function syncClosingShares(store: AppStore): Promise<void> {
  return enqueueTask(store, CLOSING_TASK_KEY, async () => {
    if (store.get(closingSharesAtom).length > 0) await sendRequests(store, () => closeQueuedShares(store));
  });
}
