import { screen } from '@testing-library/react-native';

import { createSampleDinner } from '@/dev/sample-dinners';
import { CAPABILITY_PRESETS } from '@/dev/stand-ins/alarm-scheduler';
import { startCooking } from '@/lib/cooking';
import { DEFAULT_OVEN } from '@/lib/model';
import { addCalendarDays, HOUR_MS } from '@/lib/time';
import { dinnersAtom } from '@/store/dinners';
import { getStoredDinner } from '@/test/drivers/app-state';
import { buyUnlock, pickTime, pressTopmostButtons, pressTopmostControl, typeText } from '@/test/drivers/controls';
import { createEmptyDinner } from '@/test/fixtures/editing';
import { createHelperCopy } from '@/test/fixtures/helpers';

import { renderApp } from '../render-app';
import { DEFAULT_NOW, getThanksgivingTime, THANKSGIVING_SERVE_AT } from '../times';

const thanksgiving = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);
const sundayRoast = createSampleDinner('sunday-roast', new Date(2027, 11, 5, 17, 30).getTime());
const cooking = startCooking(thanksgiving, [DEFAULT_OVEN], { now: getThanksgivingTime(9) });

it('acceptance check 1: a fresh install is empty and shows the New prompt', async () => {
  await renderApp();
  expect(screen.getByText('Plan your first dinner')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New dinner' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From template' })).toBeOnTheScreen();
});

it('acceptance check 10: a dinner created and edited offline is present after a restart', async () => {
  const app = await renderApp({ isOnline: false });
  await pressTopmostButtons('New dinner');
  await typeText('Dinner name', '  Friday   supper ');
  await pressTopmostButtons('Choose dishes', /^Add (a )?dish/);
  await pressTopmostControl('checkbox', /^Mashed potatoes/);
  await pressTopmostButtons(/^Done/);

  await app.restart();
  expect(screen.getByText('Friday supper')).toBeOnTheScreen();
  expect(screen.getByText('6 guests · 1 dish')).toBeOnTheScreen();
});

it('acceptance check 12: deleting a dinner removes it and cancels only its alarms', async () => {
  const app = await renderApp({ dinners: [cooking, sundayRoast], now: getThanksgivingTime(9) });
  const getAlarmDinnerIds = () => new Set(app.services.alarmScheduler.getPending().map((alarm) => alarm.dinnerId));
  expect(getAlarmDinnerIds()).toEqual(new Set([cooking.id, sundayRoast.id]));

  await pressTopmostButtons('Options for Thanksgiving', 'Delete dinner', /^Delete$/);
  expect(screen.queryByRole('button', { name: 'Options for Thanksgiving' })).not.toBeOnTheScreen();
  expect(getAlarmDinnerIds()).toEqual(new Set([sundayRoast.id]));
  expect((await app.restart()).store.get(dinnersAtom)).toEqual([sundayRoast]);
});

it('keeps a dinner whose deletion is cancelled', async () => {
  const app = await renderApp({ dinners: [thanksgiving] });
  await pressTopmostButtons('Options for Thanksgiving', 'Delete dinner', 'Cancel');
  expect(app.store.get(dinnersAtom)).toHaveLength(1);
});

it.each([[[]], [[sundayRoast]]])('reports unreadable records beside the readable dinners', async (dinners) => {
  await renderApp({ dinners, records: { 'dinner:x': '{', 'dinner:y': '{"version":99,"data":{}}' } });
  expect(screen.getByText('2 dinners couldn’t be opened')).toBeOnTheScreen();
  expect(screen.queryAllByText('Sunday roast')).toHaveLength(dinners.length);
});

