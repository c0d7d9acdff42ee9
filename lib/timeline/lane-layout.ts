import { clampToRange, type OvenBand, type PlanStep } from '../model';
import { findOvenBand } from '../scheduling';
import { packColumns } from './lane-columns';
import { getLane, type Lane, listLanes } from './lanes';
import { type AxisPoint, buildTimeAxis } from './time-axis';

// Lengths are points at a text scale of 1.
const COLUMN_WIDTH_RANGE = { min: 88, max: 320 };
const DIAL_WIDTH = 48;
const LANE_GAP = 14;
const MIN_TICK_SPACING = 24;
const MIN_BLOCK_HEIGHT = 48;
/** The padding, borders and margin of a block, on each axis. */
const BLOCK_INSET = 16;
const LINE_HEIGHT = 16;
const MAX_TITLE_LINE_COUNT = 4;
/** The mean advance of bold 13-point Figtree, with slack for line breaks between words. */
const CHARACTER_WIDTH = 7.8;

export type LaneBlock = {
  step: PlanStep;
  /** A dial change is drawn beside its oven's dishes, for as long as its setting lasts. */
  isDial: boolean;
  x: number;
  y: number;
  width: number;
  height: number;
  /** The number of title lines that fit above the block's detail line. */
  titleLineCount: number;
};

export type LaneLayout = {
  lanes: (Lane & { x: number; width: number })[];
  /** In time order. */
  blocks: LaneBlock[];
  axis: AxisPoint[];
  /** The axis points that have room for a label. */
  ticks: AxisPoint[];
  width: number;
  height: number;
};

export type LaneLayoutOptions = { availableWidth: number; textScale: number };

type UnplacedBlock = Pick<LaneBlock, 'step' | 'isDial' | 'x' | 'width'> & { start: number; end: number };

function isDialChange({ kind }: PlanStep): boolean {
  return kind === 'preheat' || kind === 'turnUp' || kind === 'turnDown';
}

function getMinHeight({ step, isDial, width }: UnplacedBlock, textScale: number): number {
  if (isDial) return MIN_BLOCK_HEIGHT * textScale;
  const lineCount = Math.ceil((step.title.length * CHARACTER_WIDTH * textScale) / (width - BLOCK_INSET));
  return BLOCK_INSET + (Math.min(lineCount, MAX_TITLE_LINE_COUNT) + 1) * LINE_HEIGHT * textScale;
}

/** The last point always has a label; any other only if it is far enough from its labelled neighbors. */
function selectTicks(axis: AxisPoint[], minSpacing: number): AxisPoint[] {
  const ticks: AxisPoint[] = [];
  for (const point of [...axis].reverse()) {
    if ((ticks.at(-1)?.y ?? Infinity) - point.y >= minSpacing) ticks.push(point);
  }
  return ticks.reverse();
}

function placeHorizontally(
  steps: PlanStep[],
  bands: OvenBand[],
  { availableWidth, textScale }: LaneLayoutOptions
): { lanes: LaneLayout['lanes']; blocks: UnplacedBlock[] } {
  const packedLanes = listLanes(steps).map((lane) => {
    const laneSteps = steps.filter((step) => getLane(step).id === lane.id);
    const dialSteps = laneSteps.filter(isDialChange);
    const dialWidth = dialSteps.length > 0 ? DIAL_WIDTH * textScale : 0;
    return { lane, dialSteps, dialWidth, ...packColumns(laneSteps.filter((step) => !isDialChange(step))) };
  });
  const fixedWidth = packedLanes.reduce((sum, { dialWidth }) => sum + dialWidth + LANE_GAP, -LANE_GAP);
  const totalColumnCount = packedLanes.reduce((sum, { columnCount }) => sum + columnCount, 0);
  const columnWidth =
    clampToRange((availableWidth - fixedWidth) / totalColumnCount / textScale, COLUMN_WIDTH_RANGE) * textScale;

  const lanes: LaneLayout['lanes'] = [];
  const blocks: UnplacedBlock[] = [];
  let x = 0;
  for (const { lane, dialSteps, dialWidth, placements, columnCount } of packedLanes) {
    for (const step of dialSteps) {
      const band = findOvenBand(bands, lane.id, step.plannedStart);
      if (band) blocks.push({ step, isDial: true, x, width: dialWidth, start: step.plannedStart, end: band.end });
    }
    for (const { step, column, span } of placements) {
      const bounds = { x: x + dialWidth + column * columnWidth, width: span * columnWidth };
      blocks.push({ step, isDial: false, ...bounds, start: step.plannedStart, end: step.plannedEnd });
    }
    const width = dialWidth + columnCount * columnWidth;
    lanes.push({ ...lane, x, width });
    x += width + LANE_GAP;
  }
  return { lanes, blocks: blocks.sort((a, b) => a.start - b.start) };
}

/**
 * Lays out `sortedSteps` in side-by-side lanes. A step without a duration, such as a take-out, is the end of a block and
 * has none of its own. The result is wider than `availableWidth` when the columns would otherwise be too narrow to read.
 */
export function layOutLanes(sortedSteps: PlanStep[], bands: OvenBand[], options: LaneLayoutOptions): LaneLayout {
  const { textScale } = options;
  const steps = sortedSteps.filter((step) => step.durationMin > 0 || isDialChange(step));
  const { lanes, blocks } = placeHorizontally(steps, bands, options);
  const axis = buildTimeAxis(blocks.map((block) => ({ ...block, minHeight: getMinHeight(block, textScale) })));
  const yByTime = new Map(axis.map(({ time, y }) => [time, y]));
  const lastLane = lanes.at(-1);
  return {
    lanes,
    blocks: blocks.map(({ start, end, ...block }) => {
      const y = yByTime.get(start) ?? 0;
      const height = (yByTime.get(end) ?? y) - y;
      const lineCount = Math.floor((height - BLOCK_INSET) / (LINE_HEIGHT * textScale) + 0.01);
      return { ...block, y, height, titleLineCount: Math.max(1, lineCount - 1) };
    }),
    axis,
    ticks: selectTicks(axis, MIN_TICK_SPACING * textScale),
    width: lastLane ? lastLane.x + lastLane.width : 0,
    height: axis.at(-1)?.y ?? 0,
  };
}
