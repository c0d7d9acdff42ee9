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

type UndoEntry = { label: string; before: Dinner; after: Dinner };

const MAX_UNDO_COUNT = 20;

const getUndoStackAtom = memoizeById(() => atom<UndoEntry[]>([]));

/**
 * The label of the change that `undoLastChange` reverts. It is `null` once any other change has followed,
 * because the undo would discard that change too.
 */
export const getUndoLabelAtom = memoizeById((dinnerId) =>
  atom((get) => {
    const entry = get(getUndoStackAtom(dinnerId)).at(-1);
    return entry && entry.after === get(getDinnerAtom(dinnerId)) ? entry.label : null;
  })
);

function getUndoStack(store: AppStore, dinnerId: string): UndoEntry[] {
  return store.get(getUndoLabelAtom(dinnerId)) === null ? [] : store.get(getUndoStackAtom(dinnerId));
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

  const appliances = getDinnerAppliances(before, store.get(appliancesAtom));
  const after = change(before, appliances, store.get(servicesAtom).clock.now());
  const undoStack = getUndoStack(store, dinnerId);
  const result = saveDinner(store, after);
  if (result.status === 'saved' && undoLabel !== undefined && after !== before) {
    store.set(getUndoStackAtom(dinnerId), [...undoStack, { label: undoLabel, before, after }].slice(-MAX_UNDO_COUNT));
  }
  return result;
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
  const undoStack = getUndoStack(store, dinnerId);
  const entry = undoStack.at(-1);
  if (!entry) return SAVED;

  return changeDinner(store, dinnerId, (dinner, appliances, now) => {
    const restored = undoChange(dinner, appliances, { now, previous: entry.before });
    // The restored dinner is now the result of the change below this one, which keeps that change undoable.
    const remainingEntries = undoStack
      .slice(0, -1)
      .map((earlier) => (earlier.after === entry.before ? { ...earlier, after: restored } : earlier));
    store.set(getUndoStackAtom(dinnerId), remainingEntries);
    return restored;
  });
}
