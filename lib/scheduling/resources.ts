import type { Appliance, Clash, Dinner, PlanStep, Progress } from '../model';
import { getElapsedMin } from '../time';
import { getCapacity, getSlotCount, getStovetop } from './appliances';
import type { DishLayout, TimedStep } from './layout';
import type { OvenLoad } from './oven-settings';
import { getHold, getWaitEnd, getWaitStepId } from './waits';

/** A hands-on step of at most this length may interrupt another. */
const MAX_INTERRUPTION_MIN = 5;

/** A half-open period in which a plan step takes `amount` of a resource. It is empty for a wait of 0 minutes. */
export type ResourceUse = {
  stepId: string;
  dishId: string | null;
  start: number;
  end: number;
  amount: number;
  /** The recipe steps that `start` and `end` move with; `null` for a time that the serving time decides. */
  startStepId: string | null;
  endStepId: string | null;
};

/** The rack slots of one appliance, the burners, or the hands of one person. */
export type Resource = Pick<Clash, 'kind' | 'applianceId' | 'assigneeId'> & { capacity: number; uses: ResourceUse[] };

function occupiesHands({ step, start, end }: TimedStep, progress: Progress): boolean {
  // An extended check lasts longer, but the cook only holds the thermometer for a moment.
  if (step.passive || step.isThermometerCheck || progress.steps[step.id]?.doneAt !== undefined) return false;
  return getElapsedMin(start, end) > MAX_INTERRUPTION_MIN;
}

function createStepUse({ step, start }: TimedStep, dishId: string, end: number, amount: number): ResourceUse {
  return { stepId: step.id, dishId, start, end, amount, startStepId: step.id, endStepId: step.id };
}

/** The burner that keeps a dish hot after the step at `index`. */
function findHeatedWaitUse(
  layout: DishLayout,
  { step, end, canWaitAfter }: TimedStep,
  index: number
): ResourceUse | null {
  if (!canWaitAfter || getHold(layout.dish, index).kind !== 'heated') return null;
  const waitEnd = getWaitEnd(layout, index);
  if (waitEnd === null) return null;
  return {
    stepId: getWaitStepId(step.id),
    dishId: layout.dish.id,
    start: end,
    end: waitEnd,
    amount: 1,
    startStepId: step.id,
    endStepId: layout.steps[index + 1]?.step.id ?? null,
  };
}

/** Everything with a capacity that `layouts` and `courseSteps` use. Both `buildPlan` and the solver read this. */
export function collectResources(
  dinner: Dinner,
  appliances: Appliance[],
  layouts: DishLayout[],
  courseSteps: PlanStep[]
): Resource[] {
  const byApplianceId = new Map<string, Resource>();
  const byAssigneeId = new Map<string | null, Resource>();

  function addApplianceUse(appliance: Appliance, use: ResourceUse): void {
    const resource = byApplianceId.get(appliance.id) ?? {
      kind: appliance.kind === 'stovetop' ? 'burner' : 'rack',
      applianceId: appliance.id,
      assigneeId: null,
      capacity: getCapacity(appliance),
      uses: [],
    };
    resource.uses.push(use);
    byApplianceId.set(appliance.id, resource);
  }

  function addHandsUse(assigneeId: string | null, use: ResourceUse): void {
    const resource = byAssigneeId.get(assigneeId) ?? {
      kind: 'hands',
      applianceId: null,
      assigneeId,
      capacity: 1,
      uses: [],
    };
    resource.uses.push(use);
    byAssigneeId.set(assigneeId, resource);
  }

  for (const layout of layouts) {
    const { dish, serveUpStart } = layout;
    layout.steps.forEach((timedStep, index) => {
      const { step, appliance, end } = timedStep;
      if (appliance) addApplianceUse(appliance, createStepUse(timedStep, dish.id, end, getSlotCount(step, appliance)));
      if (occupiesHands(timedStep, dinner.progress)) {
        // Carving that a late roast pushes into the serve-up is part of serving up.
        const handsEnd = dish.category === 'roast' ? Math.min(end, serveUpStart) : end;
        addHandsUse(step.assigneeId ?? null, createStepUse(timedStep, dish.id, handsEnd, 1));
      }
      const waitUse = findHeatedWaitUse(layout, timedStep, index);
      if (waitUse) addApplianceUse(getStovetop(appliances), waitUse);
    });
  }
  for (const { id, passive, doneAt, plannedStart: start, plannedEnd: end } of courseSteps) {
    if (passive || doneAt !== null) continue;
    addHandsUse(null, { stepId: id, dishId: null, start, end, amount: 1, startStepId: null, endStepId: null });
  }
  return [...byApplianceId.values(), ...byAssigneeId.values()];
}

/** Each oven's loads, ordered by start. */
export function collectOvenLoads(layouts: DishLayout[]): Map<string, OvenLoad[]> {
  const loadsByOvenId = new Map<string, OvenLoad[]>();
  for (const { dish, steps } of layouts) {
    for (const { step, appliance, start, end } of steps) {
      if (appliance?.kind !== 'oven' || step.tempF === undefined || start === end) continue;
      const loads = loadsByOvenId.get(appliance.id) ?? [];
      loads.push({
        stepId: step.id,
        dishId: dish.id,
        isMeat: dish.category === 'roast',
        tempF: step.tempF,
        start,
        end,
      });
      loadsByOvenId.set(appliance.id, loads);
    }
  }
  for (const loads of loadsByOvenId.values()) loads.sort((a, b) => a.start - b.start);
  return loadsByOvenId;
}
