import { MINUTE_MS } from '../time';
import type { OvenLoad } from './oven-settings';
import { getRampMin, hasTemperatureConflict, type OvenUse } from './oven-rules';

export type ClashWindow = { stepIds: string[]; start: number; end: number };

/** Loads at one temperature that keep the oven in use without a gap. */
type Run = OvenUse & { loads: OvenLoad[] };

function groupIntoRuns(sortedLoads: OvenLoad[]): Run[] {
  const runs: Run[] = [];
  const latestRunByTempF = new Map<number, Run>();
  for (const load of sortedLoads) {
    const run = latestRunByTempF.get(load.tempF);
    if (run && load.start <= run.end) {
      run.end = Math.max(run.end, load.end);
      run.loads.push(load);
    } else {
      const newRun = { start: load.start, end: load.end, tempF: load.tempF, loads: [load] };
      latestRunByTempF.set(load.tempF, newRun);
      runs.push(newRun);
    }
  }
  return runs;
}

/** A recipe's own change of temperature is no clash, so only loads of other dishes count. */
function getConflictingLoads(run: Run, otherRun: Run): OvenLoad[] {
  const candidates = otherRun.loads.filter((load) => hasTemperatureConflict(load, run));
  return run.loads.filter(
    (load) =>
      hasTemperatureConflict(load, otherRun) &&
      candidates.some((other) => other.dishId !== load.dishId && hasTemperatureConflict(load, other))
  );
}

function getSpan(loads: OvenLoad[]): { start: number; end: number } {
  return { start: Math.min(...loads.map((load) => load.start)), end: Math.max(...loads.map((load) => load.end)) };
}

function findRunClash(earlierRun: Run, laterRun: Run): ClashWindow[] {
  if (!hasTemperatureConflict(earlierRun, laterRun)) return [];
  const earlierLoads = getConflictingLoads(earlierRun, laterRun);
  if (earlierLoads.length === 0) return [];
  const laterLoads = getConflictingLoads(laterRun, earlierRun);
  const earlier = getSpan(earlierLoads);
  const later = getSpan(laterLoads);
  const rampMs = getRampMin(earlierRun.tempF, laterRun.tempF) * MINUTE_MS;
  const start = Math.max(earlier.start, later.start) - rampMs;
  const stepIds = [...earlierLoads, ...laterLoads].map((load) => load.stepId);
  return [{ stepIds, start, end: Math.min(earlier.end, later.end) }];
}

/** One clash for each pair of incompatible runs, so that many pans at one temperature make one clash. */
export function findTemperatureClashes(sortedLoads: OvenLoad[]): ClashWindow[] {
  const runs = groupIntoRuns(sortedLoads);
  return runs.flatMap((run, index) => runs.slice(index + 1).flatMap((laterRun) => findRunClash(run, laterRun)));
}
