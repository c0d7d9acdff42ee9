import { fireEvent, screen } from '@testing-library/react-native';

import { startCooking } from '@/lib/cooking';
import { copyDish } from '@/lib/editing';
import { DEFAULT_OVEN, MAX_DISH_COUNT } from '@/lib/model';
import { HOUR_MS } from '@/lib/time';
import { dinnersAtom } from '@/store/dinners';
import { getPlanAtom } from '@/store/plans';
import { getStoredDinner, getStoredDish } from '@/test/drivers/app-state';
import { pickTime, pressTopmostButtons, pressTopmostControl, typeText } from '@/test/drivers/controls';
import { openMenuEditor } from '@/test/drivers/editors';
import { createDishForDinner, createEmptyDinner, createId } from '@/test/fixtures/editing';
import { createTemplateDinner } from '@/test/fixtures/menus';

import { renderApp, settleApp } from '../render-app';
import { getThanksgivingTime } from '../times';

const UNLOCKED = { isUnlocked: true };
const sundayRoast = createTemplateDinner('sunday-roast');
const thanksgiving = createTemplateDinner('thanksgiving');

const listDishKeys = (app) => getStoredDinner(app).dishes.map((dish) => dish.catalogKey);

test('a dinner that is created and edited offline is still there after a restart', async () => {
  const app = await renderApp({ isOnline: false });
  await pressTopmostButtons('New dinner');
  await typeText('Dinner name', 'Friendsgiving');
  await pressTopmostButtons('Choose dishes', 'Add dish');
  await pressTopmostControl('checkbox', /^Whole turkey/);
  await pressTopmostButtons(/^Done/, /^Whole turkey/);
  await typeText('Weight', '16');
  await pressTopmostControl('switch', /^Frozen/);
  await pressTopmostButtons('Save dish');

  await app.restart('/');
  await pressTopmostButtons(/Friendsgiving.*(guests|dish)/);
  expect(screen.getByRole('button', { name: /^Whole turkey, 16 lb · frozen/ })).toBeOnTheScreen();
});

describe('dishes', () => {
  test('search finds a dish despite a typing error', async () => {
    const app = await openMenuEditor(createEmptyDinner());
    await pressTopmostButtons('Add dish');
    await typeText('Search dishes', ' YORKSHRE ');
    await pressTopmostControl('checkbox', /^Yorkshire pudding/);
    expect(listDishKeys(app)).toEqual(['yorkshire-pudding']);
  });

  test('a second tap takes a dish off again', async () => {
    const app = await openMenuEditor(createEmptyDinner());
    await pressTopmostButtons('Add dish');
    await pressTopmostControl('radio', 'Sauces');
    await pressTopmostControl('checkbox', /^Gravy/);
    await pressTopmostControl('checkbox', /^Gravy/);
    expect(listDishKeys(app)).toEqual([]);
  });

  test('a dish moves without dragging', async () => {
    const app = await openMenuEditor(sundayRoast);
    await pressTopmostButtons('Move or remove Gravy', 'Move up');
    expect(listDishKeys(app).indexOf('gravy')).toBe(2);
  });

  test('Undo brings back a removed dish', async () => {
    const app = await openMenuEditor(sundayRoast);
    await pressTopmostButtons('Move or remove Gravy', 'Remove from menu');
    const countAfterRemoval = listDishKeys(app).length;
    await pressTopmostButtons('Undo');
    expect([countAfterRemoval, listDishKeys(app).length]).toEqual([3, 4]);
  });

  test('a 101st dish is refused with the limit', async () => {
    const dinner = createEmptyDinner();
    const gravy = createDishForDinner('gravy', dinner);
    const dishes = Array.from({ length: MAX_DISH_COUNT }, () => copyDish(gravy, createId(), createId));
    await openMenuEditor({ ...dinner, dishes }, UNLOCKED);
    await pressTopmostButtons('Add dish');
    await pressTopmostControl('checkbox', /^Whole turkey/);
    expect(screen.getByText('A dinner can have up to 100 dishes. Remove one to add another.')).toBeOnTheScreen();
  });
});

