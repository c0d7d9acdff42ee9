import * as z from 'zod/mini';

import { applianceSchema, DEFAULT_OVEN } from './appliance';

export const ALARM_SOUNDS = ['bell', 'chime', 'timer'] as const;
export const SEASONS = ['harvest', 'winter', 'spring'] as const;

export const settingsSchema = z.object({
  /** The first appliance is the main oven, which cannot be deleted. */
  appliances: z.array(applianceSchema).check(z.minLength(1)),
  alarmSound: z.enum(ALARM_SOUNDS),
  appearance: z.enum(['system', 'light', 'dark']),
  season: z.enum(SEASONS),
  showsTips: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type AlarmSound = Settings['alarmSound'];
export type Season = Settings['season'];

export const DEFAULT_SETTINGS: Settings = {
  appliances: [DEFAULT_OVEN],
  alarmSound: 'bell',
  appearance: 'system',
  season: 'harvest',
  showsTips: true,
};
