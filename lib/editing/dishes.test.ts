import { createDishForDinner, createEmptyDish, createId, expectEdited } from '@/test/fixtures/editing';
import { createTemplateDinner } from '@/test/fixtures/menus';

import { getThanksgivingTime } from '../../test/times';
import { MAX_COURSE_COUNT, MAX_DISH_COUNT, MAX_INGREDIENT_COUNT } from '../model';
import { HOUR_MS } from '../time';
import { addCourse, getNearestCourseTime, removeCourse, sortCourses, updateCourse } from './courses';
import { addDish, getCourseDishes, moveDishToCourse, removeDish, renameDish, reorderDishes } from './dishes';
import { addHelper, assignDish, countAssignedSteps, removeHelper, renameHelper } from './helpers';
import { addIngredients } from './ingredients';

const dinner = createTemplateDinner('sunday-roast');
const [chicken, potatoes, carrots, gravy] = dinner.dishes;
const dessertValues = { name: ' Dessert ', serveAt: dinner.serveAt + HOUR_MS };
const withDessert = expectEdited(addCourse(dinner, dessertValues, createId));
const [mainCourse, dessertCourse] = withDessert.courses;

describe('dishes', () => {
  test('a dish from another dinner joins the end of the main course', () => {
    const { dishes } = expectEdited(addDish(dinner, createDishForDinner('dinner-rolls')));
    expect(dishes[4]).toMatchObject({ dinnerId: dinner.id, courseId: mainCourse.id, order: 4 });
  });

  test('a 101st dish is refused', () => {
    expect(addDish({ ...dinner, dishes: Array(MAX_DISH_COUNT).fill(gravy) }, carrots)).toEqual({
      status: 'refused',
      message: 'A dinner can have up to 100 dishes. Remove one to add another.',
    });
  });

  test('removing a dish closes the gap in the order', () => {
    expect(removeDish(dinner, potatoes.id).dishes.map((dish) => dish.order)).toEqual([0, 1, 2]);
  });

  test('reordering one course leaves the order of another', () => {
    const split = [carrots, gravy].reduce((next, { id }) => moveDishToCourse(next, id, dessertCourse.id), withDessert);
    const reordered = reorderDishes(split, [gravy.id, carrots.id]);
    const listIds = (course) => getCourseDishes(reordered, course.id).map((dish) => dish.id);
    expect([listIds(mainCourse), listIds(dessertCourse)]).toEqual([
      [chicken.id, potatoes.id],
      [gravy.id, carrots.id],
    ]);
  });

  test('a dish that changes course loses the delay of its fix', () => {
    const fixed = { ...withDessert, dishes: [{ ...potatoes, finishDelayMin: 10 }] };
    expect(moveDishToCourse(fixed, potatoes.id, dessertCourse.id).dishes[0].finishDelayMin).toBeUndefined();
  });

  test('renaming a catalog dish keeps its catalog name', () => {
    expect(renameDish(gravy, '  Nana’s   gravy ')).toMatchObject({ name: gravy.name, customName: 'Nana’s gravy' });
  });
});

describe('courses', () => {
  test('courses sort by their serving times', () => {
    const earlier = updateCourse(withDessert, dessertCourse.id, { name: 'Soup', serveAt: dinner.serveAt - HOUR_MS });
    expect(sortCourses(earlier).map((course) => course.name)).toEqual(['Soup', 'Main course']);
  });

  test('a new time for the main course moves the dinner and the other courses', () => {
    const moved = updateCourse(withDessert, mainCourse.id, { name: 'Main', serveAt: dinner.serveAt + HOUR_MS });
    expect([moved.serveAt, moved.courses[1].serveAt]).toEqual([dinner.serveAt + HOUR_MS, dinner.serveAt + 2 * HOUR_MS]);
  });

  test('the dishes of a removed course return to the main course', () => {
    const removed = removeCourse(moveDishToCourse(withDessert, gravy.id, dessertCourse.id), dessertCourse.id);
    expect(getCourseDishes(removed, mainCourse.id)).toHaveLength(4);
  });

  test('a course at 12:30 AM follows a dinner at 10 PM', () => {
    const serveAt = getThanksgivingTime(22);
    expect(getNearestCourseTime(getThanksgivingTime(0, 30), serveAt)).toBe(serveAt + 2.5 * HOUR_MS);
  });

  test('the main course cannot be removed', () => {
    expect(removeCourse(withDessert, mainCourse.id)).toBe(withDessert);
  });

  test('a seventh course is refused', () => {
    const full = { ...dinner, courses: Array(MAX_COURSE_COUNT).fill(mainCourse) };
    expect(addCourse(full, dessertValues, createId).status).toBe('refused');
  });
});

describe('helpers', () => {
  const withSam = expectEdited(addHelper(dinner, 'Sam', createId));
  const [sam] = withSam.helpers;

  test('a second helper of the same name is refused, whatever its case and spacing', () => {
    expect(addHelper(withSam, ' sAM ', createId).message).toContain('Sam is already helping');
  });

  test('a helper can change the case of their own name', () => {
    expect(expectEdited(renameHelper(withSam, sam.id, 'SAM')).helpers[0].displayName).toBe('SAM');
  });

  test('the steps of a removed helper return to the host', () => {
    const assigned = { ...withSam, dishes: [assignDish(gravy, sam.id)] };
    expect(countAssignedSteps(removeHelper(assigned, sam.id), undefined)).toBe(gravy.steps.length);
  });
});

describe('ingredients', () => {
  const dish = { ...createEmptyDish(), baseGuests: 6 };
  const flour = { name: 'flour', qty: 3, unit: 'cup' };

  test('an amount entered for the current guests is stored for the base guests', () => {
    expect(expectEdited(addIngredients(dish, [flour], { guests: 12, createId })).ingredients[0].qty).toBe(1.5);
  });

  test('a 101st ingredient is refused', () => {
    const tooMany = Array(MAX_INGREDIENT_COUNT + 1).fill(flour);
    expect(addIngredients(dish, tooMany, { guests: 6, createId }).status).toBe('refused');
  });
});
