import { createCookingThanksgiving, getCookStateAt, getStepStart, markDone } from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { pushBackDinner } from './push-back';
import { undoChange } from './undo-change';

const dinner = createCookingThanksgiving();

test('Undo right after a push back restores the times', () => {
  const pushed = pushBackDinner(dinner, OVENS, { serveAt: getTime(16, 30), now: getTime(12) });
  const restored = undoChange(pushed, OVENS, { previous: dinner, now: getTime(12, 1) });
  expect([restored.serveAt, getStepStart(restored, 'Boil the potatoes')]).toEqual([getTime(16), getTime(15)]);
});

test('a late Undo keeps the real start of a step that began meanwhile', () => {
  const pushed = pushBackDinner(dinner, OVENS, { serveAt: getTime(16, 10), now: getTime(11) });
  const restored = undoChange(pushed, OVENS, { previous: dinner, now: getTime(11, 50) });
  expect(getStepStart(restored, 'Roast the turkey')).toBe(getTime(11, 44));
});

test('Undo of a passed check makes it current again', () => {
  const restored = undoChange(markDone(dinner, 'Check the turkey', getTime(15, 2)), OVENS, {
    previous: dinner,
    now: getTime(15, 7),
  });
  expect(getCookStateAt(restored, getTime(15, 7)).current.title).toMatch(/^Check the turkey/);
});

test('Undo of an early Done returns the roast to its full time', () => {
  const restored = undoChange(markDone(dinner, 'Roast the turkey', getTime(12)), OVENS, {
    previous: dinner,
    now: getTime(12, 2),
  });
  expect(getStepStart(restored, 'Check the turkey')).toBe(getTime(15));
});
