import { fireEvent, screen } from '@testing-library/react-native';

import { configureDish } from '@/lib/catalog';
import { startCooking } from '@/lib/cooking';
import { addStep, replaceDish } from '@/lib/editing';
import { CUSTOM_CATALOG_KEY, DEFAULT_OVEN, MAX_STEP_COUNT } from '@/lib/model';
import { DAY_MIN } from '@/lib/time';
import { getStoredDinner, getStoredDish } from '@/test/drivers/app-state';
import { pressTopmostButtons, pressTopmostControl, typeText } from '@/test/drivers/controls';
import { openDishEditor, openMenuEditor } from '@/test/drivers/editors';
import { getCatalogStep } from '@/test/fixtures/catalog';
import { createEmptyDinner, createId, expectEdited, STEP_VALUES } from '@/test/fixtures/editing';
import { createTemplateDinner } from '@/test/fixtures/menus';

import { renderApp, settleApp } from '../render-app';
import { getThanksgivingTime } from '../times';

const UNLOCKED = { isUnlocked: true };
const thanksgiving = createTemplateDinner('thanksgiving');
const sundayRoast = createTemplateDinner('sunday-roast');

const openTurkey = () => openDishEditor(thanksgiving, 'whole-turkey', UNLOCKED);
const getStoredStep = (app, key) => getCatalogStep(getStoredDish(app, 'whole-turkey'), key);

