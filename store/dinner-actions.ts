import { atom } from 'jotai';

import { editDinner, undoChange } from '@/lib/cooking';
import { type Appliance, type Dinner, getDinnerAppliances } from '@/lib/model';

import { type AppStore, servicesAtom } from './app-store';
import { getDinnerAtom, saveDinner } from './dinners';
import { memoizeById } from './memoize-by-id';
import { appliancesAtom } from './settings';
import { refuseChangeAtom, SAVED, type SaveResult } from './storage/persistence';

/** Has the shape of the functions in `lib/cooking`, which pin started steps themselves. */
export type DinnerChange = (dinner: Dinner, appliances: Appliance[], now: number) => Dinner;

export type ChangeOptions = {
  /** Names the change, such as "Pushed dinner back", and makes it undoable. */
  undoLabel?: string;
};

/** `before` is the dinner that undoing the change returns to. */
type UndoEntry = { label: string; before: Dinner };

/** The entries, oldest first, are valid only while the stored dinner is `dinner`. */
type UndoHistory = { dinner: Dinner; entries: UndoEntry[] };

const MAX_UNDO_COUNT = 20;

const getUndoHistoryAtom = memoizeById(() => atom<UndoHistory | null>(null));

/** Empty once a change without a label has followed, because an undo would discard that change too. */
const getUndoEntriesAtom = memoizeById((dinnerId) =>
  atom((get): UndoEntry[] => {
    const history = get(getUndoHistoryAtom(dinnerId));
    return history && history.dinner === get(getDinnerAtom(dinnerId)) ? history.entries : [];
  })
);

/** The label of the change that `undoLastChange` reverts, or `null` when there is none. */
export const getUndoLabelAtom = memoizeById((dinnerId) =>
  atom((get) => get(getUndoEntriesAtom(dinnerId)).at(-1)?.label ?? null)
);

function saveWithUndoEntries(store: AppStore, dinner: Dinner, entries: UndoEntry[]): SaveResult {
  const result = saveDinner(store, dinner);
  if (result.status === 'saved') store.set(getUndoHistoryAtom(dinner.id), { dinner, entries });
  return result;
}

function runChange(store: AppStore, dinner: Dinner, change: DinnerChange): Dinner {
  const appliances = getDinnerAppliances(dinner, store.get(appliancesAtom));
  return change(dinner, appliances, store.get(servicesAtom).clock.now());
}

/** Applies `change` to the latest state of the dinner and saves the result as it is, also on a helper's copy. */
export function changeDinner(
  store: AppStore,
  dinnerId: string,
  change: DinnerChange,
  { undoLabel }: ChangeOptions = {}
): SaveResult {
  const before = store.get(getDinnerAtom(dinnerId));
  if (!before) return store.set(refuseChangeAtom, 'missing');

  const after = runChange(store, before, change);
  if (after === before) return SAVED;
  const entries =
    undoLabel === undefined ? [] : [...store.get(getUndoEntriesAtom(dinnerId)), { label: undoLabel, before }];
  return saveWithUndoEntries(store, after, entries.slice(-MAX_UNDO_COUNT));
}

/**
 * Saves a change that came from another phone, and keeps this phone's Undo. `rebase` applies the same change to a
 * state that Undo returns to, so that Undo reverts only what was done on this phone.
 */
export function saveSyncedDinner(store: AppStore, dinner: Dinner, rebase: (earlier: Dinner) => Dinner): SaveResult {
  if (dinner === store.get(getDinnerAtom(dinner.id))) return SAVED;
  const entries = store
    .get(getUndoEntriesAtom(dinner.id))
    .map(({ label, before }) => ({ label, before: rebase(before) }));
  return saveWithUndoEntries(store, dinner, entries);
}

/** Applies a host's edit to the menu. While the dinner is cooking, steps that have started stay where they are. */
export function applyDinnerEdit(
  store: AppStore,
  dinnerId: string,
  edit: (dinner: Dinner) => Dinner,
  options?: ChangeOptions
): SaveResult {
  if (store.get(getDinnerAtom(dinnerId))?.membership) return store.set(refuseChangeAtom, 'readOnly');
  return changeDinner(
    store,
    dinnerId,
    (dinner, appliances, now) => editDinner(dinner, appliances, { now, edit }),
    options
  );
}

export function undoLastChange(store: AppStore, dinnerId: string): SaveResult {
  const current = store.get(getDinnerAtom(dinnerId));
  const entries = store.get(getUndoEntriesAtom(dinnerId));
  const previous = entries.at(-1)?.before;
  if (!current || !previous) return SAVED;

  const restored = runChange(store, current, (dinner, appliances, now) =>
    undoChange(dinner, appliances, { now, previous })
  );
  return saveWithUndoEntries(store, restored, entries.slice(0, -1));
}
