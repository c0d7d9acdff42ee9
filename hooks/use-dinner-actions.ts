import { useStore } from 'jotai';

import type { Dinner } from '@/lib/model';
import { applyDinnerEdit, changeDinner, type ChangeOptions, type DinnerChange } from '@/store/dinner-actions';
import { deleteDinner, saveDinner } from '@/store/dinners';
import type { SaveResult } from '@/store/storage/persistence';

type DinnerActions = {
  addDinner(dinner: Dinner): SaveResult;
  deleteDinner(dinnerId: string): void;
  /** For edits to the menu; refused on a helper's copy. */
  editDinner(dinnerId: string, edit: (dinner: Dinner) => Dinner, options?: ChangeOptions): SaveResult;
  /** For the functions in `lib/cooking`. */
  changeDinner(dinnerId: string, change: DinnerChange, options?: ChangeOptions): SaveResult;
};

export function useDinnerActions(): DinnerActions {
  const store = useStore();
  return {
    addDinner: (dinner) => saveDinner(store, dinner),
    deleteDinner: (dinnerId) => deleteDinner(store, dinnerId),
    editDinner: (dinnerId, edit, options) => applyDinnerEdit(store, dinnerId, edit, options),
    changeDinner: (dinnerId, change, options) => changeDinner(store, dinnerId, change, options),
  };
}
