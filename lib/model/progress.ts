import * as z from 'zod/mini';

/** What has happened to one plan step. */
export const stepProgressSchema = z.object({
  /** Pins the step: no replanning moves it. */
  actualStart: z.optional(z.number()),
  /** Replaces the planned duration, after an extension or once the step has finished. */
  actualDurationMin: z.optional(z.number()),
  /** When an extended thermometer check is due again. */
  recheckAt: z.optional(z.number()),
  doneAt: z.optional(z.number()),
});

/** A change to an oven's dial. */
export const ovenActionSchema = z.object({
  id: z.string(),
  kind: z.enum(['preheat', 'turnUp', 'turnDown', 'turnOff']),
  applianceId: z.string(),
  /** The recipe step that needs the change. */
  stepId: z.string(),
  start: z.number(),
  durationMin: z.number(),
  /** Recipe temperature after the change; `null` when the oven is turned off. */
  tempF: z.nullable(z.number()),
});

export const progressSchema = z.object({
  /** Keyed by plan step id, so generated steps have progress too. */
  steps: z.record(z.string(), stepProgressSchema),
  /** The time of the last replanning while cooking. Steps that had started by then have `actualStart`. */
  pinnedAt: z.optional(z.number()),
  /** Dial changes that had started by `pinnedAt`, in time order. */
  ovenActions: z.array(ovenActionSchema),
});

export type StepProgress = z.infer<typeof stepProgressSchema>;
export type OvenAction = z.infer<typeof ovenActionSchema>;
export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = { steps: {}, ovenActions: [] };
