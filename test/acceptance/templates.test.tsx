import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { dinnersAtom } from '@/store/dinners';
import { getPlanAtom } from '@/store/plans';
import { getStoredDinner } from '@/test/drivers/app-state';
import { buyUnlock, pickTime, pressTopmostButtons } from '@/test/drivers/controls';

import { renderApp, settleApp } from '../render-app';
import { getThanksgivingTime, THANKSGIVING_SERVE_AT } from '../times';

const USE_SUNDAY_ROAST = 'Use this menu, Sunday roast';

it('reaches a clash-free Sunday roast in five taps from first launch', async () => {
  const app = await renderApp();
  await pressTopmostButtons('From template', USE_SUNDAY_ROAST, 'See timeline', 'Fix everything', 'Confirm');

  const { id } = getStoredDinner(app);
  expect(app.getPathname()).toBe(`/dinner/${id}/timeline`);
  expect(app.store.get(getPlanAtom(id))?.clashes).toEqual([]);
});

it.each([
  [false, ['Sunday roast', 'Thanksgiving', 'Christmas', 'Easter']],
  [true, ['Thanksgiving', 'Christmas', 'Easter', 'Sunday roast']],
])('orders the templates for isUnlocked = %s', async (isUnlocked, expectedNames) => {
  await renderApp({ url: '/templates', isUnlocked });
  const labels = screen.getAllByRole('button', { name: /^Preview/ }).map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(expectedNames.map((name) => `Preview ${name}`));
});

it('stores one dinner for a double tap', async () => {
  const app = await renderApp({ url: '/templates' });
  const button = screen.getByRole('button', { name: USE_SUNDAY_ROAST });
  fireEvent.press(button);
  fireEvent.press(button);
  await settleApp();
  expect(app.store.get(dinnersAtom)).toHaveLength(1);
});

it('applies a template again on a later visit', async () => {
  const app = await renderApp({ url: '/templates' });
  await pressTopmostButtons(USE_SUNDAY_ROAST, 'Back', 'New dinner', /^From template/, USE_SUNDAY_ROAST);
  expect(app.store.get(dinnersAtom)).toHaveLength(2);
});

it.each([
  ['the list', [USE_SUNDAY_ROAST]],
  ['the preview', ['Preview Sunday roast', USE_SUNDAY_ROAST]],
])('returns to Dinners from a dinner that was created in %s', async (_, buttonNames) => {
  const app = await renderApp({ url: '/templates' });
  await pressTopmostButtons(...buttonNames, 'Back');
  expect(app.getPathname()).toBe('/');
  expect(router.canDismiss()).toBe(false);
});

describe('a locked template', () => {
  const url = '/template/thanksgiving';

  it('shows its dishes and timeline to a free user', async () => {
    await renderApp({ url });
    expect(screen.getByRole('button', { name: 'Serving at 4:00 PM, Thursday, Nov 25' })).toBeOnTheScreen();
    expect(screen.getByText('Cornbread dressing')).toBeOnTheScreen();
    expect(screen.getByText('Move the turkey to the fridge to thaw')).toBeOnTheScreen();
  });

  it.each([url, '/templates'])('opens Unlock from %s and stores nothing', async (startUrl) => {
    const app = await renderApp({ url: startUrl });
    await pressTopmostButtons('Unlock to use, Thanksgiving');
    expect(app.getPathname()).toBe('/unlock');
    expect(app.store.get(dinnersAtom)).toEqual([]);
  });

  it.each([url, '/templates'])('is applied from %s after the purchase, with its oven clash', async (startUrl) => {
    const app = await renderApp({ url: startUrl });
    await pressTopmostButtons('Unlock to use, Thanksgiving');
    await buyUnlock();

    const dinner = getStoredDinner(app);
    expect(app.getPathname()).toBe(`/dinner/${dinner.id}`);
    expect(dinner.serveAt).toBe(THANKSGIVING_SERVE_AT);
    expect(app.store.get(getPlanAtom(dinner.id))?.clashes[0]?.kind).toBe('temperature');
  });
});

it('applies the serving time that was picked in the preview', async () => {
  const app = await renderApp({ url: '/template/sunday-roast' });
  await pressTopmostButtons(/^Serving at/);
  await pickTime(getThanksgivingTime(13));
  await pressTopmostButtons(USE_SUNDAY_ROAST);
  expect(getStoredDinner(app).serveAt).toBe(getThanksgivingTime(13));
});

it('warns when the holiday is too close for the thaw', async () => {
  await renderApp({ url: '/template/thanksgiving', now: getThanksgivingTime(-36) });
  expect(screen.getByText('Too late to thaw in the fridge')).toBeOnTheScreen();
});

it('explains a link to an unknown template', async () => {
  await renderApp({ url: '/template/brunch' });
  expect(screen.getByText('We don’t have that menu')).toBeOnTheScreen();
});
