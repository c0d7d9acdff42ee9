import { atom } from 'jotai';

import {
  createPlanContent,
  encodePlan,
  getChecksum,
  getNextRevision,
  listAcknowledgements,
  updateStepRevisions,
  type EncodeResult,
} from '@/lib/sharing';

import { servicesAtom, type AppStore } from '../app-store';
import { getDinnerAtom } from '../dinners';
import { timeZoneAtom } from '../locale';
import { memoizeById } from '../memoize-by-id';
import { getPlanAtom } from '../plans';
import { appliancesAtom } from '../settings';
import { hostedSharesAtom, setEntry, type HostedShare } from './state';

const NEW_SHARE: HostedShare = { revision: 0, contentChecksum: '', stepRevisions: {}, copyChecksum: null, live: null };

type OutgoingPlan = { revision: number; encodePayload(): EncodeResult };

const getContentAtom = memoizeById((dinnerId) =>
  atom((get) => {
    const dinner = get(getDinnerAtom(dinnerId));
    const plan = get(getPlanAtom(dinnerId));
    if (!dinner || !plan) return undefined;
    // `dayBeforeEnd` is a local time.
    get(timeZoneAtom);
    const content = createPlanContent(dinner, get(appliancesAtom));
    return { dinner, plan, content, checksum: getChecksum(JSON.stringify(content)) };
  })
);

export function getHostedShare(store: AppStore, dinnerId: string): HostedShare {
  return store.get(hostedSharesAtom)[dinnerId] ?? NEW_SHARE;
}

export function updateHostedShare(store: AppStore, dinnerId: string, changes: Partial<HostedShare>): void {
  setEntry(store, hostedSharesAtom, dinnerId, { ...getHostedShare(store, dinnerId), ...changes });
}

/** Helpers adopt only a higher revision, so a phone that was restored from a backup continues after `cloudRevision`. */
export function skipPastRevision(store: AppStore, dinnerId: string, cloudRevision: number): void {
  if (cloudRevision <= getHostedShare(store, dinnerId).revision) return;
  updateHostedShare(store, dinnerId, { revision: cloudRevision, contentChecksum: '', stepRevisions: {} });
}

/** The dinner's current state, with a new revision if it has changed; `null` when the dinner has been deleted. */
export function prepareOutgoingPlan(store: AppStore, dinnerId: string): OutgoingPlan | null {
  const current = store.get(getContentAtom(dinnerId));
  if (!current) return null;

  const sentAt = store.get(servicesAtom).clock.now();
  const share = getHostedShare(store, dinnerId);
  const acknowledgements = listAcknowledgements(share.live?.participants ?? []);
  const contentChecksum = current.checksum + getChecksum(JSON.stringify(acknowledgements));
  const isCurrent = contentChecksum === share.contentChecksum;
  const revision = isCurrent ? share.revision : getNextRevision(share.revision, sentAt);
  if (!isCurrent) {
    const stepRevisions = updateStepRevisions(share.stepRevisions, current.dinner, current.plan, revision);
    updateHostedShare(store, dinnerId, { revision, contentChecksum, stepRevisions });
  }
  return { revision, encodePayload: () => encodePlan({ ...current.content, revision, sentAt, acknowledgements }) };
}
