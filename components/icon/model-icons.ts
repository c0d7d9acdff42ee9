import type { ApplianceKind, StepLocation } from '@/lib/model';

import type { IconName } from './glyph';

export const APPLIANCE_ICONS: Record<ApplianceKind, IconName> = {
  oven: 'flame',
  stovetop: 'stovetop',
  airFryer: 'airFryer',
  microwave: 'microwave',
};

export const LOCATION_ICONS: Record<StepLocation, IconName> = { ...APPLIANCE_ICONS, counter: 'hand', fridge: 'fridge' };
