import type { OvenUse } from './oven-rules';

/** A recipe step inside an oven. */
export type OvenLoad = OvenUse & { stepId: string; dishId: string; isMeat: boolean };

/** A period with the same loads inside, of which `load` decides the setting `tempF`. */
type Segment = OvenUse & { load: OvenLoad };

/** Meat decides the setting; among equals, the higher temperature does. */
function pickDecidingLoad(first: OvenLoad, second: OvenLoad): OvenLoad {
  if (first.isMeat !== second.isMeat) return first.isMeat ? first : second;
  return second.tempF > first.tempF ? second : first;
}

/** The setting for each period in which the oven holds any of `sortedLoads`, in time order. */
export function planOvenSettings(sortedLoads: OvenLoad[]): Segment[] {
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
    segments.push({ start, end, tempF: load.tempF, load });
  });
  return segments;
}
