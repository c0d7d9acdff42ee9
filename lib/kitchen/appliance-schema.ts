import * as z from 'zod/mini';

import { isSameName } from '../editing';
import { createNumberSchema, createTextSchema } from '../input';
import { MAX_NAME_LENGTH, OFFSET_RANGE_F, type Appliance } from '../model';

export const offsetSchema = createNumberSchema({ range: OFFSET_RANGE_F, unit: '°F', isInteger: true });

/** Steps and alarms identify an appliance by its name, so the name must differ from those of `otherAppliances`. */
export function createApplianceNameSchema(otherAppliances: Appliance[]): z.ZodMiniType<string, string> {
  return createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Give it a name.' }).check(
    z.refine(
      (name) => !otherAppliances.some((other) => isSameName(other.name, name)),
      'Another appliance has this name. Pick a different one.'
    )
  );
}
