import { fireEvent, screen, within } from '@testing-library/react-native';

import { getDinnerAtom } from '@/store/dinners';
import { createCookingThanksgiving, getStart, markDone } from '@/test/fixtures/cooking';
import { renderApp, settleApp } from '@/test/render-app';
import { getThanksgivingTime as getTime } from '@/test/times';

const cooking = createCookingThanksgiving();
const url = `/dinner/${cooking.id}/cook`;

function openCookMode(now, dinner = cooking, query = '') {
  return renderApp({ url: url + query, dinners: [dinner], now, isUnlocked: true });
}

function pressButton(name) {
  return settleApp(() => fireEvent.press(screen.getByRole('button', { name })));
}

function getStoredDinner(app) {
  return app.store.get(getDinnerAtom(cooking.id));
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
    const starts = ['Roast the turkey', 'Boil the potatoes'].map((title) => getStart(getStoredDinner(app), title));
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
    const starts = ['Make the gravy', 'Carve the turkey'].map((title) => getStart(getStoredDinner(app), title));
    expect(starts).toEqual([getTime(15, 40), getTime(15, 45)]);
  });

  test('the cook is told that dinner has moved', async () => {
    await openCookMode(getTime(15));
    await pressButton('+10 min');
    expect(screen.getByText('Dinner is now at 4:10 PM.')).toBeOnTheScreen();
  });

  test('Undo restores the times', async () => {
    const app = await openCookMode(getTime(15));
    await pressButton('+10 min');
    await pressButton(/^Undo/);
    expect(getStart(getStoredDinner(app), 'Carve the turkey')).toBe(getTime(15, 35));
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
  expect(getStart(getStoredDinner(app), 'Rest the turkey')).toBe(getTime(15, 15));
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
