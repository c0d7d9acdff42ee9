import type { ClashKind } from '../../model';
import { MINUTE_MS } from '../../time';
import type { OvenLoad } from '../oven-settings';
import { canShareOven, getRampMin, hasTemperatureConflict } from '../oven-rules';
import type { Resource } from '../resources';
import type { GetBlock, Interval } from './dish-constraints';
import { getTime } from './temporal-network';

/** A use of an oven or a resource. `start` and `end` cache the current times of `from` and `until`. */
export type Activity = Interval & { start: number; end: number; amount: number; tempF: number; isMovable: boolean };

/** Activities that cannot all overlap: one of them must end at least `gapMs` before another starts. */
export type Conflict = { activities: Activity[]; gapMs: number; time: number };

export type ConflictModel = {
  activities: Activity[];
  incompatiblePairs: { first: Activity; second: Activity }[];
  resources: { capacity: number; activities: Activity[] }[];
};

/** Which clashes a search may leave. */
export type Exemptions = {
  isExempt?: (dishId: string | null, kind: ClashKind) => boolean;
  isToleratedPair?: (first: OvenLoad, second: OvenLoad) => boolean;
};

function createActivity(interval: Interval, amount: number, tempF: number): Activity {
  const { from, until } = interval;
  const isMovable = from.block.dishId !== null || until.block.dishId !== null;
  return { from, until, start: from.time, end: until.time, amount, tempF, isMovable };
}

export function buildConflictModel(
  ovens: OvenLoad[][],
  resources: Resource[],
  getBlock: GetBlock,
  { isExempt, isToleratedPair }: Exemptions
): ConflictModel {
  const model: ConflictModel = { activities: [], incompatiblePairs: [], resources: [] };
  for (const loads of ovens) {
    const previousLoads: { load: OvenLoad; activity: Activity }[] = [];
    for (const load of loads) {
      if (isExempt?.(load.dishId, 'temperature')) continue;
      const block = getBlock(load.stepId);
      const activity = createActivity(
        { from: { block, time: load.start }, until: { block, time: load.end } },
        0,
        load.tempF
      );
      for (const other of previousLoads) {
        if (other.load.dishId === load.dishId || canShareOven(other.load.tempF, load.tempF)) continue;
        if (!(activity.isMovable || other.activity.isMovable) || isToleratedPair?.(other.load, load)) continue;
        model.incompatiblePairs.push({ first: other.activity, second: activity });
      }
      previousLoads.push({ load, activity });
      model.activities.push(activity);
    }
  }
  for (const { kind, capacity, uses } of resources) {
    const activities = uses
      .filter((use) => !isExempt?.(use.dishId, kind))
      .map(({ start, end, startStepId, endStepId, amount }) => {
        const from = { block: getBlock(startStepId), time: start };
        const until = { block: getBlock(endStepId), time: end };
        // No schedule helps a pan that is larger than its oven, so it only has to be alone.
        return createActivity({ from, until }, Math.min(amount, capacity), 0);
      });
    model.resources.push({ capacity, activities });
    model.activities.push(...activities);
  }
  return model;
}

function findLatestTemperatureConflict({ incompatiblePairs }: ConflictModel): Conflict | null {
  let latest: Conflict | null = null;
  for (const { first, second } of incompatiblePairs) {
    const time = Math.min(first.end, second.end);
    if ((latest && time <= latest.time) || !hasTemperatureConflict(first, second)) continue;
    latest = { activities: [first, second], gapMs: getRampMin(first.tempF, second.tempF) * MINUTE_MS, time };
  }
  return latest;
}

/** As few of `overlapping` as exceed `capacity`, at least one of them movable. */
function pickOverload(overlapping: Activity[], capacity: number): Activity[] | null {
  const sorted = [...overlapping].sort((a, b) => b.amount - a.amount);
  const movable = sorted.find((activity) => activity.isMovable);
  if (!movable) return null;
  const picked = [movable];
  let load = movable.amount;
  for (const activity of sorted) {
    if (activity === movable || load > capacity) continue;
    picked.push(activity);
    load += activity.amount;
  }
  return picked;
}

/** The last overload of `activities`, if it is later than `rival`. */
function findLaterOverload(activities: Activity[], capacity: number, rival: Conflict | null): Conflict | null {
  let overlapping: Activity[] = [];
  for (const activity of activities.sort((a, b) => b.end - a.end)) {
    const time = activity.end;
    if (rival && time <= rival.time) break;
    if (activity.start >= time) continue;
    overlapping = overlapping.filter((other) => other.start < time);
    overlapping.push(activity);
    const load = overlapping.reduce((sum, other) => sum + other.amount, 0);
    const overload = load > capacity ? pickOverload(overlapping, capacity) : null;
    if (overload) return { activities: overload, gapMs: 0, time };
  }
  return null;
}

/** The conflict to resolve next: oven temperature first, then the overload that is closest to serving. */
export function findNextConflict(model: ConflictModel): Conflict | null {
  for (const activity of model.activities) {
    activity.start = getTime(activity.from);
    activity.end = getTime(activity.until);
  }
  const temperatureConflict = findLatestTemperatureConflict(model);
  if (temperatureConflict) return temperatureConflict;
  let conflict: Conflict | null = null;
  for (const { activities, capacity } of model.resources) {
    conflict = findLaterOverload(activities, capacity, conflict) ?? conflict;
  }
  return conflict;
}
