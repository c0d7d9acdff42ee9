import type { Dinner } from '@/lib/model';
import { formatCopyMessage, getCopyChecksum, markJoinedHelpers } from '@/lib/sharing';

import { servicesAtom, type AppStore } from '../app-store';
import { saveSyncedDinner } from '../dinner-actions';
import { getDinnerAtom } from '../dinners';
import { getPlanAtom } from '../plans';
import { getHostedShare, prepareOutgoingPlan, updateHostedShare } from './outgoing-plan';
import { hostedSharesAtom, queueClosing, setEntry, syncStatusesAtom, type SyncResult } from './state';

/** Android's share sheet passes text through a 1 MB buffer, and messaging apps cut it off much earlier. */
const MAX_LINK_MESSAGE_LENGTH = 30_000;

export type CopyFormat = 'link' | 'file';
type SendCopyResult = { status: 'presented' } | { status: 'failed' | 'tooLarge' };

/** Copies the live share's state into the dinner, where it decides which steps ring for the host. */
export function applyLiveShare(store: AppStore, dinner: Dinner): void {
  const { live } = getHostedShare(store, dinner.id);
  const sharedZoneId = live?.inviteId;

  function markShare(unmarked: Dinner): Dinner {
    const marked = markJoinedHelpers(unmarked, live?.participants ?? []);
    return marked.sharedZoneId === sharedZoneId ? marked : { ...marked, sharedZoneId };
  }
  saveSyncedDinner(store, markShare(dinner), markShare);
}

export async function createInvite(store: AppStore, dinner: Dinner): Promise<SyncResult> {
  const result = await store.get(servicesAtom).planShare.createInvite(dinner);
  if (result.status === 'failed') return result;

  const current = store.get(getDinnerAtom(dinner.id));
  if (!current || getHostedShare(store, dinner.id).live) {
    queueClosing(store, { inviteId: result.value.inviteId, finalProgress: null });
    return result;
  }
  updateHostedShare(store, dinner.id, { live: { ...result.value, participants: [], publishedScheduleChecksum: null } });
  setEntry(store, syncStatusesAtom, dinner.id, undefined);
  applyLiveShare(store, current);
  return result;
}

/** Every step rings for the host again at once, also while offline. It also clears the last sync result. */
export function stopSharing(store: AppStore, dinnerId: string): void {
  setEntry(store, syncStatusesAtom, dinnerId, undefined);
  const { live } = getHostedShare(store, dinnerId);
  if (!live) return;
  queueClosing(store, { inviteId: live.inviteId, finalProgress: null });
  updateHostedShare(store, dinnerId, { live: null });
  const dinner = store.get(getDinnerAtom(dinnerId));
  if (dinner) applyLiveShare(store, dinner);
}

/** Ends the shares of a dinner that has been deleted. */
export function forgetHostedShare(store: AppStore, dinnerId: string): void {
  stopSharing(store, dinnerId);
  setEntry(store, hostedSharesAtom, dinnerId, undefined);
}

/** A copy that is too long for a message goes as a file, whatever `format` says. */
export async function sendCopy(store: AppStore, dinnerId: string, format: CopyFormat): Promise<SendCopyResult> {
  const dinner = store.get(getDinnerAtom(dinnerId));
  const plan = store.get(getPlanAtom(dinnerId));
  const encoded = prepareOutgoingPlan(store, dinnerId)?.encodePayload();
  if (!dinner || !plan || !encoded) return { status: 'failed' };
  if (encoded.status === 'failed') return { status: 'tooLarge' };

  const { shareSheet, textFiles } = store.get(servicesAtom);
  const content = { title: `${dinner.name} for Ovenbell`, text: formatCopyMessage(dinner.name, encoded.payload) };
  const isLink = format === 'link' && content.text.length <= MAX_LINK_MESSAGE_LENGTH;
  const result = await (isLink ? shareSheet.shareText(content) : textFiles.shareFile(content));
  if (result.status === 'presented')
    updateHostedShare(store, dinnerId, { copyChecksum: getCopyChecksum(dinner, plan) });
  return result;
}

/** Stops the prompt to send an update, until another copy is sent. */
export function forgetCopy(store: AppStore, dinnerId: string): void {
  updateHostedShare(store, dinnerId, { copyChecksum: null });
}
