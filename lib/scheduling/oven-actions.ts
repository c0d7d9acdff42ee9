import type { Appliance, OvenAction } from '../model';
import { getElapsedMin, MINUTE_MS } from '../time';
import { canShareOven, getPreheatMin, getRampMin, MAX_IDLE_MIN } from './oven-rules';
import { planOvenSettings, type OvenLoad } from './oven-settings';

/** A dial change before it has an id. `fromTempF` and `tempF` are `null` for an oven that is off. */
export type DialChange = { start: number; stepId: string; fromTempF: number | null; tempF: number | null };

/** The earliest time at which the dial can turn to `tempF` for `entering` without harming a dish that is already inside. */
function getEarliestTurn(entering: OvenLoad, tempF: number, loads: OvenLoad[]): number {
  let earliest = -Infinity;
  for (const load of loads) {
    const needsOwnSetting = load.isMeat || load.dishId === entering.dishId || !canShareOven(load.tempF, tempF);
    if (load.start < entering.start && needsOwnSetting) earliest = Math.max(earliest, load.end);
  }
  return Math.min(earliest, entering.start);
}

/** Every dial change that `sortedLoads` need, in time order, from the first preheat to the final turn-off. */
export function planDialChanges(oven: Appliance, sortedLoads: OvenLoad[]): DialChange[] {
  const changes: DialChange[] = [];
  const segments = planOvenSettings(sortedLoads);
  let settingF: number | null = null;
  /** The last change, if it only followed a dish leaving and no dish has gone in since. */
  let optionalChange: (DialChange & { fromTempF: number }) | null = null;
  let lastEntryAt = -Infinity;

  for (const [index, { start, end, tempF, load }] of segments.entries()) {
    const { stepId } = load;
    if (settingF === null) {
      changes.push({ start: start - getPreheatMin(oven) * MINUTE_MS, stepId, fromTempF: null, tempF });
    } else if (settingF !== tempF && load.start < start) {
      optionalChange = { start, stepId, fromTempF: settingF, tempF };
      changes.push(optionalChange);
    } else if (settingF !== tempF) {
      // One turn replaces two when the ramp from the older setting can and must begin by the time of the optional change.
      const skipped = optionalChange;
      const earliestTurn = getEarliestTurn(load, tempF, sortedLoads);
      const skipsChange =
        skipped !== null &&
        earliestTurn <= skipped.start &&
        getElapsedMin(skipped.start, start) <= getRampMin(skipped.fromTempF, tempF);
      if (skipsChange) changes.pop();
      const fromTempF = skipsChange ? skipped.fromTempF : settingF;
      const rampStart = start - getRampMin(fromTempF, tempF) * MINUTE_MS;
      const earliest = Math.max(earliestTurn, lastEntryAt, changes.at(-1)?.start ?? -Infinity);
      changes.push({ start: Math.max(rampStart, earliest), stepId, fromTempF, tempF });
    }
    settingF = tempF;
    if (load.start === start) {
      lastEntryAt = start;
      optionalChange = null;
    }

    const nextStart = segments[index + 1]?.start ?? Infinity;
    if (getElapsedMin(end, nextStart) > MAX_IDLE_MIN) {
      changes.push({ start: end, stepId, fromTempF: tempF, tempF: null });
      settingF = null;
    }
  }
  return changes;
}

function getActionKind({ fromTempF, tempF }: DialChange): OvenAction['kind'] {
  if (tempF === null) return 'turnOff';
  if (fromTempF === null) return 'preheat';
  return tempF > fromTempF ? 'turnUp' : 'turnDown';
}

function getActionDurationMin({ fromTempF, tempF }: DialChange, oven: Appliance): number {
  if (tempF === null) return 0;
  return fromTempF === null ? getPreheatMin(oven) : getRampMin(fromTempF, tempF);
}

/** Appends `changes` to `pastActions`. An id names the step and the kind, so it survives a change of time. */
export function appendOvenActions(oven: Appliance, pastActions: OvenAction[], changes: DialChange[]): OvenAction[] {
  const actions = [...pastActions];
  const usedIds = new Set(actions.map((action) => action.id));
  for (const change of changes) {
    const { start, stepId, tempF } = change;
    const kind = getActionKind(change);
    let id = `${stepId}.${kind}`;
    for (let count = 2; usedIds.has(id); count += 1) id = `${stepId}.${kind}-${count}`;
    usedIds.add(id);
    actions.push({
      id,
      kind,
      applianceId: oven.id,
      stepId,
      start,
      durationMin: getActionDurationMin(change, oven),
      tempF,
    });
  }
  return actions;
}