describe('weight', () => {
  test.each(['16,5', ' 16.5 '])('"%s" is saved as 16.5 lb', async (text) => {
    const app = await openTurkey();
    await typeText('Weight', text);
    await pressTopmostButtons('Save dish');
    expect(getStoredDish(app, 'whole-turkey').weightLb).toBe(16.5);
  });

  test.each(['0.4', '31', 'heavy', ''])('"%s" is refused and stays in the field', async (text) => {
    await openTurkey();
    await typeText('Weight', text);
    await pressTopmostButtons('Save dish');
    expect(screen.getByText('Enter a number from 0.5 to 30 lb.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text);
  });

  test('saving a new weight replans the dinner', async () => {
    await openMenuEditor(thanksgiving, UNLOCKED);
    await pressTopmostButtons(/^Whole turkey/);
    await typeText('Weight', '20');
    await pressTopmostButtons('Save dish');
    expect(screen.getByText('10:26 AM')).toBeOnTheScreen();
  });

  test('one tap plans for the long end of the federal chart', async () => {
    const app = await openTurkey();
    await pressTopmostButtons('Plan for 4 hr 15 min', 'Save dish');
    expect(getStoredStep(app, 'cook').durationMin).toBe(255);
  });

  test('another dish type brings its own weight', async () => {
    await openTurkey();
    await pressTopmostButtons(/^Dish type/);
    await pressTopmostControl('radio', 'Beef tenderloin');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('6');
  });
});

describe('steps', () => {
  test.each([
    ['Time', '2000', 'The maximum is 1440 min, so that will be saved.', { durationMin: 1440 }],
    ['Time', '0', 'The minimum is 1 min, so that will be saved.', { durationMin: 1 }],
    ['Temperature', '600', 'The maximum is 550°F, so that will be saved.', { tempF: 550 }],
    ['Temperature', '100', 'The minimum is 150°F, so that will be saved.', { tempF: 150 }],
  ])('%s %s is clamped, and the field says so', async (label, text, hint, expected) => {
    const app = await openTurkey();
    await pressTopmostButtons(/^Roast the turkey/);
    await typeText(label, text);
    expect(screen.getByText(hint)).toBeOnTheScreen();
    await pressTopmostButtons('Update step', 'Save dish');
    expect(getStoredStep(app, 'cook')).toMatchObject(expected);
  });

  test('an oven below 325 °F warns about raw meat', async () => {
    await openTurkey();
    await pressTopmostButtons(/^Roast the turkey/);
    await typeText('Temperature', '300');
    expect(screen.getByText('Too cool for raw meat')).toBeOnTheScreen();
  });

  test('a thaw is edited in days', async () => {
    const app = await openTurkey();
    await pressTopmostButtons(/to thaw/);
    await typeText('Time', '5');
    await pressTopmostButtons('Update step', 'Save dish');
    expect(getStoredStep(app, 'thaw').durationMin).toBe(5 * DAY_MIN);
  });

  test('an edited step can be reset', async () => {
    const app = await openTurkey();
    await pressTopmostButtons(/^Roast the turkey/);
    await typeText('Time', '240');
    await pressTopmostButtons('Update step', /^Roast the turkey.*Edited$/, 'Reset to the recipe', 'Save dish');
    expect(getStoredStep(app, 'cook').durationMin).toBe(206);
  });

  test('the thermometer check offers no removal', async () => {
    await openTurkey();
    await pressTopmostButtons(/^Check the turkey/);
    expect(screen.queryByRole('button', { name: 'Remove step' })).toBeNull();
  });

  test('a drop before the thermometer check is refused', async () => {
    await openTurkey();
    const list = screen.UNSAFE_root.findAll(({ props }) => props.onDragEnd && props.data?.length === 5)[0];
    const [prepare, roast, check, rest, carve] = list.props.data;
    await settleApp(() =>
      fireEvent(list, 'dragEnd', { data: [prepare, roast, rest, check, carve], fromIndex: 3, toIndex: 2 })
    );
    expect(screen.getByText('The thermometer check has to stay right after the cooking.')).toBeOnTheScreen();
  });

  test('a 51st step is refused with the limit', async () => {
    let gravy = sundayRoast.dishes[3];
    while (gravy.steps.length < MAX_STEP_COUNT) gravy = expectEdited(addStep(gravy, STEP_VALUES, createId));
    await openDishEditor(replaceDish(sundayRoast, gravy), 'gravy');
    await pressTopmostButtons('Add step');
    expect(screen.getByText('A dish can have up to 50 steps. Remove one to add another.')).toBeOnTheScreen();
  });

  test('only steps that have not started can be moved or removed', async () => {
    const cooking = startCooking(thanksgiving, [DEFAULT_OVEN], { now: getThanksgivingTime(11) });
    await openDishEditor(cooking, 'whole-turkey', { ...UNLOCKED, now: getThanksgivingTime(12) });
    const labels = screen
      .getAllByRole('button', { name: /^Move or remove/ })
      .map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Move or remove Rest the turkey', 'Move or remove Carve the turkey']);
  });
});

test('a dish that has started is removed only after a confirmation', async () => {
  const cooking = startCooking(thanksgiving, [DEFAULT_OVEN], { now: getThanksgivingTime(11) });
  const app = await openDishEditor(cooking, 'whole-turkey', { ...UNLOCKED, now: getThanksgivingTime(12) });
  await pressTopmostButtons('Remove from menu');
  expect(getStoredDish(app, 'whole-turkey')).toBeDefined();
  await pressTopmostButtons('Remove');
  expect(getStoredDish(app, 'whole-turkey')).toBeUndefined();
});

describe('leaving with unsaved edits', () => {
  test.each([
    ['Keep editing', /\/dish\//],
    ['Discard', /^\/dinner\/[^/]+$/],
  ])('Back asks first, and %s is honored', async (choice, expectedPath) => {
    const app = await openMenuEditor(sundayRoast);
    await pressTopmostButtons(/^Whole chicken/);
    await typeText('Weight', '4');
    await pressTopmostButtons('Back', choice);
    expect(app.getPathname()).toMatch(expectedPath);
    expect(getStoredDinner(app)).toEqual(sundayRoast);
  });
});

test('a dish that a fix set to another temperature goes back to its recipe', async () => {
  const fixed = replaceDish(sundayRoast, configureDish(sundayRoast.dishes[1], { alternateTempF: 425 }));
  const app = await openDishEditor(fixed, 'roast-potatoes');
  await pressTopmostButtons('Go back to the recipe', 'Save dish');
  expect(getCatalogStep(getStoredDish(app, 'roast-potatoes'), 'cook').tempF).toBe(400);
});

test('a whole dish goes to a helper who is added on the spot', async () => {
  const app = await openDishEditor(sundayRoast, 'roast-potatoes', UNLOCKED);
  await pressTopmostButtons(/^Who makes it/, 'Add a helper');
  await typeText('Helper’s name', 'Sam');
  await pressTopmostButtons('Add helper', 'Save dish');
  const assigneeIds = new Set(getStoredDish(app, 'roast-potatoes').steps.map((step) => step.assigneeId));
  expect([...assigneeIds]).toEqual([getStoredDinner(app).helpers[0].id]);
});

describe('a custom dish', () => {
  const dinner = createEmptyDinner();
  const laterDinner = { ...createEmptyDinner(), serveAt: getThanksgivingTime(18) };

  async function startDuck() {
    const app = await renderApp({ url: `/dinner/${dinner.id}/dish/new`, dinners: [dinner, laterDinner], ...UNLOCKED });
    await typeText('Name', 'Duck');
    return app;
  }

  async function addRoastStep() {
    await pressTopmostButtons('Add step');
    await typeText('What to do', 'Roast the duck');
    await pressTopmostControl('radio', 'Oven');
    await typeText('Time', '90');
    await pressTopmostButtons('Add step');
  }

  test('without steps is refused', async () => {
    await startDuck();
    await pressTopmostButtons('Save dish');
    expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
  });

  test('marked as poultry ends with a check for 165 °F', async () => {
    const app = await startDuck();
    await addRoastStep();
    await pressTopmostButtons(/^Meat/);
    await pressTopmostControl('radio', /^Poultry/);
    await pressTopmostButtons('Save dish');
    expect(getStoredDish(app, CUSTOM_CATALOG_KEY).steps).toMatchObject([
      { title: 'Roast the duck', durationMin: 90, tempF: 350, passive: true },
      { title: 'Check the duck for 165°F', isThermometerCheck: true },
    ]);
  });

  test('takes a pasted list of ingredients', async () => {
    const app = await startDuck();
    await addRoastStep();
    await pressTopmostButtons('Add ingredients');
    await typeText('One on each line', 'For the glaze:\r\n 1½ Cups honey \n\n3 oranges');
    await pressTopmostButtons('Add to the dish', 'Save dish');
    expect(getStoredDish(app, CUSTOM_CATALOG_KEY).ingredients).toMatchObject([
      { qty: 1.5, unit: 'cup', name: 'honey' },
      { qty: 3, unit: '', name: 'oranges' },
    ]);
  });

  test('can be added to another dinner after a restart', async () => {
    const app = await startDuck();
    await addRoastStep();
    await pressTopmostButtons('Save dish');
    await app.restart(`/dinner/${laterDinner.id}`);
    await pressTopmostButtons('Add dish');
    await pressTopmostControl('checkbox', /^Duck/);
    await pressTopmostButtons(/^Done/);
    expect(screen.getByRole('button', { name: 'Duck, 1 hr 30 min at 350°F' })).toBeOnTheScreen();
  });
});
