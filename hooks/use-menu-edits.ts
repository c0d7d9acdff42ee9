import { useSetAtom, useStore } from 'jotai';

import { acceptEdit, refuseEdit, type EditResult } from '@/lib/editing';
import type { Dinner } from '@/lib/model';
import { applyDinnerEdit, undoLastChange } from '@/store/dinner-actions';
import { getDinnerAtom } from '@/store/dinners';

import { toastAtom } from './use-toast';

/** With an `undoLabel`, a toast names the edit and offers Undo. */
type MenuEdits = {
  editMenu(edit: (dinner: Dinner) => Dinner, undoLabel?: string): void;
  /** For an edit that can be refused. The caller shows the refusal. */
  tryMenuEdit(edit: (dinner: Dinner) => EditResult<Dinner>, undoLabel?: string): EditResult<Dinner>;
};

/** Edits apply to the stored dinner at the time of the call, so they can run after a sheet or Unlock has closed. */
export function useMenuEdits(dinnerId: string): MenuEdits {
  const store = useStore();
  const setToast = useSetAtom(toastAtom);

  function tryMenuEdit(edit: (dinner: Dinner) => EditResult<Dinner>, undoLabel?: string): EditResult<Dinner> {
    const dinner = store.get(getDinnerAtom(dinnerId));
    const result = dinner ? edit(dinner) : refuseEdit('This dinner has been deleted.');
    if (result.status === 'refused') return result;

    // The store pins started steps before the edit, so its `progress` is the one to keep.
    const saveResult = applyDinnerEdit(store, dinnerId, ({ progress }) => ({ ...result.value, progress }), {
      undoLabel,
    });
    if (saveResult.status === 'refused') return refuseEdit(saveResult.message);
    // Any edit ends the previous edit's Undo, so its toast goes too.
    setToast(undoLabel ? { message: undoLabel, onUndo: () => undoLastChange(store, dinnerId) } : null);
    return result;
  }

  return {
    tryMenuEdit,
    editMenu: (edit, undoLabel) => void tryMenuEdit((dinner) => acceptEdit(edit(dinner)), undoLabel),
  };
}
