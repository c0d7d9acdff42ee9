import { clampToRange, type Dinner, type OvenBand, type PlanStep } from '../model';
import { findOvenBand } from '../scheduling';
import { MINUTE_MS } from '../time';
import { getShortTitle } from './describe-step';
import { type ColumnItem, packColumns } from './lane-columns';
import { getLane, type Lane, listLanes } from './lanes';
import { type AxisPoint, buildTimeAxis } from './time-axis';

/** The time that an idle step takes up on the axis. Its full length would need a column of its own. */
const IDLE_MARKER_MS = 5 * MINUTE_MS;

// Lengths are points at a text scale of 1.
/** A column is at least as wide as its longest word, within this range. */
const MIN_COLUMN_WIDTH_RANGE = { min: 68, max: 100 };
const MAX_COLUMN_WIDTH = 320;
/** A lane is at least this many columns wide, which leaves room for its heading. */
const MIN_LANE_COLUMN_COUNT = 1.7;
const DIAL_WIDTH = 47;
const LANE_GAP = 10;
const MIN_TICK_SPACING = 17;
const MIN_BLOCK_HEIGHT = 48;
/** The padding, borders and margin of a block. */
const BLOCK_INSET = { x: 13, y: 16 };
const LINE_HEIGHT = 16;
const MAX_TITLE_LINE_COUNT = 5;
/** The mean advance of bold 12-point Figtree. */
const CHARACTER_WIDTH = 6.4;

