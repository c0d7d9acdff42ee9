import * as z from 'zod/mini';

export const applianceKindSchema = z.enum(['oven', 'airFryer', 'microwave', 'stovetop']);

export const applianceSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: applianceKindSchema,
  ovenType: z.optional(z.enum(['conventional', 'convection', 'gas'])),
  /** Positive when the oven runs hot. */
  offsetF: z.number(),
  /** Oven capacity. Absent means `DEFAULT_RACK_SLOTS`. */
  rackSlots: z.optional(z.number()),
});

export type Appliance = z.infer<typeof applianceSchema>;
export type ApplianceKind = Appliance['kind'];
export type OvenType = NonNullable<Appliance['ovenType']>;

export const DEFAULT_RACK_SLOTS = 4;

export const DEFAULT_OVEN: Appliance = {
  id: 'main-oven',
  name: 'Main oven',
  kind: 'oven',
  ovenType: 'conventional',
  offsetF: 0,
  rackSlots: DEFAULT_RACK_SLOTS,
};

/** Every kitchen has a stovetop, so the scheduler uses this one when the appliance list has none. */
export const DEFAULT_STOVETOP: Appliance = { id: 'stovetop', name: 'Stovetop', kind: 'stovetop', offsetF: 0 };
