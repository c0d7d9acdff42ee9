import { type ReactElement, useId } from 'react';
import Svg, { Defs, G, Line, Pattern, Rect, Text as SvgText } from 'react-native-svg';

import { getOvenBandColor } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/fonts';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useTheme } from '@/hooks/use-theme';
import { formatShortTime } from '@/lib/time';
import type { BarLabel, ChartLayout, Span } from '@/lib/timeline';

const BAR_HEIGHT = 20;
const ROW_PITCH = 24;
const DIAL_TOP = 3;
const ROWS_TOP = 31;
const AXIS_HEIGHT = 20;
const FONT_SIZE = 12;
const BASELINE_OFFSET = 14.2;

type BarProps = { span: Span; y: number; fill: string; stroke?: string; isDashed?: boolean };

/** Inset by half a point, so that its stroke stays inside `span`. */
function Bar({ span, y, fill, stroke, isDashed }: BarProps): ReactElement {
  return (
    <Rect
      x={span.x + 0.5}
      y={y}
      width={Math.max(1, span.width - 1)}
      height={BAR_HEIGHT}
      rx={4}
      fill={fill}
      stroke={stroke}
      strokeDasharray={isDashed ? '3 2' : undefined}
    />
  );
}

function Label({ label, y }: { label: BarLabel; y: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      x={label.x}
      y={y + BASELINE_OFFSET}
      textAnchor={label.anchor}
      fontFamily={FONT_FAMILIES.bold}
      fontSize={FONT_SIZE}
      fill={label.isInside ? colors.onPrimary : colors.text}
    >
      {label.text}
    </SvgText>
  );
}

function TimeAxis({ ticks, height }: { ticks: ChartLayout['ticks']; height: number }): ReactElement {
  const { colors } = useTheme();
  const hourCycle = useHourCycle();
  const edgeAnchors = { 0: 'start', [ticks.length - 1]: 'end' } as Record<number, 'start' | 'end' | undefined>;
  return (
    <G>
      {ticks.map(({ time, x }, index) => (
        <G key={time}>
          <Line x1={x} x2={x} y1={DIAL_TOP} y2={height} stroke={colors.divider} />
          <SvgText
            x={x}
            y={height + BASELINE_OFFSET + 2}
            textAnchor={edgeAnchors[index] ?? 'middle'}
            fontFamily={FONT_FAMILIES.medium}
            fontSize={FONT_SIZE}
            fill={colors.textSecondary}
          >
            {formatShortTime(time, hourCycle)}
          </SvgText>
        </G>
      ))}
    </G>
  );
}

/** The dial's temperature bands, hatched while the oven heats or cools, above a row for each dish. */
export function OvenChartFigure({ layout, width }: { layout: ChartLayout; width: number }): ReactElement {
  const { colors } = useTheme();
  const hatchId = useId().replace(/\W/g, '');
  const plotHeight = ROWS_TOP + layout.rows.length * ROW_PITCH;

  return (
    <Svg width={width} height={plotHeight + AXIS_HEIGHT}>
      <Defs>
        <Pattern id={hatchId} width={6} height={6} patternUnits="userSpaceOnUse">
          <Line x1={0} y1={6} x2={6} y2={0} stroke={colors.heatBorder} strokeOpacity={0.55} />
        </Pattern>
      </Defs>
      <TimeAxis ticks={layout.ticks} height={plotHeight} />
      {layout.clashes.map(({ x, width: clashWidth }, index) => (
        <Rect
          key={index}
          x={x}
          y={0.75}
          width={clashWidth}
          height={ROWS_TOP + layout.clashRowCount * ROW_PITCH - 2.5}
          rx={4}
          fill={colors.dangerSurface}
          stroke={colors.danger}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      ))}
      {layout.bands.map((band) => (
        <G key={band.x}>
          <Bar span={band} y={DIAL_TOP} fill={getOvenBandColor(band.tempF)} />
          {band.rampWidth > 0 && (
            <Bar span={{ ...band, width: band.rampWidth }} y={DIAL_TOP} fill={`url(#${hatchId})`} />
          )}
          {band.label && <Label label={band.label} y={DIAL_TOP} />}
        </G>
      ))}
      {layout.rows.map(({ dishId, loads, rest, labels }, rowIndex) => {
        const y = ROWS_TOP + rowIndex * ROW_PITCH;
        return (
          <G key={dishId}>
            {loads.map((load, index) => (
              <Bar key={index} span={load} y={y} fill={getOvenBandColor(load.tempF)} stroke={colors.onPrimary} />
            ))}
            {rest && <Bar span={rest} y={y} fill={colors.canvas} stroke={colors.outline} isDashed />}
            {labels.map((label) => (
              <Label key={label.text} label={label} y={y} />
            ))}
          </G>
        );
      })}
    </Svg>
  );
}