describe('the list', () => {
  it('counts down to the first step as the clock advances', async () => {
    const app = await renderApp({ dinners: [thanksgiving, sundayRoast] });
    expect(screen.getByText('6 days 2 hr')).toBeOnTheScreen();
    await app.setTime(addCalendarDays(DEFAULT_NOW, 4));
    expect(screen.getByText('2 days 2 hr')).toBeOnTheScreen();
    expect(screen.getByText('Dec 5, 5:30 PM · starts in 16 days')).toBeOnTheScreen();
  });

  it.each([true, false])('shows the items left to buy only when unlocked: %s', async (isUnlocked) => {
    await renderApp({ dinners: [thanksgiving], isUnlocked });
    expect(screen.queryAllByText(/\d+ left to buy/)).toHaveLength(Number(isUnlocked));
  });

  it('promises a reminder when notifications are allowed', async () => {
    await renderApp({ dinners: [thanksgiving] });
    expect(screen.getByText('Sunday at 11:14 AM. We’ll remind you.')).toBeOnTheScreen();
  });

  it('promises no reminder when notifications are denied', async () => {
    await renderApp({ dinners: [thanksgiving], alarmCapability: CAPABILITY_PRESETS.inAppOnly });
    expect(screen.getByText('Sunday at 11:14 AM.')).toBeOnTheScreen();
  });

  it('lists an unfinished dinner as past on the next day', async () => {
    await renderApp({ dinners: [cooking], now: addCalendarDays(THANKSGIVING_SERVE_AT, 1) });
    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
    expect(screen.getByText('Nov 25 · 12 guests · 9 dishes')).toBeOnTheScreen();
  });

  it.each([
    { dinner: thanksgiving, now: DEFAULT_NOW, name: /^Thanksgiving, Serving/, path: '' },
    { dinner: thanksgiving, now: getThanksgivingTime(9), name: /^Behind by/, path: '/timeline' },
    { dinner: cooking, now: getThanksgivingTime(13), name: /^Cooking Right now/, path: '/cook' },
    { dinner: createEmptyDinner(), now: DEFAULT_NOW, name: /Add a dish/, path: '' },
    { dinner: createHelperCopy(thanksgiving, []), now: DEFAULT_NOW, name: /^Thanksgiving, Serving/, path: '/timeline' },
  ])('opens the dinner at "$path" from $name', async ({ dinner, now, name, path }) => {
    const app = await renderApp({ dinners: [dinner], now });
    await pressTopmostButtons(name);
    expect(app.getPathname()).toBe(`/dinner/${dinner.id}${path}`);
  });

  it('opens Join for a free user', async () => {
    const app = await renderApp({ dinners: [sundayRoast] });
    await pressTopmostButtons('New dinner', /^Join a dinner/);
    expect(app.getPathname()).toBe('/join');
  });
});

describe('Duplicate', () => {
  it('copies a free menu and opens the copy', async () => {
    const app = await renderApp({ dinners: [sundayRoast] });
    await pressTopmostButtons('Options for Sunday roast', 'Duplicate');
    expect(app.getPathname()).toBe(`/dinner/${app.store.get(dinnersAtom)[1]?.id}`);
  });

  it('copies a paid menu only after the purchase', async () => {
    const app = await renderApp({ dinners: [thanksgiving] });
    await pressTopmostButtons('Options for Thanksgiving', 'Duplicate, locked');
    expect(app.store.get(dinnersAtom)).toHaveLength(1);
    await buyUnlock();
    expect(app.store.get(dinnersAtom)).toHaveLength(2);
  });

  it('is not offered on a helper’s copy', async () => {
    await renderApp({ dinners: [createHelperCopy(thanksgiving, [])], isUnlocked: true });
    await pressTopmostButtons('Options for Thanksgiving');
    expect(screen.getByRole('button', { name: 'Leave dinner' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Duplicate' })).not.toBeOnTheScreen();
  });
});

describe('a blank dinner', () => {
  it('takes the picked serving time', async () => {
    const app = await renderApp();
    await pressTopmostButtons('New dinner', /^Serving at/);
    await pickTime(THANKSGIVING_SERVE_AT);
    await pressTopmostButtons('Choose dishes');
    expect(getStoredDinner(app).serveAt).toBe(THANKSGIVING_SERVE_AT);
  });

  it('refuses a blank name', async () => {
    const app = await renderApp();
    await pressTopmostButtons('New dinner');
    await typeText('Dinner name', '   ');
    await pressTopmostButtons('Choose dishes');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(app.store.get(dinnersAtom)).toEqual([]);
  });

  it('refuses a serving time in the past', async () => {
    await renderApp();
    await pressTopmostButtons('New dinner', /^Serving at/);
    await pickTime(DEFAULT_NOW - HOUR_MS);
    expect(screen.getByText(/That time has already passed/)).toBeOnTheScreen();
    expect(screen.getByText('Sunday, Nov 21')).toBeOnTheScreen();
  });
});
