import { getElapsedMin } from '../time';
import type { Interval } from './oven-chart';

const POINTS_PER_MIN = 3.5;
/** The height of any longer period in which nothing starts or ends. */
const MAX_GAP_HEIGHT = 52;

export type AxisPoint = { time: number; y: number };

/**
 * A vertical axis with a point at each start and end of `intervals`. It is linear, except that it shortens long periods
 * without an event and stretches wherever an interval would get less than its `minHeight`.
 */
export function buildTimeAxis(intervals: (Interval & { minHeight: number })[]): AxisPoint[] {
  const times = [...new Set(intervals.flatMap(({ start, end }) => [start, end]))].sort((a, b) => a - b);
  const intervalsByStart = new Map<number, typeof intervals>(times.map((time) => [time, []]));
  for (const interval of intervals) intervalsByStart.get(interval.start)?.push(interval);

  const minYByTime = new Map<number, number>();
  const axis: AxisPoint[] = [];
  for (const time of times) {
    const previous = axis.at(-1);
    const linearY = previous
      ? previous.y + Math.min(getElapsedMin(previous.time, time) * POINTS_PER_MIN, MAX_GAP_HEIGHT)
      : 0;
    const y = Math.max(linearY, minYByTime.get(time) ?? 0);
    axis.push({ time, y });
    for (const { end, minHeight } of intervalsByStart.get(time) ?? []) {
      minYByTime.set(end, Math.max(minYByTime.get(end) ?? 0, y + minHeight));
    }
  }
  return axis;
}

/** The position of `time`, interpolated between points; `null` outside the axis. */
export function findAxisY(axis: AxisPoint[], time: number): number | null {
  const index = axis.findIndex((point) => point.time >= time);
  const next = axis[index];
  const previous = axis[index - 1];
  if (next?.time === time) return next.y;
  if (!next || !previous) return null;
  return previous.y + ((time - previous.time) / (next.time - previous.time)) * (next.y - previous.y);
}
