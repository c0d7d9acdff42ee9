import type { PlanStep } from '../model';
import { MINUTE_MS } from '../time';

const FINAL_STRETCH_MIN = 90;
/** The past that stays in view while cooking. */
const RECENT_MIN = 15;

/** A later start for the time axis. */
type LaneRange = { kind: 'fromNow' | 'finalStretch'; label: string; startAt: number };

/**
 * The part of `sortedSteps` that is worth a view of its own: from `liveNow` once cooking is under way, otherwise the
 * final stretch before the last serve-up ends. `null` if that leaves nothing out. `liveNow` is `null` on a draft.
 */
export function findLaneRange(sortedSteps: PlanStep[], liveNow: number | null): LaneRange | null {
  const firstStart = sortedSteps[0]?.plannedStart;
  const servedAt = sortedSteps.filter(({ kind }) => kind === 'serveUp').at(-1)?.plannedEnd;
  if (firstStart === undefined || servedAt === undefined) return null;

  if (liveNow !== null && liveNow < servedAt) {
    const startAt = liveNow - RECENT_MIN * MINUTE_MS;
    // An unpassed check needs the cook however long ago it was due, so the range never starts after one.
    const openCheck = sortedSteps.find((step) => step.isThermometerCheck && step.doneAt === null);
    if (startAt > firstStart) {
      return { kind: 'fromNow', label: 'From now', startAt: Math.min(startAt, openCheck?.plannedStart ?? startAt) };
    }
  }
  const startAt = servedAt - FINAL_STRETCH_MIN * MINUTE_MS;
  return startAt > firstStart ? { kind: 'finalStretch', label: `Last ${FINAL_STRETCH_MIN} min`, startAt } : null;
}
