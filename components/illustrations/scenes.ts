import type { Season, TemplateId } from '@/lib/model';

import type { Scene } from './drawing';
import * as food from './food-figures';
import * as kitchen from './kitchen-figures';
import * as seasonal from './season-figures';

const { SPARKLE } = seasonal;

function getSteamPath(x: number, y: number): string {
  return [-14, 0, 14].map((offset) => `M${x + offset} ${y - (offset ? 0 : 4)}c-5-6 5-10 0-17`).join('');
}

/** Drawn in a 240 × 180 box, with the floor at y = 164. */
export const STATE_SCENES = {
  firstDinner: {
    accentLines: 'M92 22c-4 6-5 12-4 18M152 18c5 5 7 11 7 17',
    placements: [
      { figure: kitchen.OVEN, x: 120, y: 164 },
      { figure: kitchen.BELL, x: 120, y: 58, scale: 0.66, rotation: 10 },
      { figure: food.PIE, x: 202, y: 164, scale: 0.8 },
      { figure: food.GRAVY_BOAT, x: 38, y: 164, scale: 0.8 },
      { figure: SPARKLE, x: 44, y: 84 },
      { figure: SPARKLE, x: 198, y: 92, scale: 0.7 },
    ],
  },
  emptyMenu: {
    placements: [
      { figure: kitchen.TABLE_SETTING, x: 120, y: 152, scale: 1.1 },
      { figure: SPARKLE, x: 160, y: 52 },
    ],
  },
  timeline: {
    accentLines: 'M62 62c-7 8-10 17-10 26M178 62c7 8 10 17 10 26',
    placements: [{ figure: kitchen.KITCHEN_TIMER, x: 120, y: 164, scale: 1.15 }],
  },
  dayBefore: {
    placements: [
      { figure: seasonal.MOON, x: 152, y: 84, scale: 1.15 },
      { figure: food.PIE, x: 112, y: 164, scale: 1.6 },
      { figure: SPARKLE, x: 76, y: 70 },
      { figure: SPARKLE, x: 190, y: 116, scale: 0.7 },
    ],
  },
  shopping: {
    placements: [
      { figure: food.BAGUETTE, x: 98, y: 124, scale: 1.15, rotation: -18 },
      { figure: food.CARROT, x: 144, y: 126, scale: 1.15, rotation: 20 },
      { figure: food.APPLE, x: 120, y: 110 },
      { figure: kitchen.BASKET, x: 120, y: 164, scale: 1.08 },
    ],
  },
  recipe: {
    placements: [
      { figure: kitchen.RECIPE_BOOK, x: 120, y: 160, scale: 1.08 },
      { figure: SPARKLE, x: 164, y: 50 },
      { figure: SPARKLE, x: 82, y: 48, scale: 0.7 },
    ],
  },
  search: {
    placements: [
      { figure: kitchen.EMPTY_PLATTER, x: 120, y: 164 },
      { figure: kitchen.MAGNIFIER, x: 164, y: 134, scale: 1.15, rotation: -42 },
    ],
  },
  together: {
    placements: [
      { figure: kitchen.HOST_PHONE, x: 88, y: 160, scale: 1.05, rotation: -8 },
      { figure: kitchen.HELPER_PHONE, x: 152, y: 160, scale: 1.05, rotation: 8 },
      { figure: SPARKLE, x: 120, y: 44 },
    ],
  },
  served: {
    accentLines: getSteamPath(108, 72),
    placements: [
      { figure: seasonal.CANDLE, x: 26, y: 164 },
      { figure: seasonal.CANDLE, x: 214, y: 164 },
      { figure: food.TURKEY, x: 120, y: 164, scale: 1.2 },
      { figure: SPARKLE, x: 62, y: 64 },
      { figure: SPARKLE, x: 170, y: 48, scale: 0.8 },
    ],
  },
  missing: {
    placements: [
      { figure: kitchen.EMPTY_PLATTER, x: 120, y: 164, scale: 1.15 },
      { figure: kitchen.CLOCHE_LID, x: 126, y: 108, scale: 1.1, rotation: 16 },
    ],
  },
  error: {
    accentLines: 'M66 78c-5-6 5-10 0-17M188 96c-5-6 5-10 0-17',
    placements: [
      { figure: kitchen.BOILING_POT, x: 120, y: 164 },
      { figure: kitchen.POT_LID, x: 128, y: 68, rotation: 14 },
    ],
  },
  alarm: {
    accentLines: 'M70 58c-9 10-13 22-13 34M54 48c-11 13-16 28-15 45M178 62c8 11 10 23 8 35M195 54c9 14 12 30 9 46',
    placements: [{ figure: kitchen.BELL, x: 114, y: 154, scale: 1.55, rotation: 8 }],
  },
} satisfies Record<string, Scene>;

