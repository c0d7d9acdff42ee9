import { screen } from '@testing-library/react-native';

import { removeDish } from '@/lib/editing';
import { appliancesAtom } from '@/store/settings';
import { getStoredDinner, getStoredDish } from '@/test/drivers/app-state';
import { buyUnlock, pressTopmostButtons, pressTopmostControl, typeText } from '@/test/drivers/controls';
import { openDishEditor, openMenuEditor } from '@/test/drivers/editors';
import { createDishForDinner } from '@/test/fixtures/editing';
import { createTemplateDinner } from '@/test/fixtures/menus';

import { renderApp } from '../render-app';

const fourDishes = createTemplateDinner('sunday-roast');
const threeDishes = removeDish(fourDishes, fourDishes.dishes[3].id);

async function addDinnerRolls() {
  await pressTopmostButtons(/^Add dish/);
  await typeText('Search dishes', 'dinner rolls');
  await pressTopmostControl('checkbox', /^Dinner rolls/);
}

describe('the dish limit of the free tier', () => {
  test('a fifth dish opens Unlock and is not added', async () => {
    const app = await openMenuEditor(fourDishes);
    await addDinnerRolls();
    expect(screen.getByRole('heading', { name: 'Unlock Ovenbell' })).toBeOnTheScreen();
    expect(getStoredDinner(app).dishes).toHaveLength(4);
  });

  test('the fifth dish is added after the purchase', async () => {
    const app = await openMenuEditor(fourDishes);
    await addDinnerRolls();
    await buyUnlock();
    expect(getStoredDish(app, 'dinner-rolls')).toBeDefined();
  });

  test('a fourth dish is free', async () => {
    const app = await openMenuEditor(threeDishes);
    await addDinnerRolls();
    expect(getStoredDish(app, 'dinner-rolls')).toBeDefined();
  });

  test('a copy of a dish counts as a fifth', async () => {
    const app = await openMenuEditor(fourDishes);
    await pressTopmostButtons('Move or remove Gravy', /^Add another/);
    expect([app.getPathname(), getStoredDinner(app).dishes.length]).toEqual(['/unlock', 4]);
  });
});

describe('the Menu Editor', () => {
  test('the guest count changes only after the purchase', async () => {
    const app = await openMenuEditor(fourDishes);
    await pressTopmostButtons('Increase guests, locked');
    const lockedCount = getStoredDinner(app).guests;
    await buyUnlock();
    expect([lockedCount, getStoredDinner(app).guests]).toEqual([6, 7]);
  });

  test.each([
    [/^Add a course.*locked$/, 'Course name'],
    [/^Add a helper.*locked$/, 'Helper’s name'],
  ])('%s opens its form after the purchase', async (buttonName, fieldLabel) => {
    await openMenuEditor(fourDishes);
    await pressTopmostButtons(buttonName);
    await buyUnlock();
    expect(screen.getByLabelText(fieldLabel)).toBeOnTheScreen();
  });

  test.each([
    ['Add dish', 'Write your own, locked', 'dish/new'],
    ['Add dish', 'Import a recipe, locked', 'import'],
    ['Dinner options', /^Shopping list/, 'shopping'],
    ['Dinner options', /^Cook together/, 'together'],
  ])('%s, %s continues to its screen after the purchase', async (menuName, itemName, path) => {
    const app = await openMenuEditor(threeDishes);
    await pressTopmostButtons(menuName, itemName);
    await buyUnlock();
    expect(app.getPathname()).toBe(`/dinner/${threeDishes.id}/${path}`);
  });

  test('duplicating a holiday menu opens Unlock', async () => {
    const app = await openMenuEditor({ ...threeDishes, templateId: 'easter' });
    await pressTopmostButtons('Dinner options', /^Duplicate/);
    expect(app.getPathname()).toBe('/unlock');
  });
});

describe('the Dish Editor', () => {
  test('a link to a new custom dish shows the offer', async () => {
    await renderApp({ url: `/dinner/${threeDishes.id}/dish/new`, dinners: [threeDishes] });
    expect(screen.getByRole('heading', { name: 'Unlock Ovenbell' })).toBeOnTheScreen();
  });

  test('a reverse sear is chosen after the purchase, and typed text survives', async () => {
    const app = await openDishEditor(
      { ...threeDishes, dishes: [createDishForDinner('prime-rib', threeDishes)] },
      'prime-rib'
    );
    await typeText('Weight', '9');
    await pressTopmostButtons(/^Method/, /^Reverse sear.*locked$/);
    await buyUnlock();
    await pressTopmostButtons('Save dish');
    expect(getStoredDish(app, 'prime-rib')).toMatchObject({ method: 'reverseSear', weightLb: 9 });
  });

  test('make ahead is turned on after the purchase', async () => {
    const app = await openDishEditor(fourDishes, 'roast-potatoes');
    await pressTopmostControl('switch', /^Make ahead.*locked$/);
    await buyUnlock();
    await pressTopmostButtons('Save dish');
    expect(getStoredDish(app, 'roast-potatoes').makeAhead).toBe(true);
  });

  test.each([
    [/^Air fryer.*locked$/, 'airFryer'],
    [/^Another oven.*locked$/, 'oven'],
  ])('%s joins the kitchen and takes the dish after the purchase', async (optionName, kind) => {
    const app = await openDishEditor(fourDishes, 'roast-potatoes');
    await pressTopmostButtons(/^Appliance/, optionName);
    await buyUnlock();
    await pressTopmostButtons('Save dish');
    expect(app.store.get(appliancesAtom)[1]).toMatchObject({
      kind,
      id: getStoredDish(app, 'roast-potatoes').applianceId,
    });
  });

  test.each([
    [/^Course.*locked$/, 'Add a course'],
    [/^Who makes it.*locked$/, 'Add a helper'],
  ])('%s opens its choices after the purchase', async (rowName, optionName) => {
    await openDishEditor(fourDishes, 'gravy');
    await pressTopmostButtons(rowName);
    await buyUnlock();
    expect(screen.getByRole('button', { name: optionName })).toBeOnTheScreen();
  });
});
