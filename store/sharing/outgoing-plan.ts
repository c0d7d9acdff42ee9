import { atom } from 'jotai';

import {
  createPlanContent,
  encodePlan,
  getChecksum,
  getNextRevision,
  listAcknowledgements,
  type EncodeResult,
} from '@/lib/sharing';

import { servicesAtom, type AppStore } from '../app-store';
import { getDinnerAtom } from '../dinners';
import { timeZoneAtom } from '../locale';
import { memoizeById } from '../memoize-by-id';
import { appliancesAtom } from '../settings';
import { hostedSharesAtom, setEntry, type HostedShare } from './state';

const NEW_SHARE: HostedShare = { revision: 0, contentChecksum: '', copyChecksum: null, live: null };

export type OutgoingPlan = { revision: number; encodePayload(): EncodeResult };

const getContentAtom = memoizeById((dinnerId) =>
  atom((get) => {
    const dinner = get(getDinnerAtom(dinnerId));
    if (!dinner) return undefined;
    // `dayBeforeEnd` is a local time.
    get(timeZoneAtom);
    const content = createPlanContent(dinner, get(appliancesAtom));
    return { content, checksum: getChecksum(JSON.stringify(content)) };
  })
);

export function getHostedShare(store: AppStore, dinnerId: string): HostedShare {
  return store.get(hostedSharesAtom)[dinnerId] ?? NEW_SHARE;
}

export function updateHostedShare(store: AppStore, dinnerId: string, changes: Partial<HostedShare>): void {
  setEntry(store, hostedSharesAtom, dinnerId, { ...getHostedShare(store, dinnerId), ...changes });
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
  if (!isCurrent) updateHostedShare(store, dinnerId, { revision, contentChecksum });
  return { revision, encodePayload: () => encodePlan({ ...current.content, revision, sentAt, acknowledgements }) };
}