describe('serving time and guests', () => {
  test('a new serving time moves the start of cooking', async () => {
    await openMenuEditor(thanksgiving, UNLOCKED);
    await pressTopmostButtons(/^Serving at 4:00 PM/);
    await pickTime(getThanksgivingTime(17));
    expect(screen.getByText('12:14 PM')).toBeOnTheScreen();
  });

  test('a roast follows the guest count', async () => {
    const app = await openMenuEditor(sundayRoast, UNLOCKED);
    await pressTopmostButtons('Increase guests');
    expect(getStoredDish(app, 'roast-chicken').weightLb).toBeGreaterThan(sundayRoast.dishes[0].weightLb);
  });

  test('the weight already bought can be kept after several taps', async () => {
    const app = await openMenuEditor(sundayRoast, UNLOCKED);
    await pressTopmostButtons('Increase guests', 'Increase guests', 'Keep 6 lb', 'Increase guests');
    expect(getStoredDish(app, 'roast-chicken').weightLb).toBe(6);
  });

  test('20 guests get the suggestion of two turkeys', async () => {
    const app = await openMenuEditor({ ...thanksgiving, guests: 19 }, UNLOCKED);
    await pressTopmostButtons('Increase guests', 'Use 2 × 12.5 lb');
    expect(getStoredDish(app, 'whole-turkey')).toMatchObject({ weightLb: 12.5, roastCount: 2 });
  });

  test.each([
    [1, 'Decrease guests'],
    [40, 'Increase guests'],
  ])('the guest count stops at %i', async (guests, name) => {
    await openMenuEditor({ ...sundayRoast, guests }, UNLOCKED);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('courses and helpers', () => {
  test('a dish moves to a new course with its own time', async () => {
    const app = await openMenuEditor(sundayRoast, UNLOCKED);
    await pressTopmostButtons(/^Add a course/, /^Serve at/);
    await pickTime(sundayRoast.serveAt - 2 * HOUR_MS);
    await pressTopmostButtons('Add course', 'Move or remove Gravy', 'Move to Appetizers');
    const course = getStoredDinner(app).courses.find(({ id }) => id === getStoredDish(app, 'gravy').courseId);
    expect(course.serveAt).toBe(sundayRoast.serveAt - 2 * HOUR_MS);
  });

  test('a second helper of the same name is refused, and the text stays', async () => {
    const helpers = [{ id: 'sam', dinnerId: sundayRoast.id, displayName: 'Sam' }];
    await openMenuEditor({ ...sundayRoast, helpers }, UNLOCKED);
    await pressTopmostButtons('Add a helper');
    await typeText('Helper’s name', 'sam');
    await pressTopmostButtons('Add helper');
    expect(screen.getByText(/^Sam is already helping/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Helper’s name')).toHaveDisplayValue('sam');
  });
});

describe('dinner options', () => {
  test('a blank name is refused', async () => {
    await openMenuEditor(sundayRoast);
    await pressTopmostButtons('Dinner options', 'Rename');
    await typeText('Dinner name', '   ');
    await pressTopmostButtons('Save name');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('closing a sheet with typed text asks first', async () => {
    await openMenuEditor(sundayRoast);
    await pressTopmostButtons('Dinner options', 'Rename');
    await typeText('Dinner name', 'Birthday');
    await pressTopmostButtons('Close', 'Keep editing');
    expect(screen.getByLabelText('Dinner name')).toHaveDisplayValue('Birthday');
  });

  test('Duplicate opens the copy', async () => {
    const app = await openMenuEditor(sundayRoast);
    await pressTopmostButtons('Dinner options', 'Duplicate');
    expect(app.getPathname()).toBe(`/dinner/${app.store.get(dinnersAtom)[1].id}`);
  });

  test('Delete returns to Dinners without the dinner', async () => {
    const app = await openMenuEditor(sundayRoast);
    await pressTopmostButtons('Dinner options', 'Delete dinner', 'Delete');
    expect([app.getPathname(), app.store.get(dinnersAtom)]).toEqual(['/', []]);
  });
});

test('a first step in the past is flagged, with a way to push dinner back', async () => {
  await openMenuEditor(sundayRoast, { now: sundayRoast.serveAt - HOUR_MS });
  await pressTopmostButtons('Push back or catch up');
  expect(screen.getByRole('button', { name: 'Push back' })).toBeOnTheScreen();
});

test('a double tap on a dish opens one editor', async () => {
  const app = await openMenuEditor(sundayRoast);
  const row = screen.getByRole('button', { name: /^Whole chicken/ });
  await settleApp(() => fireEvent.press(row));
  await settleApp(() => fireEvent.press(row));
  await pressTopmostButtons('Back');
  expect(app.getPathname()).toBe(`/dinner/${sundayRoast.id}`);
});

describe('a menu that is not a draft', () => {
  const cooking = startCooking(thanksgiving, [DEFAULT_OVEN], { now: getThanksgivingTime(11) });
  const atNoon = { ...UNLOCKED, now: getThanksgivingTime(12) };

  test.each([
    ['Keep it', true],
    ['Remove', false],
  ])('removing a dish that has started asks first, and %s is honored', async (choice, isKept) => {
    const app = await openMenuEditor(cooking, atNoon);
    await pressTopmostButtons('Move or remove Whole turkey', 'Remove from menu', choice);
    expect(listDishKeys(app).includes('whole-turkey')).toBe(isKept);
  });

  test('Undo returns a removed dish that had started at its original times', async () => {
    const app = await openMenuEditor(cooking, atNoon);
    const listStarts = () =>
      app.store
        .get(getPlanAtom(cooking.id))
        .steps.filter((step) => step.kind === 'recipe')
        .map((step) => step.plannedStart);
    const expectedStarts = listStarts();
    await pressTopmostButtons('Move or remove Whole turkey', 'Remove from menu', 'Remove', 'Undo');
    expect(listStarts()).toEqual(expectedStarts);
  });

  test('the serving time opens the Shift Preview while cooking', async () => {
    await openMenuEditor(cooking, atNoon);
    await pressTopmostButtons(/^Serving at/);
    expect(screen.getByRole('button', { name: 'Confirm 4:30 PM' })).toBeOnTheScreen();
  });

  test('a helper’s copy offers no edits', async () => {
    await openMenuEditor({ ...sundayRoast, membership: { helperId: 'sam', appliances: [DEFAULT_OVEN] } });
    expect(screen.queryAllByRole('button', { name: /^(Add|Move|Increase|Serving)/ })).toEqual([]);
  });
});
