import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pushBackDinner } from '@/lib/cooking';
import { getStoredDinner } from '@/test/drivers/app-state';
import { pressButton } from '@/test/drivers/controls';
import { createCookingThanksgiving, getStepByTitle, getStepStart, markDone } from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';
import { renderApp, settleApp } from '@/test/render-app';
import { getThanksgivingTime as getTime } from '@/test/times';

const cooking = createCookingThanksgiving();
const url = `/dinner/${cooking.id}/cook`;

function openCookMode(now, dinner = cooking, query = '') {
  return renderApp({ url: url + query, dinners: [dinner], now, isUnlocked: true });
}

describe('acceptance check 7: push back 30 minutes mid-cook', () => {
  test('the preview shows the roast waiting at its next pause', async () => {
    await openCookMode(getTime(12));
    await pressButton('Push dinner back');
    expect(screen.getByText('Comes out as planned, then rests 30 min longer')).toBeOnTheScreen();
    expect(screen.getByText('Waits')).toBeOnTheScreen();
  });

  test('the preview lists old and new times', async () => {
    await openCookMode(getTime(12));
    await pressButton('Push dinner back');
    expect(screen.getByLabelText('Boil the potatoes, from 3:00 to 3:30')).toBeOnTheScreen();
  });

  test('Confirm shifts pending dishes by 30 minutes and leaves the roast', async () => {
    const app = await openCookMode(getTime(12));
    await pressButton('Push dinner back');
    await pressButton('Confirm 4:30 PM');
    const starts = ['Roast the turkey', 'Boil the potatoes'].map((title) => getStepStart(getStoredDinner(app), title));
    expect(starts).toEqual([getTime(11, 34), getTime(15, 30)]);
  });

  test('Cancel changes nothing', async () => {
    const app = await openCookMode(getTime(12));
    await pressButton('Push dinner back');
    await pressButton('Cancel');
    expect(getStoredDinner(app)).toEqual(cooking);
  });
});

describe('acceptance check 8: +10 at the turkey check', () => {
  test('gravy and carving move 10 minutes later', async () => {
    const app = await openCookMode(getTime(15));
    await pressButton('+10 min');
    const starts = ['Make the gravy', 'Carve the turkey'].map((title) => getStepStart(getStoredDinner(app), title));
    expect(starts).toEqual([getTime(15, 40), getTime(15, 45)]);
  });

  test('the notice that dinner has moved outlasts a toast', async () => {
    await openCookMode(getTime(15));
    await pressButton('+10 min');
    await settleApp(() => jest.advanceTimersByTime(60_000));
    expect(screen.getByText('Dinner is now at 4:10 PM')).toBeOnTheScreen();
  });

  test('OK dismisses the notice', async () => {
    await openCookMode(getTime(15));
    await pressButton('+10 min');
    await pressButton('OK');
    expect(screen.queryByText(/^Dinner is now at/)).not.toBeOnTheScreen();
  });

  test('Undo restores the times', async () => {
    const app = await openCookMode(getTime(15));
    await pressButton('+10 min');
    await pressButton(/^Undo/);
    expect(getStepStart(getStoredDinner(app), 'Carve the turkey')).toBe(getTime(15, 35));
  });
});

test('after a restart, a step that ran out 10 minutes ago is overdue and not done', async () => {
  const app = await openCookMode(getTime(11, 14));
  await app.setTime(getTime(11, 44));
  await app.restart(url);
  expect(screen.getByRole('button', { name: 'Prepare the turkey, 10 min over' })).toBeOnTheScreen();
});

test('the countdown follows the clock', async () => {
  const app = await openCookMode(getTime(12));
  await app.setTime(getTime(12) + 12_000);
  expect(within(screen.getByRole('timer')).getByText('2:59:48')).toBeOnTheScreen();
});

test('a late check asks before it moves the plan', async () => {
  const app = await openCookMode(getTime(15, 15));
  await pressButton('Done, it’s 165°F');
  await pressButton(/^I just finished/);
  expect(getStepStart(getStoredDinner(app), 'Rest the turkey')).toBe(getTime(15, 15));
});

