import type { Clash, ClashKind, Dinner, PlanStep } from '../model';
import { getElapsedMin } from '../time';
import { findCapacityClashes } from './capacity-clashes';
import type { OvenLoad } from './oven-settings';
import type { Resource } from './resources';
import { findTemperatureClashes, type ClashWindow } from './temperature-clashes';

export const CLASH_KINDS: ClashKind[] = ['temperature', 'rack', 'burner', 'hands'];

type ClashSubject = Pick<Clash, 'kind' | 'applianceId' | 'assigneeId'>;

/** Describes the steps relative to the window, so the id changes with them but not with the serving time. */
function createClashId(kind: Clash['kind'], window: ClashWindow, stepsById: Map<string, PlanStep>): string {
  const signatures = window.stepIds.map((stepId) => {
    const step = stepsById.get(stepId);
    return step && `${stepId}@${getElapsedMin(window.start, step.plannedStart)}+${step.durationMin}/${step.tempF}`;
  });
  return `${kind}:${signatures.sort().join()}`;
}

/** The members of `clashes` that have not ended by `now`. */
export function getUpcomingClashes(clashes: Clash[], now: number = -Infinity): Clash[] {
  return clashes.filter((clash) => clash.windowEnd > now);
}

/** The clashes that had not ended at the last replanning: temperature first, then by time. */
export function findClashes(
  dinner: Dinner,
  stepsById: Map<string, PlanStep>,
  resources: Resource[],
  loadsByOvenId: Map<string, OvenLoad[]>
): Clash[] {
  const clashes: Clash[] = [];
  function addClashes(subject: ClashSubject, windows: ClashWindow[]): void {
    for (const window of windows) {
      const id = createClashId(subject.kind, window, stepsById);
      const { stepIds, start: windowStart, end: windowEnd } = window;
      clashes.push({ ...subject, id, dinnerId: dinner.id, stepIds, windowStart, windowEnd });
    }
  }

  for (const [applianceId, loads] of loadsByOvenId) {
    addClashes({ kind: 'temperature', applianceId, assigneeId: null }, findTemperatureClashes(loads));
  }
  for (const { uses, capacity, ...subject } of resources) addClashes(subject, findCapacityClashes(uses, capacity));

  return getUpcomingClashes(clashes, dinner.progress.pinnedAt).sort(
    (a, b) => Number(b.kind === 'temperature') - Number(a.kind === 'temperature') || a.windowStart - b.windowStart
  );
}
