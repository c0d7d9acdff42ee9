import { getNextServeAt, TEMPLATES, type Template } from '../catalog';
import { getTemplateFeature } from '../entitlement';

/** The holiday menus by their next date. The free menu is first until the app is unlocked, and then last. */
export function sortTemplates(isUnlocked: boolean, now: number): Template[] {
  const freeTemplates = TEMPLATES.filter(({ id }) => getTemplateFeature(id) === null);
  const paidTemplates = TEMPLATES.filter(({ id }) => getTemplateFeature(id) !== null).sort(
    (first, second) => getNextServeAt(first.id, now) - getNextServeAt(second.id, now)
  );
  return isUnlocked ? [...paidTemplates, ...freeTemplates] : [...freeTemplates, ...paidTemplates];
}
