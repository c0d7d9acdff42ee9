import { atom } from 'jotai';

import { type AppStore, servicesAtom } from '../app-store';
import type { UnreadableRecord } from './launch-snapshot';
import type { EncodeResult } from './record';
import { createWriteQueue } from './write-queue';

export type RefusalReason = 'tooLarge' | 'invalid' | 'missing' | 'readOnly';

/** `saved` means applied and queued for storage; `hasFailedWritesAtom` reports a write that fails later. */
export type SaveResult = { status: 'saved' } | { status: 'refused'; reason: RefusalReason; message: string };

export const SAVED: SaveResult = { status: 'saved' };

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  tooLarge: 'That change is too large to save on this phone. Remove a few dishes or shorten their instructions.',
  invalid: 'That change has a value Ovenbell can’t save, so nothing was changed.',
  missing: 'That dinner has been deleted, so nothing was changed.',
  readOnly: 'Only the host can change this dinner.',
};

export const writeQueueAtom = atom((get) => createWriteQueue(get(servicesAtom).storage, get(servicesAtom).clock));
export const hasFailedWritesAtom = atom(false);
export const unreadableRecordsAtom = atom<UnreadableRecord[]>([]);
/** The message of the latest refused change, until the user dismisses it. */
export const refusalMessageAtom = atom<string | null>(null);

export const reportUnreadableAtom = atom(null, (get, set, records: UnreadableRecord[]): void => {
  const reportedRecords = get(unreadableRecordsAtom);
  const newRecords = records.filter(({ key }) => !reportedRecords.some((record) => record.key === key));
  if (newRecords.length > 0) set(unreadableRecordsAtom, [...reportedRecords, ...newRecords]);
});

export const refuseChangeAtom = atom(null, (_get, set, reason: RefusalReason): SaveResult => {
  const message = REFUSAL_MESSAGES[reason];
  set(refusalMessageAtom, message);
  return { status: 'refused', reason, message };
});

export const writeRecordAtom = atom(null, (get, set, key: string, record: EncodeResult): SaveResult => {
  if (record.status !== 'encoded') return set(refuseChangeAtom, record.status);
  get(writeQueueAtom).enqueue(key, record.text);
  return SAVED;
});

/** Retries failed writes, waits for every queued one, and resolves to whether all are stored. */
export function flushWrites(store: AppStore): Promise<boolean> {
  return store.get(writeQueueAtom).flush();
}
