import { produce } from 'immer';

import { createSampleDinner, createSampleDinners } from '@/dev/sample-dinners';
import { DEFAULT_NOW, THANKSGIVING_SERVE_AT } from '@/test/times';

import { addCalendarDays } from '../time';
import type { Dinner } from './dinner';
import { isWithinPlanningBounds } from './planning-bounds';

const thanksgiving = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);
const stepId = thanksgiving.dishes[0].steps[0].id;

const DAMAGES: Record<string, (dinner: Dinner) => unknown> = {
  'serving time': (dinner) => (dinner.serveAt = dinner.courses[0].serveAt = 1e20),
  'course time': (dinner) => (dinner.courses[0].serveAt = 0),
  duration: (dinner) => (dinner.dishes[0].steps[0].durationMin = 1e12),
  wait: (dinner) => (dinner.dishes[0].steps[0].waitMin = -1e12),
  'finish delay': (dinner) => (dinner.dishes[0].finishDelayMin = 1e12),
  'pinned start': (dinner) => (dinner.progress.steps[stepId] = { actualStart: -8e15 }),
  'actual duration': (dinner) => (dinner.progress.steps.generated = { actualDurationMin: 1e12 }),
  'repeat count': (dinner) =>
    Object.assign(dinner.dishes[0].steps[0], { durationMin: 1e6, repeat: { intervalMin: 5, title: 'Stir' } }),
};

it.each(Object.keys(DAMAGES))('refuses an absurd %s', (field) => {
  expect(isWithinPlanningBounds(produce(thanksgiving, (draft) => void DAMAGES[field](draft)))).toBe(false);
});

it('accepts every template', () => {
  expect(createSampleDinners(DEFAULT_NOW).filter((dinner) => !isWithinPlanningBounds(dinner))).toEqual([]);
});

it('accepts a dinner that was replanned two years after it was served', () => {
  const progress = { ...thanksgiving.progress, pinnedAt: addCalendarDays(thanksgiving.serveAt, 730) };
  expect(isWithinPlanningBounds({ ...thanksgiving, progress })).toBe(true);
});
