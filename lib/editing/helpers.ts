import { produce } from 'immer';

import { MAX_HELPER_COUNT, type CreateId, type Dinner, type Dish } from '../model';
import { acceptEdit, refuseEdit, type EditResult, type Refusal } from './edit-result';
import { isSameName, normalizeName } from './names';

/** Who does the steps of a dish. `helperId` is absent for the host. */
type DishAssignment = { kind: 'single'; helperId?: string } | { kind: 'shared' };

function findNameRefusal(dinner: Dinner, name: string, ownId?: string): Refusal | null {
  const namesake = dinner.helpers.find((helper) => helper.id !== ownId && isSameName(helper.displayName, name));
  return namesake ? refuseEdit(`${namesake.displayName} is already helping. Add an initial to tell them apart.`) : null;
}

export function addHelper(dinner: Dinner, name: string, createId: CreateId): EditResult<Dinner> {
  if (dinner.helpers.length >= MAX_HELPER_COUNT) {
    return refuseEdit(`A dinner can have up to ${MAX_HELPER_COUNT} helpers. Remove one to add another.`);
  }
  const helper = { id: createId(), dinnerId: dinner.id, displayName: normalizeName(name) };
  return findNameRefusal(dinner, name) ?? acceptEdit({ ...dinner, helpers: [...dinner.helpers, helper] });
}

export function renameHelper(dinner: Dinner, helperId: string, name: string): EditResult<Dinner> {
  const helpers = dinner.helpers.map((helper) =>
    helper.id === helperId ? { ...helper, displayName: normalizeName(name) } : helper
  );
  return findNameRefusal(dinner, name, helperId) ?? acceptEdit({ ...dinner, helpers });
}

/** The helper's steps return to the host. */
export function removeHelper(dinner: Dinner, helperId: string): Dinner {
  return produce(dinner, (draft) => {
    draft.helpers = draft.helpers.filter((helper) => helper.id !== helperId);
    for (const step of draft.dishes.flatMap((dish) => dish.steps)) {
      if (step.assigneeId === helperId) delete step.assigneeId;
    }
  });
}

/** Gives every step of `dish` to one helper, or to the host when `helperId` is `undefined`. */
export function assignDish(dish: Dish, helperId: string | undefined): Dish {
  return { ...dish, steps: dish.steps.map((step) => ({ ...step, assigneeId: helperId })) };
}

export function getDishAssignment({ steps }: Dish): DishAssignment {
  const helperId = steps[0]?.assigneeId;
  return steps.every((step) => step.assigneeId === helperId) ? { kind: 'single', helperId } : { kind: 'shared' };
}

export function countAssignedSteps(dinner: Dinner, helperId: string | undefined): number {
  return dinner.dishes.flatMap((dish) => dish.steps).filter((step) => step.assigneeId === helperId).length;
}
