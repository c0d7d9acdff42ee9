import type { Appliance } from './appliance';
import type { Dinner } from './dinner';
import type { PlanStep } from './plan';

/** The appliances that `dinner` is planned on: the host's on a helper's copy, otherwise `ownAppliances`. */
export function getDinnerAppliances(dinner: Dinner, ownAppliances: Appliance[]): Appliance[] {
  return dinner.membership?.appliances ?? ownAppliances;
}

/** Whether `step` rings on this phone. The host keeps a helper's steps until that helper has joined. */
export function isOwnStep(dinner: Dinner, step: PlanStep): boolean {
  if (dinner.membership) return step.assigneeId === dinner.membership.helperId;
  return !dinner.helpers.some((helper) => helper.id === step.assigneeId && helper.deviceRecordId !== undefined);
}
