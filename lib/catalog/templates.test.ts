import { createSampleDinner } from '@/dev/sample-dinners';
import { getThanksgivingTime, THANKSGIVING_SERVE_AT } from '@/test/times';

import { DEFAULT_OVEN, dinnerSchema, TEMPLATE_IDS } from '../model';
import { buildPlan } from '../scheduling';
import { formatDate } from '../time';
import { getNextServeAt } from '.';

const getLocalTime = (text) => new Date(text).getTime();

describe('createDinnerFromTemplate', () => {
  it.each(TEMPLATE_IDS)('creates a %s dinner that survives storage', (templateId) => {
    const dinner = createSampleDinner(templateId, THANKSGIVING_SERVE_AT);
    expect(dinnerSchema.parse(JSON.parse(JSON.stringify(dinner)))).toEqual(dinner);
  });

  it('plans all of a Sunday roast on the day', () => {
    const steps = createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT).dishes.flatMap((dish) => dish.steps);
    expect(steps.filter((step) => step.phase !== 'servingDay')).toEqual([]);
  });
});

describe('Thanksgiving', () => {
  const dinner = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);
  const plan = buildPlan(dinner, [DEFAULT_OVEN]);
  const findStep = (title) => plan.steps.find((step) => step.title === title);

  it('has nine dishes for 12 guests', () => {
    expect([dinner.dishes.length, dinner.guests]).toEqual([9, 12]);
  });

  it('counts its 16 lb frozen turkey as a weight that the cook set', () => {
    expect(dinner.dishes[0]).toMatchObject({ weightLb: 16, frozen: true, isWeightEdited: true });
  });

  it('puts the turkey in at 11:34 for a 4:00 dinner', () => {
    expect(findStep('Roast the turkey').plannedStart).toBe(getThanksgivingTime(11, 34));
  });

  it('bakes the pie on the day before', () => {
    expect(formatDate(findStep('Bake the pumpkin pie').plannedStart)).toBe('Wednesday, Nov 24');
  });

  it('has one temperature clash, between the turkey and the rolls', () => {
    const clashDishNames = plan.clashes
      .filter((clash) => clash.kind === 'temperature')
      .map((clash) => new Set(plan.steps.filter(({ id }) => clash.stepIds.includes(id)).map((step) => step.dishName)));
    expect(clashDishNames).toEqual([new Set(['Whole turkey', 'Dinner rolls'])]);
  });
});

describe('getNextServeAt', () => {
  it.each([
    ['thanksgiving', '2027-01-10T09:00', '2027-11-25T16:00'],
    ['thanksgiving', '2027-11-25T09:00', '2027-11-25T16:00'],
    ['thanksgiving', '2027-11-25T16:00', '2028-11-23T16:00'],
    ['thanksgiving', '2029-01-01T09:00', '2029-11-22T16:00'],
    ['christmas', '2027-12-26T09:00', '2028-12-25T17:00'],
    ['easter', '2027-01-10T09:00', '2027-03-28T14:00'],
    ['easter', '2027-03-29T09:00', '2028-04-16T14:00'],
    ['easter', '2038-01-01T09:00', '2038-04-25T14:00'],
    ['easter', '2049-01-01T09:00', '2049-04-18T14:00'],
    ['sunday-roast', '2027-01-10T09:00', '2027-01-10T18:00'],
    ['sunday-roast', '2027-01-10T19:00', '2027-01-17T18:00'],
    ['sunday-roast', '2027-03-13T23:30', '2027-03-14T18:00'],
  ])('of %s after %s is %s local time', (templateId, now, expectedTime) => {
    expect(getNextServeAt(templateId, getLocalTime(now))).toBe(getLocalTime(expectedTime));
  });

  it('uses the local year when UTC is already in the next one', () => {
    expect(formatDate(getNextServeAt('christmas', getLocalTime('2027-12-31T22:00')))).toBe('Monday, Dec 25');
  });
});
