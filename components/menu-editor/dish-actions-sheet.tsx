import type { ReactElement } from 'react';

import { RemoveStartedDishSheet } from '@/components/editing/remove-started-dish-sheet';
import { ActionMenuSheet, type MenuAction } from '@/components/sheets';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useMenuEdits } from '@/hooks/use-menu-edits';
import { useServices } from '@/hooks/use-services';
import { useSheet, type SheetController } from '@/hooks/use-sheet';
import { useStartedStepIds } from '@/hooks/use-started-step-ids';
import { useToast } from '@/hooks/use-toast';
import {
  addDish,
  copyDish,
  getCourseDishes,
  hasDishStarted,
  moveDishToCourse,
  removeDish,
  reorderDishes,
  shiftId,
  sortCourses,
} from '@/lib/editing';
import { findDinnerChangeFeature } from '@/lib/entitlement';
import { getDishName, type Dinner, type Dish, type Plan } from '@/lib/model';
import { clearWaits } from '@/lib/scheduling';

type DishActionsSheetProps = { controller: SheetController; dinner: Dinner; plan: Plan; dish: Dish };

export function DishActionsSheet({ controller, dinner, plan, dish }: DishActionsSheetProps): ReactElement {
  const { createId } = useServices();
  const { showToast } = useToast();
  const { runIfUnlocked } = useFeatureGate();
  const { editMenu, tryMenuEdit } = useMenuEdits(dinner.id);
  const removeSheet = useSheet();
  const hasStarted = hasDishStarted(dish, useStartedStepIds(dinner, plan));
  const name = getDishName(dish);
  const courseDishes = getCourseDishes(dinner, dish.courseId);
  const copyFeature = findDinnerChangeFeature(dinner, { ...dinner, dishes: [...dinner.dishes, dish] });

  function shiftDish(offset: number): void {
    editMenu((current) => reorderDishes(current, shiftId(courseDishes, dish.id, offset)));
  }

  function addCopy(): void {
    const copy = copyDish(clearWaits(dish), createId(), createId);
    const result = tryMenuEdit((current) => addDish(current, copy), `Added another: ${name}`);
    if (result.status === 'refused') showToast({ message: result.message });
  }

  function removeFromMenu(): void {
    editMenu((current) => removeDish(current, dish.id), `Removed ${name}`);
  }

  const courseActions = sortCourses(dinner)
    .filter((course) => course.id !== dish.courseId)
    .map((course): MenuAction => ({
      label: `Move to ${course.name}`,
      icon: 'courses',
      onPress: () =>
        editMenu((current) => moveDishToCourse(current, dish.id, course.id), `Moved ${name} to ${course.name}`),
    }));

  return (
    <>
      <ActionMenuSheet
        controller={controller}
        title={name}
        actions={[
          {
            label: 'Move up',
            icon: 'arrowUp',
            isDisabled: courseDishes[0]?.id === dish.id,
            onPress: () => shiftDish(-1),
          },
          {
            label: 'Move down',
            icon: 'arrowDown',
            isDisabled: courseDishes.at(-1)?.id === dish.id,
            onPress: () => shiftDish(1),
          },
          ...courseActions,
          {
            label: 'Add another',
            icon: 'copy',
            feature: copyFeature,
            onPress: () => runIfUnlocked(copyFeature, addCopy),
          },
          {
            label: 'Remove from menu',
            icon: 'trash',
            isDestructive: true,
            onPress: hasStarted ? () => removeSheet.open() : removeFromMenu,
          },
        ]}
      />
      <RemoveStartedDishSheet controller={removeSheet} dish={dish} onConfirm={removeFromMenu} />
    </>
  );
}
