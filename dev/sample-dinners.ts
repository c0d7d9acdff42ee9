import { createDinnerFromTemplate, getNextServeAt } from '@/lib/catalog';
import { DEFAULT_OVEN, type Dinner, TEMPLATE_IDS, type TemplateId } from '@/lib/model';

import { createSequentialIds } from './sequential-ids';

/** A template's dinner on the default oven. Its ids start with `idPrefix` and are the same on every call. */
export function createSampleDinner(templateId: TemplateId, serveAt: number, idPrefix: string = templateId): Dinner {
  return createDinnerFromTemplate(templateId, {
    serveAt,
    ovenId: DEFAULT_OVEN.id,
    createId: createSequentialIds(idPrefix),
  });
}

/** Each template on its next date after `now`. */
export function createSampleDinners(now: number): Dinner[] {
  return TEMPLATE_IDS.map((templateId) => createSampleDinner(templateId, getNextServeAt(templateId, now)));
}
