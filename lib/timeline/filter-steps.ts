import type { Dinner, PlanStep } from '../model';
import { getLane } from './lanes';

/** The filter value that matches every step. */
export const MATCH_ALL = '*';
/** The person id of steps without an assignee. */
export const HOST_ID = 'host';

export type StepFilter = { laneId: string; personId: string };
export type Person = { id: string; name: string };

/** The user of this phone first, then the others. Empty when the host cooks alone. */
export function listPeople({ helpers, membership }: Dinner): Person[] {
  if (helpers.length === 0) return [];
  const ownId = membership?.helperId ?? HOST_ID;
  const people = [{ id: HOST_ID, name: 'Host' }, ...helpers.map(({ id, displayName }) => ({ id, name: displayName }))];
  return [{ id: ownId, name: 'My steps' }, ...people.filter(({ id }) => id !== ownId)];
}

export function filterSteps(steps: PlanStep[], { laneId, personId }: StepFilter): PlanStep[] {
  return steps.filter(
    (step) =>
      (laneId === MATCH_ALL || getLane(step).id === laneId) &&
      (personId === MATCH_ALL || (step.assigneeId ?? HOST_ID) === personId)
  );
}
