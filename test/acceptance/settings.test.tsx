import { screen } from '@testing-library/react-native';

import { createSampleDinner } from '@/dev/sample-dinners';
import { moveDishToAppliance } from '@/lib/editing';
import { DEFAULT_OVEN } from '@/lib/model';
import { savedDishesAtom } from '@/store/saved-dishes';
import { appliancesAtom, settingsAtom } from '@/store/settings';
import { getStoredDish } from '@/test/drivers/app-state';
import { buyUnlock, pressTopmostButtons, pressTopmostControl, typeText } from '@/test/drivers/controls';
import { createEmptyDish } from '@/test/fixtures/editing';

import { renderApp } from '../render-app';
import type { TestSetup } from '../start-app';
import { THANKSGIVING_SERVE_AT } from '../times';

const garageOven = { ...DEFAULT_OVEN, id: 'garage', name: 'Garage oven' };
const twoOvenSetup = { isUnlocked: true, settings: { appliances: [DEFAULT_OVEN, garageOven] } };

function openSettings(setup: TestSetup = {}) {
  return renderApp({ url: '/settings', ...setup });
}

describe('an oven', () => {
  it('keeps its name, type, offset and rack slots after a restart', async () => {
    const app = await openSettings();
    await pressTopmostButtons(/^Main oven/, 'Increase rack slots');
    await pressTopmostControl('radio', 'Gas');
    await typeText('Name', ' Old  range ');
    await typeText('Offset', ' −15 ');
    await pressTopmostButtons(/^Save$/);

    await app.restart('/settings');
    expect(screen.getByRole('button', { name: 'Old range, Gas · runs 15°F cool · 5 slots' })).toBeOnTheScreen();
  });

  it('shows the dial setting for the typed offset', async () => {
    await openSettings();
    await pressTopmostButtons(/^Main oven/);
    await typeText('Offset', '+25');
    expect(screen.getByText('For a 350°F recipe, you’ll set the dial to 325°F.')).toBeOnTheScreen();
  });

  it.each(['51', '-51', '12.5', 'hot', ''])('refuses the offset "%s" and keeps the text', async (text) => {
    const app = await openSettings();
    await pressTopmostButtons(/^Main oven/);
    await typeText('Offset', text);
    await pressTopmostButtons(/^Save$/);

    expect(screen.getByText('Enter a whole number from -50 to 50°F.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Offset')).toHaveDisplayValue(text);
    expect(app.store.get(appliancesAtom)).toEqual([DEFAULT_OVEN]);
  });

  it.each([
    [' ', 'Give it a name.'],
    [' GARAGE  oven', 'Another appliance has this name. Pick a different one.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await openSettings(twoOvenSetup);
    await pressTopmostButtons(/^Main oven/);
    await typeText('Name', name);
    await pressTopmostButtons(/^Save$/);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('adding an appliance', () => {
  it.each([
    ['Add an oven', 'oven'],
    ['Add an air fryer', 'airFryer'],
    ['Add a microwave', 'microwave'],
  ])('"%s" opens Unlock and continues after the purchase', async (label, kind) => {
    const app = await openSettings();
    await pressTopmostButtons(`${label}, locked`);
    expect(app.getPathname()).toBe('/unlock');

    await buyUnlock();
    await pressTopmostButtons(/^Add$/);
    expect(app.store.get(appliancesAtom).map((appliance) => appliance.kind)).toEqual(['oven', kind]);
  });

  it('stops at three ovens', async () => {
    await openSettings(twoOvenSetup);
    await pressTopmostButtons('Add an oven', /^Add$/);
    expect(screen.queryByRole('button', { name: 'Add an oven' })).not.toBeOnTheScreen();
  });
});

describe('deleting an appliance', () => {
  it('names the dishes that move, and moves them', async () => {
    const dinner = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);
    const dishes = dinner.dishes.map((dish) =>
      dish.catalogKey === 'dinner-rolls' ? moveDishToAppliance(dish, garageOven) : dish
    );
    const app = await openSettings({ ...twoOvenSetup, dinners: [{ ...dinner, dishes }] });
    await pressTopmostButtons(/^Garage oven/, 'Delete Garage oven');
    expect(screen.getByText(/^Dinner rolls will move to Main oven\./)).toBeOnTheScreen();

    await pressTopmostButtons(/^Delete$/);
    expect(app.store.get(appliancesAtom)).toEqual([DEFAULT_OVEN]);
    expect(getStoredDish(app, 'dinner-rolls')?.applianceId).toBe(DEFAULT_OVEN.id);
  });

  it('is not offered for the main oven', async () => {
    await openSettings(twoOvenSetup);
    await pressTopmostButtons(/^Main oven/);
    expect(screen.queryByRole('button', { name: /^Delete/ })).not.toBeOnTheScreen();
  });
});

it.each([
  ['radio', 'Winter', { season: 'winter' }],
  ['radio', 'Dark', { appearance: 'dark' }],
  ['switch', /^Tips/, { showsTips: false }],
])('stores the %s %s for a free user', async (role, name, expectedSettings) => {
  const app = await openSettings();
  await pressTopmostControl(role, name);
  expect((await app.restart()).store.get(settingsAtom)).toMatchObject(expectedSettings);
});

it('deletes a saved dish', async () => {
  const records = { 'saved-dishes': JSON.stringify({ version: 1, data: [createEmptyDish()] }) };
  const app = await openSettings({ isUnlocked: true, records });
  await pressTopmostButtons(/^Saved dishes/, 'Delete Roast duck', /^Delete$/);
  expect(app.store.get(savedDishesAtom)).toEqual([]);
});
