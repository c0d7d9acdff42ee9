import { startCooking } from '@/lib/cooking';
import type { Dinner } from '@/lib/model';
import { resolveAllClashes, type ResolveOptions } from '@/lib/scheduling';
import { addCustomDish, createMenu, OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime } from '@/test/times';
import { describeHelp, describeUnplacedDishes, findHelp } from '.';

function listHelp(dinner: Dinner, options?: ResolveOptions) {
  const helps = findHelp(resolveAllClashes(dinner, OVENS, options), OVENS, options);
  return helps.map((help) => describeHelp(help, dinner, 12));
}

const turkeyAndStew = addCustomDish(createMenu(['whole-turkey']), 'stew', [{ durationMin: 150, tempF: 250 }]);

test('offers nothing for a menu that resolves', () => {
  expect(listHelp(createMenu(['whole-turkey', 'gravy']))).toEqual([]);
});

test('names the dish that does not fit', () => {
  expect(describeUnplacedDishes(resolveAllClashes(turkeyAndStew, OVENS))).toBe('The stew does not fit.');
});

test('suggests another oven, and no helper, when temperature is the limit', () => {
  expect(listHelp(turkeyAndStew)).toEqual(['Add another oven, if you can use one.', 'Leave the stew off the menu.']);
});

test('suggests a helper when hands are the limit', () => {
  const dinner = addCustomDish(createMenu(['whole-turkey']), 'risotto', [
    {
      durationMin: 60,
      passive: false,
      location: 'stovetop',
      hold: { kind: 'covered', maxWaitMin: 5, instruction: 'Cover' },
    },
  ]);
  expect(listHelp(dinner)).toEqual(['Ask a helper to take the risotto.', 'Leave the risotto off the menu.']);
});

test('suggests a paid remedy that would work', () => {
  expect(listHelp(createMenu(['beef-tenderloin', 'scalloped-potatoes']), { allowedRemedies: [] })).toContain(
    'Make a side the day before.'
  );
});

test('suggests a later serving time when the roast is already in', () => {
  const now = getThanksgivingTime(13);
  const dinner = startCooking(createMenu([['whole-turkey', { weightLb: 16 }], 'roast-potatoes']), OVENS, { now });
  expect(listHelp(dinner, { now, allowedRemedies: [] })[0]).toBe('Serve at 4:30 PM instead.');
});
