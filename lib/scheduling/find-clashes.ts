import type { Appliance, Clash, Dinner, PlanStep } from '../model';
import { getElapsedMin } from '../time';
import { getCapacity } from './appliances';
import { findCapacityClashes, occupiesHands, type ResourceUse } from './capacity-clashes';
import type { OvenLoad } from './oven-actions';
import { findTemperatureClashes, type ClashWindow } from './temperature-clashes';

type ClashSubject = Pick<Clash, 'kind' | 'applianceId' | 'assigneeId'>;

function toResourceUse(step: PlanStep, amount: number): ResourceUse {
  return { stepId: step.id, start: step.plannedStart, end: step.plannedEnd, amount };
}

/** Describes the steps relative to the window, so the id changes with them but not with the serving time. */
function createClashId(kind: Clash['kind'], window: ClashWindow, stepsById: Map<string, PlanStep>): string {
  const signatures = window.stepIds.map((stepId) => {
    const step = stepsById.get(stepId);
    return step && `${stepId}@${getElapsedMin(window.start, step.plannedStart)}+${step.durationMin}/${step.tempF}`;
  });
  return `${kind}:${signatures.sort().join()}`;
}

/** All clashes among `stepsById`: temperature first, then by time. */
export function findClashes(
  dinner: Dinner,
  stepsById: Map<string, PlanStep>,
  usedAppliances: Appliance[],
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

  const steps = [...stepsById.values()];
  for (const appliance of usedAppliances) {
    const subject = { applianceId: appliance.id, assigneeId: null };
    addClashes({ ...subject, kind: 'temperature' }, findTemperatureClashes(loadsByOvenId.get(appliance.id) ?? []));
    const uses = steps
      .filter((step) => step.applianceId === appliance.id && step.slotCount > 0)
      .map((step) => toResourceUse(step, step.slotCount));
    const kind = appliance.kind === 'stovetop' ? 'burner' : 'rack';
    addClashes({ ...subject, kind }, findCapacityClashes(uses, getCapacity(appliance)));
  }

  // An extended check lasts longer, but the cook only holds the thermometer for a moment.
  const handsOnSteps = steps.filter(
    (step) => occupiesHands(step.passive, step.durationMin) && !step.isThermometerCheck && step.doneAt === null
  );
  for (const assigneeId of new Set(handsOnSteps.map((step) => step.assigneeId))) {
    const uses = handsOnSteps.filter((step) => step.assigneeId === assigneeId).map((step) => toResourceUse(step, 1));
    addClashes({ kind: 'hands', applianceId: null, assigneeId }, findCapacityClashes(uses, 1));
  }

  return clashes.sort(
    (a, b) => Number(b.kind === 'temperature') - Number(a.kind === 'temperature') || a.windowStart - b.windowStart
  );
}