export type LaneBlock = {
  step: PlanStep;
  title: string;
  /**
   * A `dial` change stands beside its oven's dishes for as long as its setting lasts. An `idle` block marks only the
   * start of a step in which food just sits, such as rising or chilling. A `task` covers its whole step.
   */
  kind: 'dial' | 'idle' | 'task';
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

type LaneLayoutOptions = {
  availableWidth: number;
  textScale: number;
  /** Leaves out the blocks that have ended by this time, and cuts off the top of those that started before it. */
  startAt?: number;
};

type UnplacedBlock = Pick<LaneBlock, 'step' | 'title' | 'kind' | 'x' | 'width'> & { start: number; end: number };

function isDialChange({ kind }: PlanStep): boolean {
  return kind === 'preheat' || kind === 'turnUp' || kind === 'turnDown';
}

function isIdle(step: PlanStep): boolean {
  return step.passive && step.applianceId === null && !step.isRest;
}

function getBlockEnd(step: PlanStep): number {
  return isIdle(step) ? Math.min(step.plannedEnd, step.plannedStart + IDLE_MARKER_MS) : step.plannedEnd;
}

function createLaneItem(dinner: Dinner, step: PlanStep): Omit<UnplacedBlock, 'x' | 'width'> & ColumnItem {
  const { dishId, plannedStart: start } = step;
  const kind = isIdle(step) ? 'idle' : 'task';
  return { step, title: getShortTitle(dinner, step), kind, dishId, start, end: getBlockEnd(step) };
}

function countLines(title: string, maxLineLength: number): number {
  let lineCount = 0;
  let lineLength = Infinity;
  for (const { length } of title.split(' ')) {
    const fitsLine = lineLength + 1 + length <= maxLineLength;
    lineLength = fitsLine ? lineLength + 1 + length : length;
    if (!fitsLine) lineCount += 1;
  }
  return lineCount;
}

function getMinHeight({ title, kind, width }: UnplacedBlock, textScale: number): number {
  if (kind === 'dial') return MIN_BLOCK_HEIGHT * textScale;
  const lineCount = countLines(title, (width - BLOCK_INSET.x) / (CHARACTER_WIDTH * textScale));
  return BLOCK_INSET.y + (Math.min(lineCount, MAX_TITLE_LINE_COUNT) + 1) * LINE_HEIGHT * textScale;
}

function getMinColumnWidth(placements: { title: string; span: number }[]): number {
  const wordWidths = placements.flatMap(({ title, span }) =>
    title.split(' ').map((word) => (word.length * CHARACTER_WIDTH + BLOCK_INSET.x) / span)
  );
  return clampToRange(
    wordWidths.reduce((widest, width) => Math.max(widest, width), 0),
    MIN_COLUMN_WIDTH_RANGE
  );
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
  dinner: Dinner,
  steps: PlanStep[],
  bands: OvenBand[],
  { availableWidth, textScale }: LaneLayoutOptions
): { lanes: LaneLayout['lanes']; blocks: UnplacedBlock[] } {
  const packedLanes = listLanes(steps).map((lane) => {
    const laneSteps = steps.filter((step) => getLane(step).id === lane.id);
    const dialSteps = laneSteps.filter(isDialChange);
    const dialWidth = dialSteps.length > 0 ? DIAL_WIDTH * textScale : 0;
    const items = laneSteps.filter((step) => !isDialChange(step)).map((step) => createLaneItem(dinner, step));
    return { lane, dialSteps, dialWidth, ...packColumns(items) };
  });
  const fixedWidth = packedLanes.reduce((sum, { dialWidth }) => sum + dialWidth + LANE_GAP, -LANE_GAP);
  const totalColumnCount = packedLanes.reduce(
    (sum, lane) => sum + Math.max(lane.columnCount, MIN_LANE_COLUMN_COUNT),
    0
  );
  const baseColumnWidth = clampToRange((availableWidth - fixedWidth) / totalColumnCount, {
    min: getMinColumnWidth(packedLanes.flatMap(({ placements }) => placements)) * textScale,
    max: MAX_COLUMN_WIDTH * textScale,
  });

  const lanes: LaneLayout['lanes'] = [];
  const blocks: UnplacedBlock[] = [];
  let x = 0;
  for (const { lane, dialSteps, dialWidth, placements, columnCount } of packedLanes) {
    const columnWidth = baseColumnWidth * Math.max(1, MIN_LANE_COLUMN_COUNT / columnCount);
    for (const step of dialSteps) {
      const band = findOvenBand(bands, lane.id, step.plannedStart);
      const bounds = { x, width: dialWidth, start: step.plannedStart };
      if (band) blocks.push({ step, title: step.title, kind: 'dial', ...bounds, end: band.end });
    }
    for (const { column, span, ...item } of placements) {
      blocks.push({ ...item, x: x + dialWidth + column * columnWidth, width: span * columnWidth });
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
export function layOutLanes(
  dinner: Dinner,
  sortedSteps: PlanStep[],
  bands: OvenBand[],
  options: LaneLayoutOptions
): LaneLayout {
  const { textScale, startAt = -Infinity } = options;
  const steps = sortedSteps.filter(
    (step) => isDialChange(step) || (step.durationMin > 0 && getBlockEnd(step) > startAt)
  );
  const { lanes, blocks: wholeBlocks } = placeHorizontally(dinner, steps, bands, options);
  const blocks = wholeBlocks
    .filter(({ end }) => end > startAt)
    .map((block) => ({ ...block, start: Math.max(block.start, startAt) }));
  const axis = buildTimeAxis(blocks.map((block) => ({ ...block, minHeight: getMinHeight(block, textScale) })));
  const yByTime = new Map(axis.map(({ time, y }) => [time, y]));
  const eventTimes = new Set(blocks.flatMap(({ kind, start, end }) => (kind === 'idle' ? [start] : [start, end])));
  const lastLane = lanes.at(-1);
  return {
    lanes,
    blocks: blocks.map(({ start, end, ...block }) => {
      const y = yByTime.get(start) ?? 0;
      const height = (yByTime.get(end) ?? y) - y;
      const lineCount = Math.floor((height - BLOCK_INSET.y) / (LINE_HEIGHT * textScale) + 0.01);
      return { ...block, y, height, titleLineCount: Math.max(1, lineCount - 1) };
    }),
    axis,
    ticks: selectTicks(
      axis.filter(({ time }) => eventTimes.has(time)),
      MIN_TICK_SPACING * textScale
    ),
    width: lastLane ? lastLane.x + lastLane.width : 0,
    height: axis.at(-1)?.y ?? 0,
  };
}
