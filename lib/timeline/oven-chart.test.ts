import fc from 'fast-check';

import {
  createLargeDinner,
  createMenu,
  createMenuArbitrary,
  createSolvedThanksgiving,
  createTemplateDinner,
  OVENS,
} from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import type { Dinner } from '../model';
import { buildPlan } from '../scheduling';
import { layOutOvenChart } from './chart-layout';
import { describeOvenChart } from './describe-oven-chart';
import { buildOvenCharts } from './oven-chart';

const WIDTH = 300;

function listCharts(dinner: Dinner) {
  return buildOvenCharts(dinner, buildPlan(dinner, OVENS)).flatMap(({ charts }) => charts);
}

function getLastChart(dinner: Dinner) {
  return listCharts(dinner).at(-1)!;
}

describe('buildOvenCharts', () => {
  it('has a chart for the day before and one for the serving day', () => {
    expect(listCharts(createSolvedThanksgiving()).map(({ phase }) => phase)).toEqual(['dayBefore', 'servingDay']);
  });

  it('has no chart when no dish uses an oven', () => {
    expect(listCharts(createMenu(['mashed-potatoes']))).toEqual([]);
  });

  it('joins a roast and its check into one load, followed by the rest', () => {
    expect(getLastChart(createSolvedThanksgiving()).rows[0]).toMatchObject({
      name: 'Turkey',
      loads: [{ start: getTime(11, 34), end: getTime(15, 5), tempF: 325 }],
      rest: { start: getTime(15, 5), end: getTime(15, 35) },
    });
  });

  it('skips the hours in which the roast is alone', () => {
    expect(getLastChart(createSolvedThanksgiving()).start).toBe(getTime(14, 40));
  });

  it('shows a lone roast from its preheat', () => {
    const chart = getLastChart(createMenu(['whole-turkey']));
    expect(chart.start).toBe(chart.bands[0]?.start);
  });
});

describe('layOutOvenChart', () => {
  it('draws the clash window between its start and end times', () => {
    const { ticks, clashes } = layOutOvenChart(getLastChart(createTemplateDinner('thanksgiving')), WIDTH);
    expect([ticks[0]?.time, ticks.at(-1)?.time]).toEqual([getTime(14, 30), getTime(15, 45)]);
    expect(clashes).toEqual([{ x: expect.closeTo(80), width: expect.closeTo(60) }]);
  });

  it('counts the dishes beyond the tenth row', () => {
    const layout = layOutOvenChart(getLastChart(createLargeDinner(27)), WIDTH);
    expect([layout.rows.length, layout.hiddenRowCount]).toEqual([10, 5]);
  });

  it('keeps every load visible and inside the chart', () => {
    fc.assert(
      fc.property(createMenuArbitrary(), (dinner) => {
        const rows = listCharts(dinner).flatMap((chart) => layOutOvenChart(chart, WIDTH).rows);
        for (const { loads } of rows) {
          expect(loads.some(({ width }) => width > 0)).toBe(true);
          expect(loads.every(({ x, width }) => x >= 0 && x + width <= WIDTH + 0.001)).toBe(true);
        }
      }),
      { seed: 1, numRuns: 60 }
    );
  });
});

describe('describeOvenChart', () => {
  it('states the clash, the dial and each dish', () => {
    const lines = describeOvenChart(getLastChart(createTemplateDinner('thanksgiving')), 24);
    expect(lines.slice(0, 3)).toEqual([
      { label: 'Clash', text: '14:50 to 15:05.' },
      { label: 'Dial', text: expect.stringMatching(/^325°F from 11:19 to 15:05, then 375°F/) },
      { label: 'Turkey', text: '325°F from 11:34 to 15:05, then rests until 15:35.' },
    ]);
  });
});
