import { useSetAtom } from 'jotai';
import { useState } from 'react';

import type { DraftStep, RecipeDraft } from '@/lib/recipe-import';

import { useSheet } from './use-sheet';
import { toastAtom } from './use-toast';

export type RecipeReview = {
  draft: RecipeDraft;
  /** With an `undoLabel`, a toast names the edit and offers Undo until the next edit. */
  editDraft(edit: (draft: RecipeDraft) => RecipeDraft, undoLabel?: string): void;
  /** Its value is the step that is open for editing. */
  stepSheet: ReturnType<typeof useSheet<DraftStep>>;
};

/** The second half of an import: the cook's edits to `initialDraft`. */
export function useRecipeReview(initialDraft: RecipeDraft): RecipeReview {
  const setToast = useSetAtom(toastAtom);
  const stepSheet = useSheet<DraftStep>();
  const [draft, setDraft] = useState(initialDraft);

  function editDraft(edit: (draft: RecipeDraft) => RecipeDraft, undoLabel?: string): void {
    setDraft(edit);
    setToast(undoLabel ? { message: undoLabel, onUndo: () => setDraft(draft) } : null);
  }

  return { draft, editDraft, stepSheet };
}
