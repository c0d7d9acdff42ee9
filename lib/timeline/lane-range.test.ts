import { createSolvedThanksgiving, OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { buildPlan } from '../scheduling';
import { findLaneRange } from './lane-range';

const { steps } = buildPlan(createSolvedThanksgiving(), OVENS);
const servingDaySteps = steps.filter(({ phase }) => phase === 'servingDay');

describe('findLaneRange', () => {
  it('is the last 90 minutes of a draft', () => {
    expect(findLaneRange(servingDaySteps, null)).toMatchObject({ kind: 'finalStretch', startAt: getTime(14, 30) });
  });

  it('starts 15 minutes before the clock while cooking', () => {
    expect(findLaneRange(servingDaySteps, getTime(13))).toMatchObject({ kind: 'fromNow', startAt: getTime(12, 45) });
  });

  it('keeps an unpassed check in view', () => {
    expect(findLaneRange(servingDaySteps, getTime(15, 30))?.startAt).toBe(getTime(15));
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
