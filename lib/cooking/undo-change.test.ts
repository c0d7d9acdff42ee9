import { createCookingThanksgiving, getStart, getState, markDone, OVENS } from '@/test/fixtures/cooking';
import { getThanksgivingTime as at } from '@/test/times';

import { pushBackDinner } from './push-back';
import { undoChange } from './undo-change';

const dinner = createCookingThanksgiving();

test('Undo right after a push back restores the times', () => {
  const pushed = pushBackDinner(dinner, OVENS, { serveAt: at(16, 30), now: at(12) });
  const restored = undoChange(pushed, OVENS, { previous: dinner, now: at(12, 1) });
  expect([restored.serveAt, getStart(restored, 'Boil the potatoes')]).toEqual([at(16), at(15)]);
});

test('a late Undo keeps the real start of a step that began meanwhile', () => {
  const pushed = pushBackDinner(dinner, OVENS, { serveAt: at(16, 10), now: at(11) });
  const restored = undoChange(pushed, OVENS, { previous: dinner, now: at(11, 50) });
  expect(getStart(restored, 'Roast the turkey')).toBe(at(11, 44));
});

test('Undo of a passed check makes it current again', () => {
  const restored = undoChange(markDone(dinner, 'Check the turkey', at(15, 2)), OVENS, {
    previous: dinner,
    now: at(15, 7),
  });
  expect(getState(restored, at(15, 7)).current.title).toMatch(/^Check the turkey/);
});

test('Undo of an early Done returns the roast to its full time', () => {
  const restored = undoChange(markDone(dinner, 'Roast the turkey', at(12)), OVENS, {
    previous: dinner,
    now: at(12, 2),
  });
  expect(getStart(restored, 'Check the turkey')).toBe(at(15));
});
