import { atom } from 'jotai';
import * as z from 'zod/mini';

import { type Dinner, dinnerSchema, isWithinPlanningBounds } from '@/lib/model';

import type { AppStore } from './app-store';
import { memoizeById } from './memoize-by-id';
import { isReplacementKey, launchSnapshotAtom, openRecord } from './storage/launch-snapshot';
import { reportUnreadableAtom, SAVED, type SaveResult, writeQueueAtom, writeRecordAtom } from './storage/persistence';
import { encodeRecord, type RecordFormat } from './storage/record';

const KEY_PREFIX = 'dinner:';

/** Compiled, because validating every dinner is most of the work of a launch. */
const storedDinnerSchema = z.compile(dinnerSchema.check(z.refine(isWithinPlanningBounds)));

/** A change to `dinnerSchema` that a stored dinner would fail needs a new migration here. */
const DINNER_FORMAT: RecordFormat<Dinner> = { schema: storedDinnerSchema, migrations: [] };

const dinnersByIdAtom = atom<ReadonlyMap<string, Dinner>>(new Map());

/** Default key to writable key, for every dinner record that existed at launch. */
const writableKeysAtom = atom<ReadonlyMap<string, string>>(new Map());

/** The dinners whose record could not be read at launch, and that have not been saved since. */
const unreadableIdsAtom = atom(() => new Set<string>());

/** Every dinner, ordered by serving time. A dinner keeps its identity until it changes. */
export const dinnersAtom = atom((get) => [...get(dinnersByIdAtom).values()].sort((a, b) => a.serveAt - b.serveAt));

export const getDinnerAtom = memoizeById((dinnerId) => atom((get) => get(dinnersByIdAtom).get(dinnerId)));

export function isDinnerKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

/** The next launch may read such a dinner again, so its alarms and its share must stay. */
export function isDinnerUnreadable(store: AppStore, dinnerId: string): boolean {
  return store.get(unreadableIdsAtom).has(dinnerId);
}

export function isDinnerDeleted(store: AppStore, dinnerId: string): boolean {
  return !store.get(dinnersByIdAtom).has(dinnerId) && !isDinnerUnreadable(store, dinnerId);
}

function getWritableKey(store: AppStore, dinnerId: string): string {
  const key = KEY_PREFIX + dinnerId;
  return store.get(writableKeysAtom).get(key) ?? key;
}

export function loadDinners(store: AppStore): void {
  const snapshot = store.get(launchSnapshotAtom);
  const dinners = new Map<string, Dinner>();
  const writableKeys = new Map<string, string>();

  for (const key of snapshot.keys()) {
    if (!isDinnerKey(key) || isReplacementKey(key)) continue;
    const { value: dinner, writableKey, unreadableRecords } = openRecord(snapshot, key, DINNER_FORMAT);
    if (dinner) dinners.set(dinner.id, dinner);
    else store.get(unreadableIdsAtom).add(key.slice(KEY_PREFIX.length));
    writableKeys.set(key, writableKey);
    store.set(reportUnreadableAtom, unreadableRecords);
  }
  store.set(writableKeysAtom, writableKeys);
  store.set(dinnersByIdAtom, dinners);
}

/** Adds or replaces `dinner` as it is. Changes that the user makes go through `dinner-actions` instead. */
export function saveDinner(store: AppStore, dinner: Dinner): SaveResult {
  const dinners = store.get(dinnersByIdAtom);
  if (dinners.get(dinner.id) === dinner) return SAVED;

  const result = store.set(writeRecordAtom, getWritableKey(store, dinner.id), encodeRecord(DINNER_FORMAT, dinner));
  if (result.status === 'refused') return result;
  store.get(unreadableIdsAtom).delete(dinner.id);
  store.set(dinnersByIdAtom, new Map(dinners).set(dinner.id, dinner));
  return result;
}

export function deleteDinner(store: AppStore, dinnerId: string): void {
  const dinners = new Map(store.get(dinnersByIdAtom));
  if (!dinners.delete(dinnerId)) return;
  store.get(writeQueueAtom).enqueue(getWritableKey(store, dinnerId), null);
  store.set(dinnersByIdAtom, dinners);
}
