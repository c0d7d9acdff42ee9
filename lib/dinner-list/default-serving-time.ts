import { createDinnerFromTemplate, getNextServeAt, getTemplate } from '../catalog';
import { DEFAULT_OVEN, type Appliance, type Dinner, type TemplateId } from '../model';
import { buildPlan } from '../scheduling';
import { addCalendarDays, HOUR_MS } from '../time';

/** Time before the first step, in which to review the plan and for a clash fix to start a dish earlier. */
const START_MARGIN_MS = HOUR_MS;

export function getMainOvenId(appliances: Appliance[]): string {
  return (appliances[0] ?? DEFAULT_OVEN).id;
}

/** A template's dinner for display only: its ids are the same on every call, so it must not be stored. */
export function createPreviewDinner(templateId: TemplateId, serveAt: number, appliances: Appliance[]): Dinner {
  let idCount = 0;
  const createId = (): string => `preview-${idCount++}`;
  return createDinnerFromTemplate(templateId, { serveAt, ovenId: getMainOvenId(appliances), createId });
}

/**
 * The next Sunday that leaves time for the first step, or the next holiday. A holiday that is too close keeps its
 * date, because the next one is a year away and the Timeline offers ways to catch up.
 */
export function getTemplateServeAt(templateId: TemplateId, appliances: Appliance[], now: number): number {
  const serveAt = getNextServeAt(templateId, now);
  if (getTemplate(templateId).getHolidayDate) return serveAt;
  const [firstStep] = buildPlan(createPreviewDinner(templateId, serveAt, appliances), appliances).steps;
  const leadMs = serveAt - (firstStep?.plannedStart ?? serveAt);
  return getNextServeAt(templateId, now + leadMs + START_MARGIN_MS);
}

/** The first Sunday evening that is more than a day away. */
export function getBlankServeAt(now: number): number {
  return getNextServeAt('sunday-roast', addCalendarDays(now, 1));
}
