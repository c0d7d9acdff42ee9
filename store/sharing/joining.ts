import {
  adoptPlan,
  createProgress,
  decodePlan,
  getJoinedDinnerId,
  parseInviteText,
  type HelperProgress,
  type SharedPlan,
} from '@/lib/sharing';

import { servicesAtom, type AppStore } from '../app-store';
import { getDinnerAtom } from '../dinners';
import type { SaveResult } from '../storage/persistence';
import { endJoinedShare, refreshJoinedShare, saveReplica } from './joined-share';
import { joinedSharesAtom, type JoinedShare, type SyncFailureReason } from './state';

export type OpenFailureReason =
  SyncFailureReason | 'notAnInvite' | 'unreadableFile' | 'ownDinner' | 'olderCopy' | 'removed' | 'noHelpers';

export type OpenedInvite = {
  status: 'opened';
  plan: SharedPlan;
  /** `null` for a copy. */
  inviteId: string | null;
  /** Who this phone already is in that dinner. */
  currentHelperId: string | null;
};

export type OpenResult = OpenedInvite | { status: 'failed'; reason: OpenFailureReason };

function checkInvite(store: AppStore, plan: SharedPlan, inviteId: string | null): OpenResult {
  const { id: hostDinnerId, helpers } = plan.dinner;
  if (store.get(getDinnerAtom(hostDinnerId))) return { status: 'failed', reason: 'ownDinner' };

  const dinnerId = getJoinedDinnerId(hostDinnerId);
  const share = store.get(joinedSharesAtom)[dinnerId];
  if (share && !inviteId && plan.revision < share.replica.revision) return { status: 'failed', reason: 'olderCopy' };

  const currentHelperId = share && !share.endReason ? share.replica.progress.helperId : null;
  if (currentHelperId && !helpers.some(({ id }) => id === currentHelperId)) {
    endJoinedShare(store, dinnerId, 'removed');
    return { status: 'failed', reason: 'removed' };
  }
  if (helpers.length === 0) return { status: 'failed', reason: 'noHelpers' };
  return { status: 'opened', plan, inviteId, currentHelperId };
}

async function openLiveInvite(store: AppStore, url: string): Promise<OpenResult> {
  const { planShare } = store.get(servicesAtom);
  const joined = await planShare.join(url);
  if (joined.status === 'failed') return joined;

  // A share that was just accepted can take a moment to appear, and so can the host's first plan.
  const fetched = await planShare.fetchRecords(joined.value);
  if (fetched.status === 'failed' && fetched.reason !== 'ended') return fetched;
  if (fetched.status === 'failed' || !fetched.value.plan) return { status: 'failed', reason: 'unavailable' };

  const decoded = decodePlan(fetched.value.plan.payload);
  return decoded.status === 'failed' ? decoded : checkInvite(store, decoded.message, joined.value);
}

/** Reads the invite or copy in `text`. The dinner is not saved until `joinDinner`. */
export async function openInvite(store: AppStore, text: string): Promise<OpenResult> {
  const parsed = parseInviteText(text);
  if (parsed.status === 'failed') return parsed;
  return parsed.status === 'live' ? openLiveInvite(store, parsed.url) : checkInvite(store, parsed.plan, null);
}

/** A phone that is already in the dinner keeps its record, and with it the Done marks that the host lacks. */
function getInitialProgress(store: AppStore, share: JoinedShare | undefined, helperId: string): HelperProgress {
  if (!share || share.endReason) return createProgress(store.get(servicesAtom).createId(), helperId);
  const { progress } = share.replica;
  return { ...progress, helperId, sequence: progress.sequence + 1 };
}

/** Saves the dinner as `helperId`, in place of any earlier copy. A live share stays live when a copy updates it. */
export function joinDinner(store: AppStore, { plan, inviteId }: OpenedInvite, helperId: string): SaveResult {
  const share = refreshJoinedShare(store, getJoinedDinnerId(plan.dinner.id));
  const update = adoptPlan(getInitialProgress(store, share, helperId), plan, store.get(servicesAtom).clock.now());
  return saveReplica(store, update, inviteId ?? share?.inviteId ?? null);
}
