import { createSampleDinner } from '@/dev/sample-dinners';
import { createWeeklyDinners } from '@/test/fixtures/dinner-list';
import { getThanksgivingTime, THANKSGIVING_SERVE_AT } from '@/test/times';

import { groupDinners, isPastDinner } from './group-dinners';

const dinner = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);

it('orders later dinners forward and past dinners backward', () => {
  const dinners = createWeeklyDinners(5);
  expect(groupDinners(dinners, THANKSGIVING_SERVE_AT)).toEqual({
    next: dinners[2],
    later: [dinners[3], dinners[4]],
    past: [dinners[1], dinners[0]],
  });
});

it.each([
  ['draft', 17, false],
  ['draft', 18, true],
  ['cooking', 21, false],
  ['cooking', 22, true],
  ['done', 15, true],
] as const)('a %s dinner served at 16:00 is past at %i:00: %s', (status, hour, expected) => {
  expect(isPastDinner({ ...dinner, status }, getThanksgivingTime(hour))).toBe(expected);
});

it('keeps a dinner current until its last course', () => {
  const dessert = { id: 'dessert', dinnerId: dinner.id, name: 'Dessert', serveAt: getThanksgivingTime(20) };
  expect(isPastDinner({ ...dinner, courses: [...dinner.courses, dessert] }, getThanksgivingTime(19))).toBe(false);
});
