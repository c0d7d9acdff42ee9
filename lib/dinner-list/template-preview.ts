import { getAllowedRemedies, getTemplateFeature } from '../entitlement';
import type { Appliance, Dinner, Plan, TemplateId } from '../model';
import { buildPlan, resolveAllClashes } from '../scheduling';
import { createPreviewDinner } from './preview-dinner';

export type TemplatePreview = { dinner: Dinner; plan: Plan };

type PreviewOptions = { serveAt: number; appliances: Appliance[]; isUnlocked: boolean };

/** The template as it will be after Fix everything. A paid template is only ever applied with the paid remedies. */
export function buildTemplatePreview(templateId: TemplateId, options: PreviewOptions): TemplatePreview {
  const { serveAt, appliances, isUnlocked } = options;
  const allowedRemedies = getAllowedRemedies(isUnlocked || getTemplateFeature(templateId) !== null);
  const { dinner } = resolveAllClashes(createPreviewDinner(templateId, serveAt, appliances), appliances, {
    allowedRemedies,
  });
  return { dinner, plan: buildPlan(dinner, appliances) };
}
