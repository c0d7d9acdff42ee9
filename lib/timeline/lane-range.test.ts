import { createSolvedThanksgiving, OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as at } from '@/test/times';

import { buildPlan } from '../scheduling';
import { findLaneRange } from './lane-range';

const { steps } = buildPlan(createSolvedThanksgiving(), OVENS);
const servingDaySteps = steps.filter(({ phase }) => phase === 'servingDay');

describe('findLaneRange', () => {
  it('is the last 90 minutes of a draft', () => {
    expect(findLaneRange(servingDaySteps, null)).toMatchObject({ kind: 'finalStretch', startAt: at(14, 30) });
  });

  it('starts 15 minutes before the clock while cooking', () => {
    expect(findLaneRange(servingDaySteps, at(13))).toMatchObject({ kind: 'fromNow', startAt: at(12, 45) });
  });

  it('keeps an unpassed check in view', () => {
    expect(findLaneRange(servingDaySteps, at(15, 30))?.startAt).toBe(at(15));
  });

  it('is null for the day before', () => {
    expect(
      findLaneRange(
        steps.filter(({ phase }) => phase === 'dayBefore'),
        null
      )
    ).toBeNull();
  });
});
