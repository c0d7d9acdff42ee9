import { useSetAtom } from 'jotai';

import { findIncompleteDishRefusal, removeDish, upsertDish } from '@/lib/editing';
import { findDinnerChangeFeature } from '@/lib/entitlement';
import { getDishName, type Dinner } from '@/lib/model';

import type { DishDraft } from './use-dish-draft';
import { useFeatureGate } from './use-feature-gate';
import { useGoBack } from './use-go-back';
import { useMenuEdits } from './use-menu-edits';
import { useSavedDishes } from './use-saved-dishes';
import { toastAtom } from './use-toast';
import { useUnsavedEditsGuard, type UnsavedEditsGuard } from './use-unsaved-edits-guard';

type DishExitOptions = {
  hasUnsavedEdits: boolean;
  /** Saving also keeps the dish for other dinners. */
  keepsDish: boolean;
};

type DishExit = { guard: UnsavedEditsGuard; saveDish(): void; deleteDish(): void };

/** The three ways out of the Dish Editor: saving, removing the dish, and going back, which asks about unsaved edits. */
export function useDishExit(
  dinner: Dinner,
  draft: DishDraft,
  { hasUnsavedEdits, keepsDish }: DishExitOptions
): DishExit {
  const guard = useUnsavedEditsGuard(hasUnsavedEdits);
  const goBack = useGoBack(`/dinner/${dinner.id}`);
  const setToast = useSetAtom(toastAtom);
  const { runIfUnlocked } = useFeatureGate();
  const { saveCustomDish } = useSavedDishes();
  const { editMenu, tryMenuEdit } = useMenuEdits(dinner.id);
  const { dish } = draft;
  const name = getDishName(dish);

  function storeDish(): void {
    const result = tryMenuEdit((current) => upsertDish(current, dish), `Saved ${name}`);
    if (result.status === 'refused') return setToast(result);
    const keepResult = keepsDish ? saveCustomDish(dish) : undefined;
    if (keepResult?.status === 'refused') setToast({ message: `Saved to this dinner only. ${keepResult.message}` });
    guard.leaveScreen(goBack);
  }

  function saveDish(): void {
    const result = findIncompleteDishRefusal(dish) ?? draft.findRefusal(dish) ?? upsertDish(dinner, dish);
    if (result.status === 'refused') setToast(result);
    else runIfUnlocked(findDinnerChangeFeature(dinner, result.value), storeDish);
  }

  function deleteDish(): void {
    editMenu((current) => removeDish(current, dish.id), `Removed ${name}`);
    guard.leaveScreen(goBack);
  }

  function discardEdits(): void {
    // A toast's Undo belongs to the draft that is being discarded.
    setToast(null);
    guard.discardEdits();
  }

  return { guard: { ...guard, discardEdits }, saveDish, deleteDish };
}
