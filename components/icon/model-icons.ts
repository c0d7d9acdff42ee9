import type { ApplianceKind, Season, StepLocation } from '@/lib/model';

import type { IconName } from './glyph';

export const APPLIANCE_ICONS: Record<ApplianceKind, IconName> = {
  oven: 'flame',
  stovetop: 'stovetop',
  airFryer: 'airFryer',
  microwave: 'microwave',
};

export const LOCATION_ICONS: Record<StepLocation, IconName> = { ...APPLIANCE_ICONS, counter: 'hand', fridge: 'fridge' };

export const SEASON_ICONS: Record<Season, IconName> = { harvest: 'leaf', winter: 'snowflake', spring: 'flower' };
