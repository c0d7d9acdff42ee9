import { getThanksgivingTime, THANKSGIVING_SERVE_AT } from '@/test/times';

import { DEFAULT_OVEN, TEMPLATE_IDS } from '../model';
import { HOUR_MS } from '../time';
import { getBlankServeAt, getTemplateServeAt } from './default-serving-time';
import { buildTemplatePreview } from './template-preview';

const appliances = [DEFAULT_OVEN];
const SUNDAY_START = new Date(2027, 10, 21).getTime();
const SUNDAY_EVENING = new Date(2027, 10, 21, 18).getTime();
const NEXT_SUNDAY_EVENING = new Date(2027, 10, 28, 18).getTime();

it('offers today’s Sunday roast in the morning', () => {
  expect(getTemplateServeAt('sunday-roast', appliances, SUNDAY_START + 9 * HOUR_MS)).toBe(SUNDAY_EVENING);
});

it('offers next Sunday once today leaves too little time', () => {
  expect(getTemplateServeAt('sunday-roast', appliances, SUNDAY_START + 16 * HOUR_MS)).toBe(NEXT_SUNDAY_EVENING);
});

it('never starts the solved Sunday roast in the past', () => {
  for (let now = SUNDAY_START; now <= SUNDAY_EVENING; now += HOUR_MS / 4) {
    const serveAt = getTemplateServeAt('sunday-roast', appliances, now);
    const { plan } = buildTemplatePreview('sunday-roast', { serveAt, appliances, isUnlocked: false });
    expect(plan.steps[0]!.plannedStart).toBeGreaterThan(now);
  }
});

it('keeps this year’s Thanksgiving when the thaw no longer fits', () => {
  expect(getTemplateServeAt('thanksgiving', appliances, getThanksgivingTime(-24))).toBe(THANKSGIVING_SERVE_AT);
});

it('gives a blank dinner more than a day', () => {
  expect(getBlankServeAt(SUNDAY_START + 9 * HOUR_MS)).toBe(NEXT_SUNDAY_EVENING);
});

it.each(TEMPLATE_IDS)('previews %s without clashes for a free user', (templateId) => {
  const { plan } = buildTemplatePreview(templateId, { serveAt: SUNDAY_EVENING, appliances, isUnlocked: false });
  expect(plan.clashes).toEqual([]);
});
