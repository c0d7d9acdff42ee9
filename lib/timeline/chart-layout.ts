import { clampToRange } from '../model';
import { DAY_MIN, getElapsedMin, getMinuteOfDay, MINUTE_MS } from '../time';
import type { Interval, OvenChart, OvenChartRow } from './oven-chart';

const MAX_ROW_COUNT = 10;
const TICK_INTERVALS_MIN = [15, 30, 60, 120, 180, 360, 720];
const MIN_TICK_SPACING = 60;
/** The mean advance of bold 12-point Figtree. */
const CHARACTER_WIDTH = 6.3;
const LABEL_PADDING = 5;

export type Span = { x: number; width: number };

/** `anchor` is the side of the text that `x` refers to. */
export type BarLabel = { text: string; x: number; anchor: 'start' | 'end'; isInside: boolean };

export type ChartLayout = {
  ticks: { time: number; x: number }[];
  /** `rampWidth` is the leading part in which the oven is still changing temperature. */
  bands: (Span & { tempF: number; rampWidth: number; label: BarLabel | null })[];
  rows: { dishId: string; loads: (Span & { tempF: number })[]; rest: Span | null; labels: BarLabel[] }[];
  clashes: Span[];
  /** The number of rows that the clash windows cover, from the top. */
  clashRowCount: number;
  hiddenRowCount: number;
};

function getLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH + 2 * LABEL_PADDING;
}

function placeLabelInside(text: string, span: Span): BarLabel | null {
  if (getLabelWidth(text) > span.width) return null;
  return { text, x: span.x + LABEL_PADDING, anchor: 'start', isInside: true };
}

/** Inside the widest load if `name` fits there, otherwise in the largest of that load and the row's two margins. */
function placeRowLabel(name: string, suffix: string, spans: Span[], loads: Span[], chartWidth: number): BarLabel {
  const widest = loads.reduce((best, load) => (load.width > best.width ? load : best));
  const left = Math.min(...spans.map(({ x }) => x));
  const right = Math.max(...spans.map(({ x, width }) => x + width));
  const inside = { space: widest.width, x: widest.x + LABEL_PADDING, anchor: 'start', isInside: true } as const;
  const candidates = [
    inside,
    { space: left, x: left - LABEL_PADDING, anchor: 'end', isInside: false },
    { space: chartWidth - right, x: right + LABEL_PADDING, anchor: 'start', isInside: false },
  ] as const;
  const { space, ...placement } =
    getLabelWidth(name + suffix) <= inside.space
      ? inside
      : candidates.reduce((best, candidate) => (candidate.space > best.space ? candidate : best));
  const maxLength = Math.floor((space - getLabelWidth(suffix)) / CHARACTER_WIDTH);
  const shortName = name.length <= maxLength ? name : `${name.slice(0, Math.max(1, maxLength - 1)).trimEnd()}…`;
  return { ...placement, text: shortName + suffix };
}

/** Round clock times that cover `interval`, as many as fit in `width`. */
function listTickTimes({ start, end }: Interval, width: number): number[] {
  const minIntervalMin = (getElapsedMin(start, end) * MIN_TICK_SPACING) / width;
  const intervalMin = TICK_INTERVALS_MIN.find((candidate) => candidate >= minIntervalMin) ?? DAY_MIN;
  const first = start - (getMinuteOfDay(start) % intervalMin) * MINUTE_MS;
  const intervalCount = Math.max(1, Math.ceil(getElapsedMin(first, end) / intervalMin));
  return Array.from({ length: intervalCount + 1 }, (_, index) => first + index * intervalMin * MINUTE_MS);
}

/** At most `MAX_ROW_COUNT` rows in their own order; those in a clash are kept first. */
function selectRows(rows: OvenChartRow[]): OvenChartRow[] {
  const kept = new Set([...rows].sort((a, b) => Number(b.hasClash) - Number(a.hasClash)).slice(0, MAX_ROW_COUNT));
  return rows.filter((row) => kept.has(row));
}

/** The horizontal geometry of `chart`, in points. `width` must be positive. */
export function layOutOvenChart(chart: OvenChart, width: number): ChartLayout {
  const tickTimes = listTickTimes(chart, width);
  const axisStart = tickTimes[0] ?? chart.start;
  const axisEnd = tickTimes.at(-1) ?? chart.end;

  function getX(time: number): number {
    return clampToRange(((time - axisStart) / (axisEnd - axisStart)) * width, { min: 0, max: width });
  }
  function getSpan({ start, end }: Interval): Span {
    return { x: getX(start), width: getX(end) - getX(start) };
  }
  function layOutRow(row: OvenChartRow): ChartLayout['rows'][number] {
    const loads = row.loads.map((load) => ({ ...getSpan(load), tempF: load.tempF }));
    const rest = row.rest && getSpan(row.rest);
    const suffix = ` ${[...new Set(row.loads.map(({ dialTempF }) => `${dialTempF}°`))].slice(0, 3).join(', ')}`;
    const restLabel = rest && placeLabelInside('Resting', rest);
    const labels = [placeRowLabel(row.name, suffix, rest ? [...loads, rest] : loads, loads, width)];
    return {
      dishId: row.dishId,
      loads,
      rest,
      labels: restLabel ? [...labels, { ...restLabel, isInside: false }] : labels,
    };
  }

  const rows = selectRows(chart.rows);
  return {
    ticks: tickTimes.map((time) => ({ time, x: getX(time) })),
    bands: chart.bands
      .filter((band) => band.end > axisStart)
      .map((band, index) => {
        const span = getSpan(band);
        const text = `${band.dialTempF}°`;
        const readySpan = getSpan({ ...band, start: band.readyAt });
        const label =
          (index === 0 ? placeLabelInside(`Dial ${text}`, readySpan) : null) ??
          placeLabelInside(text, readySpan) ??
          placeLabelInside(text, span);
        return { ...span, tempF: band.tempF, rampWidth: getX(band.readyAt) - span.x, label };
      }),
    rows: rows.map(layOutRow),
    clashRowCount: rows.map((row) => row.hasClash).lastIndexOf(true) + 1,
    clashes: chart.clashes.map(({ windowStart: start, windowEnd: end }) => getSpan({ start, end })),
    hiddenRowCount: chart.rows.length - rows.length,
  };
}
