import { getNextServeAt, getTemplate } from '../catalog';
import type { Appliance, TemplateId } from '../model';
import { buildPlan } from '../scheduling';
import { addCalendarDays, HOUR_MS } from '../time';
import { createPreviewDinner } from './preview-dinner';

/** Time before the first step, in which to review the plan and for a clash fix to start a dish earlier. */
const START_MARGIN_MS = HOUR_MS;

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
