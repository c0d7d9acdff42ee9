import type { Appliance, OvenAction, OvenBand, PlanStep, Progress } from '../model';
import { ceilToMinute, getElapsedMin, MINUTE_MS } from '../time';
import { appendOvenActions, planDialChanges, type DialChange } from './oven-actions';
import { getDialTempF, getPreheatMin, MAX_IDLE_MIN } from './oven-rules';
import type { OvenLoad } from './oven-settings';
import { createPlanStep } from './plan-step';

/** The changes after `pinnedAt`, led by the one that brings the real setting to the planned one, if they differ. */
function getRemainingChanges(
  oven: Appliance,
  changes: DialChange[],
  lastAction: OvenAction | undefined,
  pinnedAt: number
): DialChange[] {
  const remaining = changes.filter((change) => change.start > pinnedAt);
  const lastChange = changes[changes.length - remaining.length - 1];
  const actualTempF = lastAction?.tempF ?? null;
  const plannedTempF = lastChange?.tempF ?? null;
  const stepId = (plannedTempF === null ? lastAction : lastChange)?.stepId;
  if (actualTempF === plannedTempF || stepId === undefined) return remaining;

  const nextChange = remaining[0];
  const staysOn =
    plannedTempF === null &&
    nextChange?.tempF === actualTempF &&
    getElapsedMin(pinnedAt, nextChange.start) + getPreheatMin(oven) <= MAX_IDLE_MIN;
  if (staysOn) return remaining.slice(1);
  return [{ start: ceilToMinute(pinnedAt), stepId, fromTempF: actualTempF, tempF: plannedTempF }, ...remaining];
}

/** The recorded dial changes of `oven`, followed by those that `loads` still need. */
export function planOvenActions(oven: Appliance, loads: OvenLoad[], progress: Progress): OvenAction[] {
  const changes = planDialChanges(oven, loads);
  if (progress.pinnedAt === undefined) return appendOvenActions(oven, [], changes);
  const pastActions = progress.ovenActions.filter((action) => action.applianceId === oven.id);
  return appendOvenActions(
    oven,
    pastActions,
    getRemainingChanges(oven, changes, pastActions.at(-1), progress.pinnedAt)
  );
}

function getActionTitle(kind: OvenAction['kind'], ovenLabel: string, dialTempF: number | null): string {
  if (kind === 'preheat') return `Preheat ${ovenLabel}`;
  if (kind === 'turnOff') return `Turn off ${ovenLabel}`;
  return `Turn ${ovenLabel} ${kind === 'turnUp' ? 'up' : 'down'} to ${dialTempF}°F`;
}

/** `cause` is the recipe step that needs the change, unless its dish was removed. */
export function createOvenStep(
  action: OvenAction,
  oven: Appliance,
  options: { ovenLabel: string; cause: PlanStep | undefined; progress: Progress }
): PlanStep {
  const dialTempF = action.tempF === null ? null : getDialTempF(action.tempF, oven);
  return createPlanStep(
    {
      id: action.id,
      kind: action.kind,
      title: getActionTitle(action.kind, options.ovenLabel, dialTempF),
      plannedStart: action.start,
      plannedEnd: action.start + action.durationMin * MINUTE_MS,
      phase: options.cause?.phase,
      location: 'oven',
      applianceId: oven.id,
      applianceName: oven.name,
      tempF: action.tempF,
      dialTempF,
      assigneeId: options.cause?.assigneeId,
    },
    options.progress
  );
}

export function buildOvenBands(oven: Appliance, actions: OvenAction[]): OvenBand[] {
  return actions.flatMap(({ start, tempF }, index) => {
    const end = actions[index + 1]?.start ?? start;
    if (tempF === null || end === start) return [];
    return [{ applianceId: oven.id, start, end, tempF, dialTempF: getDialTempF(tempF, oven) }];
  });
}

export function findOvenBand(bands: OvenBand[], applianceId: string | null, time: number): OvenBand | undefined {
  return bands.find((band) => band.applianceId === applianceId && band.start <= time && time < band.end);
}