/** Drawn in a 320 × 118 box, with the tabletop at y = 116. */
export const COVER_SCENES: Record<TemplateId, Scene> = {
  thanksgiving: {
    accentLines: getSteamPath(148, 38),
    placements: [
      { figure: food.PUMPKIN, x: 52, y: 116 },
      { figure: food.TURKEY, x: 160, y: 116, scale: 1.05 },
      { figure: food.PIE, x: 270, y: 116 },
      { figure: seasonal.RED_LEAF, x: 92, y: 48, scale: 0.8, rotation: -40 },
      { figure: seasonal.GOLD_LEAF, x: 262, y: 52, scale: 0.8, rotation: 50 },
    ],
  },
  christmas: {
    accentLines: getSteamPath(162, 44),
    placements: [
      { figure: seasonal.TREE, x: 52, y: 116 },
      { figure: food.BEEF_ROAST, x: 160, y: 116, scale: 1.05 },
      { figure: seasonal.CANDLE, x: 246, y: 116 },
      { figure: seasonal.GIFT, x: 286, y: 116 },
      { figure: seasonal.SNOWBALL, x: 104, y: 34 },
      { figure: seasonal.SNOWBALL, x: 214, y: 28 },
      { figure: seasonal.SNOWBALL, x: 286, y: 46 },
    ],
  },
  easter: {
    accentLines: getSteamPath(156, 38),
    placements: [
      { figure: seasonal.TULIP_VASE, x: 52, y: 116 },
      { figure: food.HAM, x: 160, y: 116, scale: 1.05 },
      { figure: food.STRIPED_EGG, x: 254, y: 116, scale: 1.1 },
      { figure: food.DOTTED_EGG, x: 286, y: 116, scale: 0.9, rotation: 12 },
      { figure: SPARKLE, x: 272, y: 48, scale: 0.8 },
    ],
  },
  'sunday-roast': {
    accentLines: getSteamPath(148, 40) + getSteamPath(54, 64),
    placements: [
      { figure: food.POTATO_BOWL, x: 54, y: 116 },
      { figure: food.TURKEY, x: 160, y: 116 },
      { figure: food.GRAVY_BOAT, x: 268, y: 116 },
    ],
  },
};

/** Drawn in a 120 × 110 box, with the floor at y = 106. */
export const SEASON_SCENES: Record<Season, Scene> = {
  harvest: {
    placements: [
      { figure: seasonal.RED_LEAF, x: 36, y: 42, scale: 0.9, rotation: -35 },
      { figure: seasonal.GOLD_LEAF, x: 88, y: 36, scale: 0.8, rotation: 45 },
      { figure: food.PUMPKIN, x: 72, y: 106, scale: 1.2 },
      { figure: food.APPLE, x: 26, y: 106, scale: 0.85 },
    ],
  },
  winter: {
    placements: [
      { figure: seasonal.TREE, x: 74, y: 106, scale: 1.05 },
      { figure: seasonal.GIFT, x: 28, y: 106, scale: 0.9 },
      { figure: seasonal.SNOWBALL, x: 22, y: 50 },
      { figure: seasonal.SNOWBALL, x: 42, y: 24 },
      { figure: seasonal.SNOWBALL, x: 108, y: 34 },
    ],
  },
  spring: {
    placements: [
      { figure: seasonal.TULIP_VASE, x: 66, y: 106, scale: 1.05 },
      { figure: food.STRIPED_EGG, x: 28, y: 106, scale: 0.95 },
      { figure: food.DOTTED_EGG, x: 100, y: 106, scale: 0.75, rotation: 10 },
    ],
  },
};
