import * as z from 'zod/mini';

import { decodeMessage, encodeMessage, type DecodeResult, type EncodeResult } from './codec';
import { sharedAppliancesSchema, sharedDinnerSchema } from './dinner-schema';
import { counterSchema, idSchema, limitArray, limitRecord, timeSchema } from './field-schemas';
import {
  MAX_CONFIRMED_STEP_COUNT,
  MAX_PARTICIPANT_COUNT,
  MAX_STEP_CHANGE_COUNT,
  PLAN_LIMITS,
  PROGRESS_LIMITS,
} from './limits';
import { isSchedulable } from './plan-bounds';

const planFieldsSchema = z.object({
  /** Grows with every change, across live plans and copies. */
  revision: counterSchema,
  sentAt: timeSchema,
  dinner: sharedDinnerSchema,
  appliances: sharedAppliancesSchema,
  dayBeforeEnd: timeSchema,
  /** By progress record id, the `sequence` up to which the host has handled that helper's changes. */
  acknowledgements: limitRecord(counterSchema, MAX_PARTICIPANT_COUNT),
});

/** What the host sends: always the whole state, so only the highest revision matters. */
export type SharedPlan = z.infer<typeof planFieldsSchema>;

// The pipe stops at a failed bound, so the scheduler never sees a field that is out of range.
const sharedPlanSchema = z.pipe(planFieldsSchema, z.custom<SharedPlan>().check(z.refine(isSchedulable)));

const stepChangeSchema = z.object({
  sequence: counterSchema,
  stepId: idSchema,
  /** `reopen` removes only the Done that has this `doneAt`, so it cannot remove a Done of the host's. */
  kind: z.enum(['done', 'reopen']),
  doneAt: timeSchema,
});

const confirmationSchema = z.object({
  /** The revision of the plan that the alarms are based on. */
  revision: counterSchema,
  /** By step id, the `getStepChecksum` of each step that rings on the helper's phone. */
  stepChecksums: limitRecord(idSchema, MAX_CONFIRMED_STEP_COUNT),
});

export const helperProgressSchema = z.object({
  /** Identifies one phone's membership. */
  recordId: idSchema,
  helperId: idSchema,
  /** Grows with every change to this record. */
  sequence: counterSchema,
  /** Every change that the host has not acknowledged, oldest first, so the latest record replaces any lost one. */
  changes: limitArray(stepChangeSchema, MAX_STEP_CHANGE_COUNT),
  confirmation: confirmationSchema,
  hasLeft: z.boolean(),
});

export type Confirmation = z.infer<typeof confirmationSchema>;
export type StepChange = z.infer<typeof stepChangeSchema>;
/** What one helper's phone sends. */
export type HelperProgress = z.infer<typeof helperProgressSchema>;

/** A plan outside the bounds of `decodePlan` counts as too large, since no helper could open it. */
export function encodePlan(plan: SharedPlan): EncodeResult {
  if (!sharedPlanSchema.safeParse(plan).success) return { status: 'failed', reason: 'tooLarge' };
  return encodeMessage(PLAN_LIMITS, plan);
}

export function decodePlan(payload: string): DecodeResult<SharedPlan> {
  return decodeMessage({ ...PLAN_LIMITS, schema: sharedPlanSchema }, payload);
}

export function encodeProgress(progress: HelperProgress): EncodeResult {
  return encodeMessage(PROGRESS_LIMITS, progress);
}

/** Skips the payloads that cannot be read, so that one bad record does not block the other helpers. */
export function decodeProgressRecords(payloads: string[]): HelperProgress[] {
  return payloads.slice(0, MAX_PARTICIPANT_COUNT).flatMap((payload) => {
    const result = decodeMessage({ ...PROGRESS_LIMITS, schema: helperProgressSchema }, payload);
    return result.status === 'decoded' ? [result.message] : [];
  });
}
