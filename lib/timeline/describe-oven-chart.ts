import { formatTime, type HourCycle } from '../time';
import type { Interval, OvenChart } from './oven-chart';

type ChartLine = { label: string; text: string };

function formatInterval({ start, end }: Interval, hourCycle: HourCycle): string {
  return `${formatTime(start, hourCycle)} to ${formatTime(end, hourCycle)}`;
}

/** The text equivalent of `chart`: its clashes, its dial settings and each dish. */
export function describeOvenChart({ clashes, bands, rows }: OvenChart, hourCycle: HourCycle): ChartLine[] {
  function describeSettings(periods: (Interval & { dialTempF: number })[]): string {
    return periods.map((period) => `${period.dialTempF}°F from ${formatInterval(period, hourCycle)}`).join(', then ');
  }
  return [
    ...clashes.map(({ windowStart: start, windowEnd: end }) => ({
      label: 'Clash',
      text: `${formatInterval({ start, end }, hourCycle)}.`,
    })),
    { label: 'Dial', text: `${describeSettings(bands)}.` },
    ...rows.map(({ name, loads, rest }) => ({
      label: name,
      text: `${describeSettings(loads)}${rest ? `, then rests until ${formatTime(rest.end, hourCycle)}` : ''}.`,
    })),
  ];
}
