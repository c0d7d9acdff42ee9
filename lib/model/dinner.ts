import * as z from 'zod/mini';

import { applianceSchema } from './appliance';
import { dishSchema } from './dish';
import { progressSchema } from './progress';

export const TEMPLATE_IDS = ['thanksgiving', 'christmas', 'easter', 'sunday-roast'] as const;

export const courseSchema = z.object({
  id: z.string(),
  dinnerId: z.string(),
  name: z.string(),
  serveAt: z.number(),
});

export const helperSchema = z.object({
  id: z.string(),
  dinnerId: z.string(),
  displayName: z.string(),
  /** Set once the helper has joined on their own phone. */
  deviceRecordId: z.optional(z.string()),
});

const membershipSchema = z.object({
  helperId: z.string(),
  /** The host's appliances. */
  appliances: z.array(applianceSchema).check(z.minLength(1)),
  /** The end of day-before work in the host's time zone, so that both phones plan the same times. */
  dayBeforeEnd: z.optional(z.number()),
});

export const dinnerSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Serving time of the main course. */
  serveAt: z.number(),
  guests: z.number(),
  templateId: z.optional(z.enum(TEMPLATE_IDS)),
  status: z.enum(['draft', 'cooking', 'done']),
  /** The main course is first; it always exists and its `serveAt` equals the dinner's. */
  courses: z.array(courseSchema).check(z.minLength(1)),
  dishes: z.array(dishSchema),
  helpers: z.array(helperSchema),
  progress: progressSchema,
  ignoredClashIds: z.array(z.string()),
  /** Local time of the Day before reminder, in minutes after midnight. Absent means the default. */
  reminderMinuteOfDay: z.optional(z.number()),
  /** Shopping item key to the amount that was needed when it was checked. */
  shoppingChecks: z.record(z.string(), z.number()),
  sharedZoneId: z.optional(z.string()),
  /** Present only on a helper's read-only copy of another host's dinner. */
  membership: z.optional(membershipSchema),
});

export type Course = z.infer<typeof courseSchema>;
export type Helper = z.infer<typeof helperSchema>;
export type Dinner = z.infer<typeof dinnerSchema>;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export type CreateId = () => string;
