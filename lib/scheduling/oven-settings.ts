import { getElapsedMin } from '../time';
import { canShareOven, getRampMin, MAX_IDLE_MIN, type OvenUse } from './oven-rules';

/** A recipe step inside an oven. */
export type OvenLoad = OvenUse & { stepId: string; dishId: string; isMeat: boolean };

/** A period with the same loads `inside`, of which `load` decides the setting `tempF`. */
type Segment = OvenUse & { load: OvenLoad; inside: OvenLoad[] };

/** A setting that would last at most this long is not worth a turn of the dial. */
const BRIEF_SETTING_MIN = 15;

/** Meat decides the setting; among equals, the higher temperature does. */
function pickDecidingLoad(first: OvenLoad, second: OvenLoad): OvenLoad {
  if (first.isMeat !== second.isMeat) return first.isMeat ? first : second;
  return second.tempF > first.tempF ? second : first;
}

function buildSegments(sortedLoads: OvenLoad[]): Segment[] {
  const times = [...new Set(sortedLoads.flatMap((load) => [load.start, load.end]))].sort((a, b) => a - b);
  const segments: Segment[] = [];
  let inside: OvenLoad[] = [];
  let nextIndex = 0;
  times.forEach((start, timeIndex) => {
    for (let load = sortedLoads[nextIndex]; load?.start === start; load = sortedLoads[++nextIndex]) inside.push(load);
    inside = inside.filter((load) => load.end > start);
    const end = times[timeIndex + 1];
    if (end === undefined || inside.length === 0) return;
    const load = inside.reduce(pickDecidingLoad);
    segments.push({ start, end, tempF: load.tempF, load, inside: [...inside] });
  });
  return segments;
}

/** Consecutive segments at one setting. */
type Run = OvenUse & { segments: Segment[] };

function groupIntoRuns(segments: Segment[]): Run[] {
  const runs: Run[] = [];
  for (const segment of segments) {
    const run = runs.at(-1);
    if (run?.end === segment.start && run.tempF === segment.tempF) {
      run.end = segment.end;
      run.segments.push(segment);
    } else {
      runs.push({ start: segment.start, end: segment.end, tempF: segment.tempF, segments: [segment] });
    }
  }
  return runs;
}

/** Whether every dish in `run` is a side that also cooks at the setting of the adjacent `neighbor`. */
function sharesSetting(run: Run, neighbor: Segment): boolean {
  return run.segments
    .flatMap((segment) => segment.inside)
    .every(
      ({ dishId, tempF, isMeat }) =>
        !isMeat &&
        canShareOven(tempF, neighbor.tempF) &&
        neighbor.inside.some((other) => other.dishId === dishId && other.tempF === tempF)
    );
}

/** The setting before or after a brief `run` if its dishes share that one anyway, otherwise its own. */
function selectSetting(run: Run, previous: Segment | undefined, next: Segment | undefined): number {
  if (getElapsedMin(run.start, run.end) > BRIEF_SETTING_MIN) return run.tempF;
  if (previous?.end === run.start && sharesSetting(run, previous)) {
    const isNextFromCold = !next || getElapsedMin(run.end, next.start) > MAX_IDLE_MIN;
    if (isNextFromCold || getRampMin(previous.tempF, next.tempF) <= getRampMin(run.tempF, next.tempF)) {
      return previous.tempF;
    }
  }
  return next?.start === run.end && sharesSetting(run, next) ? next.tempF : run.tempF;
}

function skipBriefSettings(segments: Segment[]): Segment[] {
  const runs = groupIntoRuns(segments);
  const result: Segment[] = [];
  for (const [index, run] of runs.entries()) {
    const tempF = selectSetting(run, result.at(-1), runs[index + 1]?.segments[0]);
    for (const segment of run.segments) result.push({ ...segment, tempF });
  }
  return result;
}

/** The setting for each period in which the oven holds any of `sortedLoads`, in time order. */
export function planOvenSettings(sortedLoads: OvenLoad[]): Segment[] {
  return skipBriefSettings(buildSegments(sortedLoads));
}
