import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { acceptEdit, findStartedStepRefusal, limitSteps, type EditResult, type Refusal } from '@/lib/editing';
import type { Dinner, Dish, Plan } from '@/lib/model';

import { useStartedStepIds } from './use-started-step-ids';
import { toastAtom } from './use-toast';

export type DishDraft = {
  dish: Dish;
  /** Absent until a new dish has been saved. */
  storedDish: Dish | undefined;
  isChanged: boolean;
  startedStepIds: ReadonlySet<string>;
  /** Why `nextDish` cannot be saved over the stored dish while cooking. */
  findRefusal(nextDish: Dish): Refusal | null;
  /** Takes `result` into the draft, or returns the refusal for the caller to show. */
  tryEdit(result: EditResult<Dish>): EditResult<Dish>;
  /** Like `tryEdit`, but shows a refusal in a toast. With an `undoLabel`, a toast offers Undo. */
  applyEdit(edit: Dish | EditResult<Dish>, undoLabel?: string): EditResult<Dish>;
};

/** Holds the unsaved copy of a dish that the Dish Editor changes. */
export function useDishDraft(dinner: Dinner, plan: Plan, initialDish: Dish): DishDraft {
  const setToast = useSetAtom(toastAtom);
  const startedStepIds = useStartedStepIds(dinner, plan);
  const [dish, setDish] = useState(initialDish);
  const storedDish = dinner.dishes.find(({ id }) => id === initialDish.id);

  function findRefusal(nextDish: Dish): Refusal | null {
    return storedDish ? findStartedStepRefusal(storedDish, nextDish, startedStepIds) : null;
  }

  function tryEdit(edit: EditResult<Dish>): EditResult<Dish> {
    const result = edit.status === 'refused' ? edit : (findRefusal(edit.value) ?? limitSteps(edit.value));
    if (result.status === 'refused') return result;
    setDish(result.value);
    // The Undo of an earlier edit would discard this one too.
    setToast(null);
    return result;
  }

  function applyEdit(edit: Dish | EditResult<Dish>, undoLabel?: string): EditResult<Dish> {
    const result = tryEdit('status' in edit ? edit : acceptEdit(edit));
    if (result.status === 'refused') setToast({ message: result.message });
    else if (undoLabel) setToast({ message: undoLabel, onUndo: () => setDish(dish) });
    return result;
  }

  return { dish, storedDish, isChanged: dish !== initialDish, startedStepIds, findRefusal, tryEdit, applyEdit };
}
