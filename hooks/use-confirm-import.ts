import { useLocalSearchParams, useRouter } from 'expo-router';

import { addDish } from '@/lib/editing';
import type { Dinner } from '@/lib/model';
import { createImportedDish, type RecipeDraft } from '@/lib/recipe-import';

import { useMenuEdits } from './use-menu-edits';
import { useNewDishOptions } from './use-new-dish-options';
import { useSavedDishes } from './use-saved-dishes';
import { useToast } from './use-toast';
import type { UnsavedEditsGuard } from './use-unsaved-edits-guard';

type ConfirmImport = (draft: RecipeDraft, options: { keepsDish: boolean }) => void;

/** The only write of an import: adds the dish to the route's `courseId`, or the main course, and shows the menu. */
export function useConfirmImport(dinner: Dinner, guard: UnsavedEditsGuard): ConfirmImport {
  const { courseId } = useLocalSearchParams<{ courseId?: string }>();
  const newDishOptions = useNewDishOptions(dinner);
  const router = useRouter();
  const { tryMenuEdit } = useMenuEdits(dinner.id);
  const { saveCustomDish } = useSavedDishes();
  const { showToast } = useToast();

  return (draft, { keepsDish }) => {
    const dishResult = createImportedDish(draft, newDishOptions);
    if (dishResult.status === 'refused') return showToast(dishResult);
    const dish = { ...dishResult.value, courseId: courseId ?? dishResult.value.courseId };
    const addResult = tryMenuEdit((current) => addDish(current, dish), `Added ${dish.name}`);
    if (addResult.status === 'refused') return showToast(addResult);
    const keepResult = keepsDish ? saveCustomDish(dish) : undefined;
    if (keepResult?.status === 'refused') showToast({ message: `Added to this dinner only. ${keepResult.message}` });
    guard.leaveScreen(() => router.dismissTo(`/dinner/${dinner.id}`));
  };
}
