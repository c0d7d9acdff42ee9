import * as z from 'zod/mini';

/** How food is kept while it waits after a step. */
export const holdSchema = z.object({
  /**
   * `covered`: hot food, off the heat. `heated`: hot food on a low burner, which occupies that burner.
   * `refrigerated`: raw or cold food. `ambient`: food that is safe on the counter.
   */
  kind: z.enum(['covered', 'heated', 'refrigerated', 'ambient']),
  maxWaitMin: z.number(),
  /** The title of the wait step, such as "Cover and refrigerate". */
  instruction: z.string(),
});

export const stepSchema = z.object({
  id: z.string(),
  dishId: z.string(),
  /** Identifies the catalog step that this one was built from. Absent on steps that the cook wrote or imported. */
  catalogStepKey: z.optional(z.string()),
  /** A short command that names the food, such as "Roast the turkey". */
  title: z.string(),
  /** Follows "Take out the" when this step cooks a part of the dish, such as "cornbread". Absent means `shortName`. */
  foodName: z.optional(z.string()),
  /** The full method for this step. */
  instruction: z.optional(z.string()),
  tip: z.optional(z.string()),
  /** The doneness test or last touch, repeated when the food leaves the oven or air fryer. */
  takeOutInstruction: z.optional(z.string()),
  /** Time in a conventional oven; the scheduler shortens it for convection unless `isDurationEdited` is set. */
  durationMin: z.number(),
  /** Recipe temperature, before convection and offset. Present only when `location` is `oven` or `airFryer`. */
  tempF: z.optional(z.number()),
  isDurationEdited: z.optional(z.boolean()),
  isTempEdited: z.optional(z.boolean()),
  /** A dish lists its steps in this phase order. `thaw` is the refrigerator thaw only. */
  phase: z.enum(['thaw', 'dayBefore', 'servingDay']),
  location: z.enum(['counter', 'fridge', 'stovetop', 'oven', 'airFryer', 'microwave']),
  passive: z.boolean(),
  pausePoint: z.boolean(),
  /** Applies after a pause point or the last step. Absent means `DEFAULT_HOLD`. */
  hold: z.optional(holdSchema),
  /** Oven space that the pan takes. Absent means 1. */
  rackSlots: z.optional(z.number()),
  isThermometerCheck: z.boolean(),
  /** Safe internal temperature of a thermometer check. */
  targetTempF: z.optional(z.number()),
  /** Completes "165°F …", such as "in the thigh, the wing and the breast". */
  probeLocation: z.optional(z.string()),
  /** Marks the rest of a roast, which is the window that oven fixes try first. */
  isRest: z.optional(z.boolean()),
  /** The step needs drippings, so it starts only after the roast of its course has passed its check. */
  dependsOnRoast: z.optional(z.boolean()),
  /** An action that recurs during the step, such as changing the water of a cold-water thaw. */
  repeat: z.optional(z.object({ intervalMin: z.number().check(z.minimum(5)), title: z.string() })),
  /** Id of a helper. Absent means the host. */
  assigneeId: z.optional(z.string()),
  /** Wait after this step, set by an applied fix. On the last day-before step it is the lead before 9 pm. */
  waitMin: z.optional(z.number()),
});

export type Hold = z.infer<typeof holdSchema>;
export type Step = z.infer<typeof stepSchema>;
export type StepPhase = Step['phase'];
export type StepLocation = Step['location'];

export const DEFAULT_HOLD: Hold = { kind: 'covered', maxWaitMin: 20, instruction: 'Cover and set aside' };
