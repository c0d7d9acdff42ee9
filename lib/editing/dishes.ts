import { CUSTOM_CATALOG_KEY, MAX_DISH_COUNT, type CreateId, type Dinner, type Dish, type Step } from '../model';
import { clearWaits } from '../scheduling';
import { acceptEdit, refuseEdit, type EditResult, type Refusal } from './edit-result';
import { normalizeName } from './names';
import { sortByIds } from './ordering';

export function getCourseDishes(dinner: Dinner, courseId: string): Dish[] {
  return dinner.dishes.filter((dish) => dish.courseId === courseId);
}

export function getMainCourseId(dinner: Dinner): string {
  const [mainCourse] = dinner.courses;
  if (!mainCourse) throw new Error(`Dinner ${dinner.id} has no course`);
  return mainCourse.id;
}

/** Stores `dishes` with each `order` equal to its index. */
function setDishes(dinner: Dinner, dishes: Dish[]): Dinner {
  return { ...dinner, dishes: dishes.map((dish, order) => (dish.order === order ? dish : { ...dish, order })) };
}

export function findDishLimitRefusal(dinner: Dinner): Refusal | null {
  return dinner.dishes.length < MAX_DISH_COUNT
    ? null
    : refuseEdit(`A dinner can have up to ${MAX_DISH_COUNT} dishes. Remove one to add another.`);
}

/** Appends `dish` to its course, or to the main course if `dinner` has no course with its `courseId`. */
export function addDish(dinner: Dinner, dish: Dish): EditResult<Dinner> {
  const hasCourse = dinner.courses.some((course) => course.id === dish.courseId);
  const addedDish = { ...dish, dinnerId: dinner.id, courseId: hasCourse ? dish.courseId : getMainCourseId(dinner) };
  return findDishLimitRefusal(dinner) ?? acceptEdit(setDishes(dinner, [...dinner.dishes, addedDish]));
}

export function removeDish(dinner: Dinner, dishId: string): Dinner {
  return setDishes(
    dinner,
    dinner.dishes.filter((dish) => dish.id !== dishId)
  );
}

/** Replaces the dish that has the id of `dish`. A dish that changes course goes to the end of its new course. */
export function replaceDish(dinner: Dinner, dish: Dish): Dinner {
  const previousDish = dinner.dishes.find(({ id }) => id === dish.id);
  if (previousDish && previousDish.courseId !== dish.courseId) {
    return setDishes(dinner, [...removeDish(dinner, dish.id).dishes, clearWaits(dish)]);
  }
  return setDishes(
    dinner,
    dinner.dishes.map((otherDish) => (otherDish.id === dish.id ? dish : otherDish))
  );
}

/** Replaces the dish that has the id of `dish`, or adds `dish` if there is none. */
export function upsertDish(dinner: Dinner, dish: Dish): EditResult<Dinner> {
  return dinner.dishes.some(({ id }) => id === dish.id) ? acceptEdit(replaceDish(dinner, dish)) : addDish(dinner, dish);
}

export function moveDishToCourse(dinner: Dinner, dishId: string, courseId: string): Dinner {
  const dish = dinner.dishes.find(({ id }) => id === dishId);
  return dish ? replaceDish(dinner, { ...dish, courseId }) : dinner;
}

/** `dishIds` is the new order of the dishes of one course. */
export function reorderDishes(dinner: Dinner, dishIds: string[]): Dinner {
  return setDishes(dinner, sortByIds(dinner.dishes, dishIds));
}

export function isCustomDish(dish: Dish): boolean {
  return dish.catalogKey === CUSTOM_CATALOG_KEY;
}

/** A catalog dish keeps its catalog name beside the new one. A custom dish's name also appears in generated steps. */
export function renameDish(dish: Dish, text: string): Dish {
  const name = normalizeName(text);
  if (isCustomDish(dish)) return { ...dish, name, customName: undefined, shortName: name.toLowerCase() };
  return { ...dish, customName: name === dish.name ? undefined : name };
}

/** Copies `dish` under `dishId`. A catalog step keeps the id form by which `configureDish` recognizes it. */
export function copyDish(dish: Dish, dishId: string, createId: CreateId): Dish {
  const createStepId = ({ catalogStepKey }: Step): string =>
    catalogStepKey ? `${dishId}.${catalogStepKey}` : createId();
  return {
    ...dish,
    id: dishId,
    steps: dish.steps.map((step) => ({ ...step, id: createStepId(step), dishId })),
    ingredients: dish.ingredients.map((ingredient) => ({ ...ingredient, id: createId(), dishId })),
  };
}