describe('accidental taps', () => {
  test('a double tap on Done completes one step', async () => {
    const app = await openCookMode(getTime(11, 20));
    await pressButton('Done');
    await pressButton('Done');
    expect(getStepByTitle(getStoredDinner(app), 'Prepare the turkey').doneAt).toBeNull();
  });

  test('a tap at the moment a check comes due does not pass it', async () => {
    const app = await openCookMode(getTime(14, 59));
    await app.setTime(getTime(15));
    await pressButton('Done, it’s 165°F');
    expect(getStepByTitle(getStoredDinner(app), 'Check the turkey').doneAt).toBeNull();
  });

  test('one tap does not cut the roast short', async () => {
    const app = await openCookMode(getTime(12));
    await pressButton('Check it early');
    expect(getStoredDinner(app)).toEqual(cooking);
  });

  test('confirming the early check opens it', async () => {
    await openCookMode(getTime(12));
    await pressButton('Check it early');
    await pressButton('Check now');
    expect(screen.getByRole('heading', { name: 'Check the turkey' })).toBeOnTheScreen();
  });
});

test('a picked time after midnight pushes a late dinner into the next day', async () => {
  const lateDinner = pushBackDinner(cooking, OVENS, { serveAt: getTime(23), now: getTime(9) });
  const app = await openCookMode(getTime(9), lateDinner);
  await pressButton('Push dinner back');
  await pressButton('Pick a time');
  await settleApp(() => fireEvent(screen.getByTestId('date-time-picker'), 'change', getTime(0, 30)));
  if (Platform.OS === 'ios') await pressButton('Done');
  await pressButton('Confirm 12:30 AM');
  expect(getStoredDinner(app).serveAt).toBe(getTime(24, 30));
});

test('the Timeline entry of the menu returns to the Timeline that opened Cook Mode', async () => {
  const app = await renderApp({
    url: `/dinner/${cooking.id}/timeline`,
    dinners: [cooking],
    now: getTime(12),
    isUnlocked: true,
  });
  await pressButton('Back to cooking');
  await pressButton('More');
  await pressButton('Timeline');
  await pressButton('Back');
  expect(app.getPathname()).toBe('/');
});

test.each(['day-before', 'share', 'together'])('the %s screen leads back to Cook Mode', async (path) => {
  const app = await renderApp({
    url: `/dinner/${cooking.id}/${path}`,
    dinners: [cooking],
    now: getTime(12),
    isUnlocked: true,
  });
  await pressButton('Back to cooking');
  expect(app.getPathname()).toBe(url);
});

test('the link of an alarm shows its step large', async () => {
  const roast = cooking.dishes.flatMap((dish) => dish.steps).find((step) => step.title === 'Roast the turkey');
  await openCookMode(getTime(13, 5), cooking, `?stepId=${roast.id}`);
  expect(screen.getByRole('heading', { name: 'Roast the turkey' })).toBeOnTheScreen();
});

test('the screen stays awake while cooking', async () => {
  const app = await openCookMode(getTime(12));
  expect(app.services.keepAwake.lockCount).toBe(1);
});

test('stopping ends the step alarms', async () => {
  const app = await openCookMode(getTime(12));
  await pressButton('More');
  await pressButton('Stop cooking');
  await pressButton('Stop cooking');
  expect(app.services.alarmScheduler.getPending().filter((alarm) => alarm.critical)).toEqual([]);
});

test('the served screen names the first dish to put away', async () => {
  await openCookMode(
    getTime(16),
    markDone(markDone(cooking, 'Check the turkey', getTime(15, 2)), 'Check the dressing', getTime(15, 42))
  );
  expect(screen.getByText('Put away the turkey by 5:05 PM')).toBeOnTheScreen();
});

test('the bar above the tabs leads back to Cook Mode', async () => {
  const app = await renderApp({ dinners: [cooking], now: getTime(12), isUnlocked: true });
  await pressButton(/^Back to cooking/);
  expect(app.getPathname()).toBe(url);
});
