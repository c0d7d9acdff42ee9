import type { PlanStep, StepLocation } from '../model';

/** An appliance, or the counter and refrigerator together. */
export type Lane = { id: string; name: string; location: StepLocation };

const COUNTER_LANE: Lane = { id: 'counter', name: 'Counter', location: 'counter' };
const LANE_ORDER: StepLocation[] = ['oven', 'airFryer', 'microwave', 'stovetop', 'counter'];

export function getLane({ applianceId, applianceName, location }: PlanStep): Lane {
  return applianceId === null ? COUNTER_LANE : { id: applianceId, name: applianceName ?? '', location };
}

/** The lanes that `steps` use: ovens first and the counter last. */
export function listLanes(steps: PlanStep[]): Lane[] {
  const lanesById = new Map(steps.map(getLane).map((lane) => [lane.id, lane]));
  return [...lanesById.values()].sort(
    (a, b) => LANE_ORDER.indexOf(a.location) - LANE_ORDER.indexOf(b.location) || a.name.localeCompare(b.name)
  );
}
