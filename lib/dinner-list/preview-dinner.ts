import { createDinnerFromTemplate } from '../catalog';
import { DEFAULT_OVEN, type Appliance, type Dinner, type TemplateId } from '../model';

export function getMainOvenId(appliances: Appliance[]): string {
  return (appliances[0] ?? DEFAULT_OVEN).id;
}

/** A template's dinner for display only: its ids are the same on every call, so it must not be stored. */
export function createPreviewDinner(templateId: TemplateId, serveAt: number, appliances: Appliance[]): Dinner {
  let idCount = 0;
  const createId = (): string => `preview-${idCount++}`;
  return createDinnerFromTemplate(templateId, { serveAt, ovenId: getMainOvenId(appliances), createId });
}
