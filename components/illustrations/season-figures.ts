import { type Figure, getEllipsePath, getRectPath } from './drawing';

const LEAF_OUTLINE = 'M0-4c-13-6-14-22 0-34C14-26 13-10 0-4z';
const LEAF_VEINS = 'M0 2v-28M0-12l-5-5M0-18l4-4';

export const RED_LEAF: Figure = [[LEAF_OUTLINE, 'red'], [LEAF_VEINS]];
export const GOLD_LEAF: Figure = [[LEAF_OUTLINE, 'gold'], [LEAF_VEINS]];

export const SPARKLE: Figure = [['M0-20c1 6 4 9 10 10C4-9 1-6 0 0c-1-6-4-9-10-10 6-1 9-4 10-10z', 'butter']];

export const SNOWBALL: Figure = [[getEllipsePath(0, -3.5, 3.5), 'cream']];

export const TREE: Figure = [
  [getRectPath(-6, -14, 12, 14, 1), 'brown'],
  ['M-16-42l-18 26c20 7 48 7 68 0L16-42z', 'pine'],
  ['M-11-60l-16 22c16 6 38 6 54 0L11-60z', 'pine'],
  ['M0-82l-19 26c11 5 27 5 38 0z', 'pine'],
  ['M0-97l3.5 7 7.5 1-5.5 5.5L7-76l-7-4-7 4 1.5-7.5L-11-89l7.5-1z', 'gold'],
  [getEllipsePath(-13, -23, 4), 'red'],
  [getEllipsePath(12, -22, 4), 'butter'],
  [getEllipsePath(6, -43, 4), 'red'],
  [getEllipsePath(-3, -62, 3), 'butter'],
];

export const GIFT: Figure = [
  ['M0-30c-4-12-16-12-14-4 1 4 8 4 14 4 6 0 13 0 14-4 2-8-10-8-14 4z', 'gold'],
  [getRectPath(-17, -30, 34, 30, 3), 'red'],
  [getRectPath(-4, -30, 8, 30, 0), 'gold'],
];

export const CANDLE: Figure = [
  ['M0-76c5 6 7 9 7 13a7 7 0 0 1-14 0c0-4 2-7 7-13z', 'gold'],
  ['M0-58v7'],
  [getRectPath(-6, -51, 12, 38, 2), 'cream'],
  ['M-10-16h20c0 5-3 7-6 8l9 8h-26l9-8c-3-1-6-3-6-8z', 'gold'],
];

export const TULIP_VASE: Figure = [
  ['M-5-30l-14-29h6l11 20v-35h6v35l10-18h6L7-30z', 'pine'],
  ['M-29-75l7 2 2-8 6 6 5-4c5 12 3 20-5 22s-13-6-15-18z', 'pink'],
  ['M31-72l-7 2-2-8-6 6-5-4c-5 12-3 20 5 22s13-6 15-18z', 'butter'],
  ['M-10-94l6 4 5-7 5 7 6-4c1 14-2 22-11 22s-12-8-11-22z', 'red'],
  ['M-11-36h24c-3 8 6 12 6 23C19-5 15 0 9 0H-7c-6 0-10-5-10-13 0-11 9-15 6-23z', 'sky'],
  ['M-15-18c10 4 22 4 32 0'],
];

export const MOON: Figure = [['M4-50A26 26 0 1 0 27-16 21 21 0 0 1 4-50z', 'butter']];
