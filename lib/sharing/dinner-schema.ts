import * as z from 'zod/mini';

import {
  applianceSchema,
  dinnerSchema,
  dishSchema,
  GUEST_RANGE,
  holdSchema,
  MAX_COURSE_COUNT,
  MAX_DISH_COUNT,
  MAX_HELPER_COUNT,
  MAX_INGREDIENT_COUNT,
  MAX_INSTRUCTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OVEN_COUNT,
  MAX_STEP_COUNT,
  MAX_TITLE_LENGTH,
  OFFSET_RANGE_F,
  ovenActionSchema,
  RACK_SLOT_RANGE,
  STEP_DURATION_RANGE_MIN,
  STEP_TEMP_RANGE_F,
  stepSchema,
  THAW_RANGE_DAYS,
  WEIGHT_RANGE_LB,
} from '../model';
import { DAY_MIN } from '../time';
import { idSchema, limitArray, limitNumber, limitRecord, limitText, timeSchema } from './field-schemas';
import { MAX_OVEN_STEP_COUNT, MAX_SPAN_DAYS } from './limits';

// The model's schemas check types only. These add the bounds that the editors enforce on the user's own input.

const MAX_SPAN_MIN = MAX_SPAN_DAYS * DAY_MIN;
/** The ovens, an air fryer, a microwave and the stovetop. */
const MAX_APPLIANCE_COUNT = MAX_OVEN_COUNT + 3;
/** A recipe step can add a take-out and a wait. */
const MAX_PLAN_STEP_COUNT = 3 * MAX_DISH_COUNT * MAX_STEP_COUNT;

const nameSchema = limitText(MAX_NAME_LENGTH);
const titleSchema = limitText(MAX_TITLE_LENGTH);
const instructionSchema = limitText(MAX_INSTRUCTION_LENGTH);
const tempSchema = limitNumber(STEP_TEMP_RANGE_F);
const rackSlotsSchema = limitNumber(RACK_SLOT_RANGE);
const spanSchema = limitNumber({ min: 0, max: MAX_SPAN_MIN });

const sharedStepSchema = z
  .extend(stepSchema, {
    id: idSchema,
    dishId: idSchema,
    catalogStepKey: z.optional(idSchema),
    title: titleSchema,
    foodName: z.optional(nameSchema),
    instruction: z.optional(instructionSchema),
    tip: z.optional(instructionSchema),
    takeOutInstruction: z.optional(instructionSchema),
    durationMin: limitNumber({ min: STEP_DURATION_RANGE_MIN.min, max: THAW_RANGE_DAYS.max * DAY_MIN }),
    tempF: z.optional(tempSchema),
    hold: z.optional(z.extend(holdSchema, { maxWaitMin: spanSchema, instruction: titleSchema })),
    rackSlots: z.optional(rackSlotsSchema),
    targetTempF: z.optional(limitNumber({ min: 100, max: 220 })),
    probeLocation: z.optional(titleSchema),
    repeat: z.optional(z.object({ intervalMin: limitNumber({ min: 5, max: DAY_MIN }), title: titleSchema })),
    assigneeId: z.optional(idSchema),
    waitMin: z.optional(limitNumber({ min: -MAX_SPAN_MIN, max: MAX_SPAN_MIN })),
  })
  .check(z.refine((step) => step.phase === 'thaw' || step.durationMin <= STEP_DURATION_RANGE_MIN.max));

const sharedIngredientSchema = z.object({
  id: idSchema,
  dishId: idSchema,
  name: titleSchema,
  qty: limitNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }),
  unit: titleSchema,
});

const sharedDishSchema = z.extend(z.omit(dishSchema, { removedStepKeys: true }), {
  id: idSchema,
  dinnerId: idSchema,
  courseId: idSchema,
  catalogKey: idSchema,
  name: nameSchema,
  customName: z.optional(nameSchema),
  shortName: nameSchema,
  weightLb: z.optional(limitNumber(WEIGHT_RANGE_LB)),
  roastCount: z.optional(limitNumber({ min: 1, max: GUEST_RANGE.max })),
  applianceId: idSchema,
  alternateTempF: z.optional(tempSchema),
  finishDelayMin: z.optional(spanSchema),
  baseGuests: limitNumber(GUEST_RANGE),
  steps: limitArray(sharedStepSchema, MAX_STEP_COUNT),
  ingredients: limitArray(sharedIngredientSchema, MAX_INGREDIENT_COUNT),
});

const sharedProgressSchema = z.object({
  steps: limitRecord(
    z.object({
      actualStart: z.optional(timeSchema),
      actualDurationMin: z.optional(spanSchema),
      recheckAt: z.optional(timeSchema),
      doneAt: z.optional(timeSchema),
    }),
    MAX_PLAN_STEP_COUNT
  ),
  pinnedAt: z.optional(timeSchema),
  ovenActions: limitArray(
    z.extend(ovenActionSchema, {
      id: idSchema,
      applianceId: idSchema,
      stepId: idSchema,
      start: timeSchema,
      durationMin: spanSchema,
      tempF: z.nullable(tempSchema),
    }),
    2 * MAX_OVEN_STEP_COUNT
  ),
});

/** It has no `membership` or `sharedZoneId`, so a sender cannot set them. */
export const sharedDinnerSchema = z.extend(z.pick(dinnerSchema, { templateId: true, status: true }), {
  id: idSchema,
  name: nameSchema,
  serveAt: timeSchema,
  guests: limitNumber(GUEST_RANGE),
  courses: limitArray(
    z.object({ id: idSchema, dinnerId: idSchema, name: nameSchema, serveAt: timeSchema }),
    MAX_COURSE_COUNT
  ),
  dishes: limitArray(sharedDishSchema, MAX_DISH_COUNT),
  helpers: limitArray(
    z.object({ id: idSchema, dinnerId: idSchema, displayName: nameSchema, deviceRecordId: z.optional(idSchema) }),
    MAX_HELPER_COUNT
  ),
  progress: sharedProgressSchema,
});

export const sharedAppliancesSchema = limitArray(
  z.extend(applianceSchema, {
    id: idSchema,
    name: nameSchema,
    offsetF: limitNumber(OFFSET_RANGE_F),
    rackSlots: z.optional(rackSlotsSchema),
  }),
  MAX_APPLIANCE_COUNT
).check(
  z.refine(
    (appliances) => appliances.length > 0 && appliances.filter(({ kind }) => kind === 'oven').length <= MAX_OVEN_COUNT
  )
);

export type SharedDinner = z.infer<typeof sharedDinnerSchema>;
