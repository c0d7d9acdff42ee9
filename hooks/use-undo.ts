import { useAtomValue, useStore } from 'jotai';

import { getUndoLabelAtom, undoLastChange } from '@/store/dinner-actions';

type Undo = {
  /** Names the change that `undoLastChange` reverts; `null` when there is none. */
  undoLabel: string | null;
  undoLastChange(): void;
};

export function useUndo(dinnerId: string): Undo {
  const store = useStore();
  const undoLabel = useAtomValue(getUndoLabelAtom(dinnerId));
  return { undoLabel, undoLastChange: () => void undoLastChange(store, dinnerId) };
}
