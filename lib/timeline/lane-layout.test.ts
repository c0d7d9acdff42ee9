import fc from 'fast-check';

import { createLargeDinner, createMenuArbitrary, createSolvedThanksgiving, OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import type { Dinner, StepPhase } from '../model';
import { buildPlan } from '../scheduling';
import { type LaneBlock, layOutLanes } from './lane-layout';
import { findAxisY } from './time-axis';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

function layOutPhase(dinner: Dinner, phase: StepPhase = 'servingDay', availableWidth = 1076, textScale = 1) {
  const plan = buildPlan(dinner, OVENS);
  const steps = plan.steps.filter((step) => step.phase === phase);
  return { steps, ...layOutLanes(dinner, steps, plan.ovenBands, { availableWidth, textScale }) };
}

function hasOverlap(first: LaneBlock, second: LaneBlock) {
  const overlapX = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const overlapY = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return overlapX > 0.001 && overlapY > 0.001;
}

describe('layOutLanes', () => {
  it('orders the lanes oven, stovetop, counter', () => {
    const { lanes } = layOutPhase(createSolvedThanksgiving());
    expect(lanes.map(({ name }) => name)).toEqual(['Main oven', 'Stovetop', 'Counter']);
  });

  it('fits Thanksgiving on a tablet in portrait', () => {
    expect(layOutPhase(createSolvedThanksgiving(), 'servingDay', 716).width).toBeCloseTo(716);
  });

  it('grows wider than the screen for a large menu', () => {
    expect(layOutPhase(createLargeDinner(27)).width).toBeGreaterThan(1076);
  });

  it('draws a thaw of several days as one short block', () => {
    expect(layOutPhase(createSolvedThanksgiving(), 'thaw').height).toBeLessThan(100);
  });

  it('cuts a roast that began before startAt, and leaves out what has ended', () => {
    const dinner = createSolvedThanksgiving();
    const { steps, ovenBands } = buildPlan(dinner, OVENS);
    const { blocks } = layOutLanes(dinner, steps, ovenBands, {
      availableWidth: 1076,
      textScale: 1,
      startAt: getTime(14, 30),
    });
    expect(blocks.find(({ title }) => title === 'Roast the turkey')?.y).toBe(0);
    expect(blocks.map(({ title }) => title)).not.toContain('Prepare the turkey');
  });

  it('makes blocks taller for large text', () => {
    const dinner = createSolvedThanksgiving();
    expect(layOutPhase(dinner, 'servingDay', 1076, 2).height).toBeGreaterThan(1.5 * layOutPhase(dinner).height);
  });

  it('has a block for every step with a duration', () => {
    fc.assert(
      fc.property(createMenuArbitrary(), (dinner) => {
        const { steps, blocks } = layOutPhase(dinner);
        const timedStepIds = steps.filter((step) => step.durationMin > 0).map(({ id }) => id);
        expect(blocks.map(({ step }) => step.id)).toEqual(expect.arrayContaining(timedStepIds));
      }),
      PROPERTY_OPTIONS
    );
  });

  it('never overlaps two blocks', () => {
    fc.assert(
      fc.property(createMenuArbitrary(), (dinner) => {
        const { blocks } = layOutPhase(dinner);
        return blocks.every((block, index) => blocks.slice(index + 1).every((other) => !hasOverlap(block, other)));
      }),
      PROPERTY_OPTIONS
    );
  });

  it('leaves every block a 44-point target inside its 3-point margin', () => {
    fc.assert(
      fc.property(createMenuArbitrary(), (dinner) =>
        layOutPhase(dinner).blocks.every(({ width, height }) => Math.min(width, height) >= 47)
      ),
      PROPERTY_OPTIONS
    );
  });
});

describe('findAxisY', () => {
  const axis = [
    { time: 100, y: 0 },
    { time: 200, y: 50 },
  ];

  it.each([
    [100, 0],
    [150, 25],
    [200, 50],
    [99, null],
    [201, null],
  ])('maps time %d to %p', (time, expectedY) => {
    expect(findAxisY(axis, time)).toBe(expectedY);
  });
});
