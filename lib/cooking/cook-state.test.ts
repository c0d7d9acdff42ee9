import { createCookingThanksgiving, getCookStateAt, getStepByTitle, markDone } from '@/test/fixtures/cooking';
import { createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { resolveAllClashes } from '../scheduling';
import { startCooking } from './cooking-status';
import { pushBackDinner } from './push-back';

const dinner = createCookingThanksgiving();

function getStatus(title, now, subject = dinner) {
  return getCookStateAt(subject, now).statuses.get(getStepByTitle(subject, title).id);
}

test('a step becomes active at its planned start without any action', () => {
  expect(getStatus('Roast the turkey', getTime(11, 33))).toBe('pending');
  expect(getStatus('Roast the turkey', getTime(11, 34))).toBe('active');
});

test('a step that ran out 10 minutes ago is overdue and not done', () => {
  const { id, plannedEnd } = getStepByTitle(dinner, 'Prepare the turkey');
  const state = getCookStateAt(dinner, plannedEnd + 10 * 60_000);
  expect(state.statuses.get(id)).toBe('active');
  expect(state.overdue.map((step) => step.id)).toContain(id);
});

test('an ordinary step counts as done once it has been overdue for 45 minutes', () => {
  expect(getStatus('Prepare the turkey', getTime(12, 19))).toBe('done');
});

test('a thermometer check stays current hours after its time', () => {
  expect(getCookStateAt(dinner, getTime(20)).current.title).toMatch(/^Check the turkey/);
});

test.each(['Rest the turkey', 'Make the gravy', 'Bake the rolls', 'Turn the oven up', 'Serve up'])(
  '"%s" does not start before the turkey passes its check',
  (title) => {
    expect(getStatus(title, getTime(15, 50))).toBe('pending');
  }
);

test('a dish that needs neither the turkey nor its oven goes on during the check', () => {
  expect(getStatus('Mash the potatoes', getTime(15, 36))).toBe('active');
});

test('the rest starts after the check has passed', () => {
  expect(getStatus('Rest the turkey', getTime(15, 6), markDone(dinner, 'Check the turkey', getTime(15, 2)))).toBe(
    'active'
  );
});

test('taking a dish out leads the steps of its minute', () => {
  expect(getCookStateAt(markDone(dinner, 'Check the turkey', getTime(15, 2)), getTime(15, 5)).current.title).toBe(
    'Take out the turkey'
  );
});

test('dinner is served at the serving time once every check has passed', () => {
  const checked = markDone(markDone(dinner, 'Check the turkey', getTime(15, 2)), 'Check the dressing', getTime(15, 42));
  expect([getTime(15, 59), getTime(16)].map((now) => getCookStateAt(checked, now).isServed)).toEqual([false, true]);
});

test('a thaw that began days ago is not the current step', () => {
  expect(getCookStateAt(dinner, getTime(10)).current).toBeNull();
});

test('a wait that needs no action is never the next step', () => {
  const pushed = pushBackDinner(dinner, OVENS, { serveAt: getTime(16, 20), now: getTime(12) });
  const wait = getStepByTitle(pushed, 'Keep resting under foil');
  const passed = markDone(pushed, 'Check the turkey', getTime(15));
  expect(getCookStateAt(passed, wait.plannedStart - 1).next.id).not.toBe(wait.id);
});

test.each([
  ['Let the dough rise', 14, 20, 'active'],
  ['Let the dough rise', 14, 25, 'done'],
  ['Roast the turkey', 15, 2, 'done'],
  ['Simmer the cranberry', 13, 50, 'active'],
])('without Done, "%s" at %i:%i, after the next step has started, is %s', (title, hour, minute, expected) => {
  expect(getStatus(title, getTime(hour, minute))).toBe(expected);
});

test.each([
  [15, 46, false],
  [16, 1, false],
  [16, 3, true],
])('with puddings in the oven until 16:00, isServed at %i:%i is %s', (hour, minute, expected) => {
  const solved = resolveAllClashes(createTemplateDinner('christmas'), OVENS).dinner;
  const checked = markDone(startCooking(solved, OVENS, { now: getTime(9) }), 'Check the prime rib', getTime(14, 36));
  const served = markDone(checked, 'Serve up', getTime(15, 45));
  expect(getCookStateAt(served, getTime(hour, minute)).isServed).toBe(expected);
});
