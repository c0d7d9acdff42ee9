import { servicesAtom, type AppStore } from '../app-store';
import { sendProgress } from './helper-sync';
import { closingSharesAtom, joinedSharesAtom, SYNC_SUCCEEDED, type ClosingShare, type SyncResult } from './state';

async function closeShare(store: AppStore, { inviteId, finalProgress }: ClosingShare): Promise<SyncResult> {
  const { planShare } = store.get(servicesAtom);
  if (!finalProgress) return planShare.stopSharing(inviteId);

  const sent = await sendProgress(store, inviteId, finalProgress);
  const hasRejoined = Object.values(store.get(joinedSharesAtom)).some((share) => share.inviteId === inviteId);
  return sent.status === 'failed' || hasRejoined ? sent : planShare.leave(inviteId);
}

/** Tries each queued closing once. One that fails stays queued, unless its share no longer exists. */
export async function closeQueuedShares(store: AppStore): Promise<SyncResult> {
  let lastFailure: SyncResult | undefined;
  for (const closingShare of store.get(closingSharesAtom)) {
    const result = await closeShare(store, closingShare);
    if (result.status === 'failed' && result.reason !== 'ended') lastFailure = result;
    else store.set(closingSharesAtom, (closingShares) => closingShares.filter((other) => other !== closingShare));
  }
  return lastFailure ?? SYNC_SUCCEEDED;
}
