import plur from 'plur';

import { getDialSetting, getDishName, type Dinner, type Plan, type PlanStep } from '../model';
import { formatDuration, formatLongDate, formatTime, type HourCycle } from '../time';
import { buildTimelineRows, findAssigneeName, type Serving } from '../timeline';
import { createDishLabelFinder, type DishLabelFinder } from './dish-label';

const NO_BREAK_SPACE = '\u00A0';
const MAX_MENU_NAME_COUNT = 12;
const SAFETY_NOTE =
  'Times are a guide: cook until the thermometer reads the target. ' +
  'Refrigerate leftovers within 2 hours of cooking.';

/** Each text field is ready to display, and empty where it does not apply. */
export type ExportRow = {
  id: string;
  /** A `serving` row marks the moment at which a course is on the table, and has no checkbox. */
  kind: 'step' | 'serving';
  time: string;
  title: string;
  /** "Gravy · 20 min". */
  detail: string;
  /** "Dial 325°F". */
  dialSetting: string;
  /** "Done at 165°F in the center". */
  target: string;
  helperName: string;
  isDone: boolean;
};

export type ExportDay = { date: string; caption: string; rows: ExportRow[] };

/** The content of the PDF, the image and the plain text. */
export type ExportModel = {
  title: string;
  date: string;
  servingTime: string;
  guests: string;
  menu: string;
  days: ExportDay[];
  /** Open clashes of a draft that this phone can edit. */
  clashCount: number;
  note: string;
};

type RowContext = { dinner: Dinner; hourCycle: HourCycle; namesAppliances: boolean; findDishLabel: DishLabelFinder };

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Thermometer checks and servings are bold and shaded on a page. */
export function isEmphasized({ kind, target }: ExportRow): boolean {
  return kind === 'serving' || target !== '';
}

function usesAppliance({ dishId, applianceId, location }: PlanStep): boolean {
  return dishId !== null && applianceId !== null && location !== 'stovetop';
}

function describeTarget({ targetTempF, probeLocation }: PlanStep): string {
  return targetTempF === null ? '' : `Done at ${targetTempF}°F ${probeLocation ?? 'inside'}`;
}

function createStepRow(step: PlanStep, { dinner, hourCycle, namesAppliances, findDishLabel }: RowContext): ExportRow {
  const dialTempF = getDialSetting(step);
  return {
    id: step.id,
    kind: 'step',
    time: formatTime(step.plannedStart, hourCycle),
    title: step.title,
    detail: joinParts([
      findDishLabel(step),
      usesAppliance(step) && (namesAppliances || step.location !== 'oven') && step.applianceName,
      step.durationMin > 0 && formatDuration(step.durationMin).replaceAll(' ', NO_BREAK_SPACE),
      step.dependsOnStepId !== null && 'once the roast is done',
    ]),
    dialSetting: dialTempF === null ? '' : `Dial ${dialTempF}°F`,
    target: describeTarget(step),
    helperName: findAssigneeName(dinner, step) ?? '',
    isDone: step.doneAt !== null,
  };
}

function createServingRow({ id, title, plannedStart }: Serving, hourCycle: HourCycle): ExportRow {
  const time = formatTime(plannedStart, hourCycle);
  return { id, kind: 'serving', time, title, detail: '', dialSetting: '', target: '', helperName: '', isDone: false };
}

function buildDays(dinner: Dinner, { steps }: Plan, hourCycle: HourCycle): ExportDay[] {
  const namesAppliances = new Set(steps.filter(usesAppliance).map((step) => step.applianceId)).size > 1;
  const context = { dinner, hourCycle, namesAppliances, findDishLabel: createDishLabelFinder(dinner.dishes) };
  const days: ExportDay[] = [];
  for (const row of buildTimelineRows(dinner, steps)) {
    if (row.type === 'day') days.push({ date: formatLongDate(row.dayStart), caption: row.caption, rows: [] });
    else if (row.type === 'serving') days.at(-1)?.rows.push(createServingRow(row.serving, hourCycle));
    else days.at(-1)?.rows.push(createStepRow(row.step, context));
  }
  return days;
}

function describeMenu({ dishes }: Dinner): string {
  const names = [...dishes].sort((a, b) => a.order - b.order).map(getDishName);
  const extraCount = names.length - MAX_MENU_NAME_COUNT;
  return joinParts([...names.slice(0, MAX_MENU_NAME_COUNT), extraCount > 0 && `${extraCount} more`]);
}

export function buildExportModel(dinner: Dinner, plan: Plan, hourCycle: HourCycle = 12): ExportModel {
  const clashCount = dinner.status === 'draft' && !dinner.membership ? plan.clashes.length : 0;
  const clashNote = clashCount > 0 ? `This plan still has ${clashCount} ${plur('clash', clashCount)} to fix. ` : '';
  return {
    title: dinner.name,
    date: formatLongDate(dinner.serveAt),
    servingTime: formatTime(dinner.serveAt, hourCycle),
    guests: `${dinner.guests} ${plur('guest', dinner.guests)}`,
    menu: describeMenu(dinner),
    days: buildDays(dinner, plan, hourCycle),
    clashCount,
    note: clashNote + SAFETY_NOTE,
  };
}
