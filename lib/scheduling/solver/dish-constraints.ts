import { SERVE_UP_MIN } from '../../model';
import { MINUTE_MS } from '../../time';
import type { DishLayout, TimedStep } from '../layout';
import { getHold, getWaitEnd, isHeatedStep, isHotHold } from '../waits';
import { createBlock, createOrdering, type Block, type Constraint, type TimePoint } from './temporal-network';

const MAX_REST_MIN = 60;
const MAX_OFF_HEAT_MIN = 120;
/** Of two schedules with about the same hot waiting, the one that serves the roast fresher wins. */
const ROAST_WAIT_WEIGHT = 1.25;

/** The block of a recipe step. The fixed block stands for `null`. */
export type GetBlock = (stepId: string | null) => Block;

export type Interval = { from: TimePoint; until: TimePoint };

export type HotWait = Interval & { weight: number };

/** Cuts each dish at its wait points. A run with a pinned step is absent from the result, since it cannot move. */
export function createBlocks(layouts: DishLayout[]): Map<string, Block> {
  const blocksByStepId = new Map<string, Block>();
  for (const { dish, steps } of layouts) {
    let run: TimedStep[] = [];
    for (const timedStep of steps) {
      run.push(timedStep);
      // A thaw that has not started moves with the preparation that follows it.
      const isFutureThaw = timedStep.step.phase === 'thaw' && !timedStep.isPinned;
      if (!timedStep.canWaitAfter || isFutureThaw) continue;
      if (!run.some(({ isPinned }) => isPinned)) {
        const block = createBlock(dish.id);
        for (const { step } of run) blocksByStepId.set(step.id, block);
      }
      run = [];
    }
  }
  return blocksByStepId;
}

export function getStartPoint({ step, start }: TimedStep, getBlock: GetBlock): TimePoint {
  return { block: getBlock(step.id), time: start };
}

export function getEndPoint({ step, end }: TimedStep, getBlock: GetBlock): TimePoint {
  return { block: getBlock(step.id), time: end };
}

/** A limit is widened to admit the layout's own times, which a live change may already have put past it. */
function limitDuration({ from, until }: Interval, maxMin: number): Constraint {
  const constraint = createOrdering(until, from, -maxMin * MINUTE_MS);
  constraint.slackMs = Math.max(0, constraint.slackMs);
  return constraint;
}

/** From the end of the step at `index` to the start of the next step, or of the serve-up. */
function getGapAfter(layout: DishLayout, timedStep: TimedStep, index: number, getBlock: GetBlock): Interval {
  const next = layout.steps[index + 1];
  const until = next ? getStartPoint(next, getBlock) : { block: getBlock(null), time: layout.serveUpStart };
  return { from: getEndPoint(timedStep, getBlock), until };
}

/** The period around the wait after the step at `index` in which the food is neither heated nor refrigerated. */
function getOffHeatInterval({ steps, serveUpStart }: DishLayout, index: number, getBlock: GetBlock): Interval | null {
  const lastHeated = steps
    .slice(0, index + 1)
    .filter(({ step }) => isHeatedStep(step))
    .at(-1);
  if (lastHeated?.step.phase !== 'servingDay') return null;
  const nextControlled = steps.slice(index + 1).find(({ step }) => step.location !== 'counter');
  const serveAt = { block: getBlock(null), time: serveUpStart + SERVE_UP_MIN * MINUTE_MS };
  return {
    from: getEndPoint(lastHeated, getBlock),
    until: nextControlled ? getStartPoint(nextControlled, getBlock) : serveAt,
  };
}

function listWaitLimits(layout: DishLayout, gap: Interval, index: number, getBlock: GetBlock): Constraint[] {
  const hold = getHold(layout.dish, index);
  const limits = [limitDuration(gap, hold.maxWaitMin)];
  const offHeat = hold.kind === 'covered' ? getOffHeatInterval(layout, index, getBlock) : null;
  if (offHeat) limits.push(limitDuration(offHeat, MAX_OFF_HEAT_MIN));
  return limits;
}

/** The order, deadlines, dependencies and holding limits of one dish. The layout's own times satisfy all of them. */
export function listDishConstraints(layout: DishLayout, getBlock: GetBlock): Constraint[] {
  const { dish, steps } = layout;
  const constraints: Constraint[] = [];
  steps.forEach((timedStep, index) => {
    const { step, dependency, canWaitAfter } = timedStep;
    const start = getStartPoint(timedStep, getBlock);
    if (dependency) constraints.push(limitDuration({ from: start, until: getEndPoint(dependency, getBlock) }, 0));
    if (step.phase === 'thaw' || !(canWaitAfter || step.isRest)) return;

    const gap = getGapAfter(layout, timedStep, index, getBlock);
    const mayEndLate = index === steps.length - 1 && dish.servesImmediately;
    constraints.push(limitDuration({ from: gap.until, until: gap.from }, mayEndLate ? SERVE_UP_MIN : 0));
    if (step.phase === 'dayBefore') {
      const deadline = { block: getBlock(null), time: layout.dayBeforeEnd };
      constraints.push(limitDuration({ from: deadline, until: gap.from }, 0));
    }
    if (getWaitEnd(layout, index) !== null) constraints.push(...listWaitLimits(layout, gap, index, getBlock));
    if (step.isRest) {
      const previous = steps[index - 1];
      const from = previous ? getEndPoint(previous, getBlock) : start;
      constraints.push(limitDuration({ from, until: gap.until }, MAX_REST_MIN));
    }
  });
  return constraints;
}

/** The waits in which the dish is hot. */
export function listHotWaits(layout: DishLayout, getBlock: GetBlock): HotWait[] {
  const weight = layout.dish.category === 'roast' ? ROAST_WAIT_WEIGHT : 1;
  return layout.steps.flatMap((timedStep, index) => {
    const isHotWait =
      timedStep.canWaitAfter && getWaitEnd(layout, index) !== null && isHotHold(getHold(layout.dish, index));
    return isHotWait ? [{ ...getGapAfter(layout, timedStep, index, getBlock), weight }] : [];
  });
}
