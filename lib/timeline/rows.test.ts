import { addHelperSam, createHelperCopy } from '@/test/fixtures/helpers';
import { createMenu, createSolvedThanksgiving, OVENS } from '@/test/fixtures/menus';

import { buildPlan } from '../scheduling';
import { filterSteps, HOST_ID, listPeople, MATCH_ALL } from './filter-steps';
import { listLanes } from './lanes';
import { buildTimelineRows } from './rows';

const dinner = addHelperSam(createSolvedThanksgiving());
const { steps } = buildPlan(dinner, OVENS);

describe('buildTimelineRows', () => {
  const rows = buildTimelineRows(dinner, steps);

  it('lists every step once, in plan order', () => {
    expect(rows.flatMap((row) => (row.type === 'step' ? row.step : []))).toEqual(steps);
  });

  it('captions each day by its distance from the dinner', () => {
    expect(rows.flatMap((row) => (row.type === 'day' ? row.caption : []))).toEqual([
      '4 days before',
      'The day before',
      'On the day',
    ]);
  });

  it('ends the last card with the serving', () => {
    expect(rows.at(-1)).toMatchObject({
      isLast: true,
      serving: { title: 'Dinner is served', plannedStart: dinner.serveAt },
    });
  });

  it('has no rows for a menu without dishes', () => {
    expect(buildTimelineRows(createMenu([]), [])).toEqual([]);
  });
});

describe('filterSteps', () => {
  it('puts each step in exactly one lane', () => {
    const laneSteps = listLanes(steps).flatMap(({ id }) => filterSteps(steps, { laneId: id, personId: MATCH_ALL }));
    expect(laneSteps.map(({ id }) => id).sort()).toEqual(steps.map(({ id }) => id).sort());
  });

  it('keeps only the dishes of the chosen helper', () => {
    const dishNames = filterSteps(steps, { laneId: MATCH_ALL, personId: 'sam' }).map((step) => step.dishName);
    expect(new Set(dishNames)).toEqual(new Set(['Mashed potatoes', 'Gravy']));
  });

  it('gives the host the unassigned steps', () => {
    expect(filterSteps(steps, { laneId: MATCH_ALL, personId: HOST_ID })).toEqual(
      steps.filter((step) => step.assigneeId === null)
    );
  });
});

describe('listPeople', () => {
  it('is empty for a host who cooks alone', () => {
    expect(listPeople(createSolvedThanksgiving())).toEqual([]);
  });

  it('starts with the helper on their own copy', () => {
    expect(listPeople(createHelperCopy(dinner))).toEqual([
      { id: 'sam', name: 'My steps' },
      { id: HOST_ID, name: 'Host' },
    ]);
  });
});
