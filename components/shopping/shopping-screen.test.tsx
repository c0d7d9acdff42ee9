import { fireEvent, screen } from '@testing-library/react-native';

import { scaleDinner } from '@/lib/catalog';
import { DEFAULT_OVEN } from '@/lib/model';
import { buildShoppingList, setItemChecked } from '@/lib/shopping';
import { pressButton } from '@/test/drivers/controls';
import { createMenu } from '@/test/fixtures/menus';
import { renderApp, settleApp } from '@/test/render-app';

const dinner = createMenu(['buttered-peas'], 8);
const url = `/dinner/${dinner.id}/shopping`;
const checkedDinner = buildShoppingList(dinner).reduce((result, item) => setItemChecked(result, item, true), dinner);

function openShopping(seededDinner = dinner, isUnlocked = true) {
  return renderApp({ url, dinners: [seededDinner], isUnlocked });
}

function getPeasRow() {
  return screen.getByRole('checkbox', { name: /^Frozen peas/ });
}

it('lists each item with its amount and dishes', async () => {
  await openShopping();
  expect(screen.getByRole('checkbox', { name: 'Frozen peas, 2 lb, Buttered peas' })).not.toBeChecked();
});

it('counts down as items are checked', async () => {
  await openShopping();
  await settleApp(() => fireEvent.press(getPeasRow()));
  expect(screen.getByText('2 left to buy')).toBeOnTheScreen();
});

it('keeps a check after a restart', async () => {
  const app = await openShopping();
  await settleApp(() => fireEvent.press(getPeasRow()));
  await app.restart(url);
  expect(getPeasRow()).toBeChecked();
});

it('undoes a mistaken check', async () => {
  await openShopping();
  await settleApp(() => fireEvent.press(getPeasRow()));
  await pressButton('Undo');
  expect(getPeasRow()).not.toBeChecked();
});

it('says when everything is bought', async () => {
  await openShopping(checkedDinner);
  expect(screen.getByText('All bought')).toBeOnTheScreen();
});

it('unchecks everything', async () => {
  await openShopping(checkedDinner);
  await pressButton('Uncheck all');
  expect(screen.getByText('3 left to buy')).toBeOnTheScreen();
});

it('unchecks an item whose amount has grown and says what is already bought', async () => {
  await openShopping(scaleDinner(checkedDinner, 16));
  expect(screen.getByRole('checkbox', { name: /^Frozen peas, 4 lb.*have 2 lb$/ })).not.toBeChecked();
});

it('shares the list as text', async () => {
  const app = await openShopping();
  await pressButton('Share the list');
  expect(app.services.shareSheet.texts).toEqual([
    { title: 'Shopping for Dinner', text: expect.stringContaining('☐ Frozen peas: 2 lb') },
  ]);
});

it('reports a failed share', async () => {
  const app = await openShopping();
  app.services.shareSheet.isFailing = true;
  await pressButton('Share the list');
  expect(screen.getByText(/^Couldn’t share the list/)).toBeOnTheScreen();
});

it('explains an empty list', async () => {
  await openShopping({ ...dinner, dishes: [] });
  expect(screen.getByText('Nothing to buy yet')).toBeOnTheScreen();
});

it('shows the list to a free user only after the purchase', async () => {
  await openShopping(dinner, false);
  expect(screen.queryByText('Frozen peas')).toBeNull();
  await pressButton(/^Unlock for/);
  expect(getPeasRow()).toBeOnTheScreen();
});

it('is read-only on a helper’s copy', async () => {
  await openShopping({ ...dinner, membership: { helperId: 'helper', appliances: [DEFAULT_OVEN] } }, false);
  expect(screen.getByText('Frozen peas')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
