import { isDinnerExpired } from '@/lib/alarms';
import type { Dinner } from '@/lib/model';
import { SECOND_MS } from '@/lib/time';
import type { Unsubscribe } from '@/services/listeners';

import { servicesAtom, type AppStore } from '../app-store';
import { dinnersAtom, getDinnerAtom, isDinnerDeleted } from '../dinners';
import { appliancesAtom } from '../settings';
import { receivePlan } from './helper-sync';
import { applyLiveShare, forgetHostedShare } from './hosting';
import { forgetJoinedShare, refreshJoinedShare } from './joined-share';
import { closingSharesAtom, hostedSharesAtom, joinedSharesAtom } from './state';
import { liveInviteIdsAtom, syncClosingShares, syncDinner } from './sync-runner';

export const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** The part of syncing that needs no network. */
function reconcileLocalState(store: AppStore): void {
  for (const dinnerId of Object.keys(store.get(hostedSharesAtom))) {
    if (isDinnerDeleted(store, dinnerId)) forgetHostedShare(store, dinnerId);
  }
  for (const dinnerId of Object.keys(store.get(joinedSharesAtom))) {
    if (isDinnerDeleted(store, dinnerId)) forgetJoinedShare(store, dinnerId);
  }
  // A dinner that is restored after its share was closed must ring all its steps again.
  for (const dinner of store.get(dinnersAtom)) {
    if (dinner.sharedZoneId !== undefined && !dinner.membership) applyLiveShare(store, dinner);
  }
}

/** Keeps one push subscription for each live share that this phone has joined. */
function startPlanSubscriptions(store: AppStore): Unsubscribe {
  const { planShare } = store.get(servicesAtom);
  const subscriptions = new Map<string, Unsubscribe>();

  function updateSubscriptions(): void {
    const shares = Object.entries(store.get(joinedSharesAtom));
    for (const [inviteId, unsubscribe] of subscriptions) {
      if (shares.some(([, share]) => share.inviteId === inviteId)) continue;
      unsubscribe();
      subscriptions.delete(inviteId);
    }
    for (const [dinnerId, { inviteId }] of shares) {
      if (!inviteId || subscriptions.has(inviteId)) continue;
      subscriptions.set(
        inviteId,
        planShare.subscribe(inviteId, (plan) => receivePlan(store, dinnerId, inviteId, plan))
      );
      void syncDinner(store, dinnerId);
    }
  }

  const stopUpdates = store.sub(joinedSharesAtom, updateSubscriptions);
  updateSubscriptions();
  return () => [stopUpdates, ...subscriptions.values()].forEach((unsubscribe) => unsubscribe());
}

/** Syncs each live share after a change, at launch, on resume, on reconnect and periodically in the foreground. */
export function startSharing(store: AppStore): () => void {
  const { clock, lifecycle, network } = store.get(servicesAtom);
  let previousDinners = new Set(store.get(dinnersAtom));
  let polledAt = clock.now();

  /** Only the host can move a past dinner to a later date, so only a helper has to check it. */
  function canChange(dinner: Dinner): boolean {
    return dinner.membership !== undefined || !isDinnerExpired(dinner, clock.now());
  }

  function syncShares(shouldSync: (dinner: Dinner) => boolean = canChange): void {
    polledAt = clock.now();
    void syncClosingShares(store);
    for (const dinnerId of store.get(liveInviteIdsAtom).keys()) {
      const dinner = store.get(getDinnerAtom(dinnerId));
      if (dinner && shouldSync(dinner)) void syncDinner(store, dinnerId);
    }
  }

  function syncChangedDinners(): void {
    reconcileLocalState(store);
    const changedDinners = store.get(dinnersAtom).filter((dinner) => !previousDinners.has(dinner));
    previousDinners = new Set(store.get(dinnersAtom));
    for (const { id, membership, sharedZoneId } of changedDinners) {
      if (membership) refreshJoinedShare(store, id);
      if (membership || sharedZoneId !== undefined) void syncDinner(store, id);
    }
  }

  function pollShares(): void {
    const now = clock.now();
    // The absolute value keeps polling going after the device's clock is set back.
    const isDue = Math.abs(now - polledAt) >= POLL_INTERVAL_MS;
    if (isDue && lifecycle.isActive()) syncShares((dinner) => !isDinnerExpired(dinner, now));
  }

  reconcileLocalState(store);
  syncShares();
  const stopFunctions = [
    // Deferred, because a dinner and its share are saved one after the other.
    store.sub(dinnersAtom, () => void Promise.resolve().then(syncChangedDinners)),
    store.sub(appliancesAtom, () => syncShares()),
    store.sub(closingSharesAtom, () => void syncClosingShares(store)),
    lifecycle.subscribeToResume(() => syncShares()),
    network.subscribe(() => syncShares()),
    clock.subscribe(pollShares),
    startPlanSubscriptions(store),
  ];
  return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
}
