import type { Dinner, Plan } from '../model';
import type { HourCycle } from '../time';
import { buildExportModel, joinParts, type ExportRow } from './export-model';

function renderRow({ kind, time, title, detail, dialSetting, target, helperName, isDone }: ExportRow): string {
  const checkbox = isDone ? '☑' : '☐';
  return `${kind === 'serving' ? '★' : checkbox} ${time} ${joinParts([title, detail, dialSetting, target, helperName])}`;
}

/** One line for each step of `plan`, in time order, under a heading for each day. */
export function renderPlanText(dinner: Dinner, plan: Plan, { hourCycle }: { hourCycle?: HourCycle } = {}): string {
  const model = buildExportModel(dinner, plan, hourCycle);
  const lines = [
    model.title,
    joinParts([model.date, `Serving at ${model.servingTime}`, model.guests]),
    ...model.days.flatMap(({ date, caption, rows }) => ['', joinParts([date, caption]), ...rows.map(renderRow)]),
    '',
    model.note,
  ];
  // A line break in pasted text would otherwise start a line that looks like a step.
  return lines.map((line) => line.replace(/\s+/g, ' ')).join('\n');
}
