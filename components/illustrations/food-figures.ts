import { type Figure, getEllipsePath, getRectPath, type Shape } from './drawing';

export const PLATTER: Shape = ['M-64-10H64c-3 7-10 10-18 10h-92c-8 0-15-3-18-10z', 'cream'];

const GARNISH: Figure = [
  ['M-38-10c-12 1-21-4-24-13 11-3 21 2 24 13z', 'leaf'],
  ['M38-10c12 1 21-4 24-13-11-3-21 2-24 13z', 'leaf'],
  [getEllipsePath(-38, -15, 5), 'red'],
  [getEllipsePath(38, -15, 5), 'red'],
];

export const TURKEY: Figure = [
  ['M20-58l14-15a5 5 0 1 1 8-4 5 5 0 1 1-3 9L26-52z', 'cream'],
  ['M-44-10c-10-26 6-56 38-56 30 0 52 22 50 56z', 'roast'],
  ['M36-46l16-12a5.5 5.5 0 1 1 9-3 5.5 5.5 0 1 1-4 9L41-39z', 'cream'],
  ['M42-37c-6 14-18 22-30 21-10-1-17-8-16-18 1-14 22-20 38-15 5 2 9 7 8 12z', 'crust'],
  ['M-32-34c2 12 10 16 19 13M-26-52h.1M-16-56h.1M-18-47h.1M10-36c2-3 5-4 8-5'],
  ...GARNISH,
  PLATTER,
];

export const HAM: Figure = [
  ['M34-46l17-8a5.5 5.5 0 1 1 9-2 5.5 5.5 0 1 1-5 10l-17 8z', 'cream'],
  ['M-22-66c26-2 52 10 62 24 2 14-18 32-62 32z', 'roast'],
  ['M4-58l20 30M18-55l14 21M6-22l26-27M6-40l15-14'],
  [getEllipsePath(-22, -38, 23, 28), 'cream'],
  [getEllipsePath(-22, -38, 16, 21), 'pink'],
  [getEllipsePath(-22, -38, 5, 6), 'cream'],
  ...GARNISH,
  PLATTER,
];

export const BEEF_ROAST: Figure = [
  ['M-22-60h44c14 0 23 11 23 25s-9 25-23 25h-44z', 'brown'],
  ['M2-60c14 10 14 40 0 50M19-60c14 10 14 40 0 50'],
  [getEllipsePath(-22, -35, 21, 25), 'roast'],
  [getEllipsePath(-22, -35, 14, 18), 'pink'],
  ['M-27-42c5 1 8 4 9 8M-26-29h.1'],
  ...GARNISH,
  PLATTER,
];

export const PIE: Figure = [
  ['M-30-20c3-15 15-22 30-22s27 7 30 22z', 'crust'],
  ['M-12-33l-2 4M0-35v5M12-33l2 4'],
  ['M-31-17h62l-5 14a4 4 0 0 1-4 3h-44a4 4 0 0 1-4-3z', 'red'],
  ['M-31-23h62c7 1 5 10-2 9-3 3-9 3-12 0-3 3-8 3-11 0-3 3-9 3-12 0-3 3-8 3-11 0-3 3-9 3-12 0-7 1-9-8-2-9z', 'butter'],
];

export const GRAVY_BOAT: Figure = [
  ['M18-28c4-10 17-7 15 3-1 7-9 11-17 12l2-5c5-1 9-4 10-8 0-4-5-4-6 0z', 'sky'],
  ['M-7-9l-7 9h26l-7-9z', 'sky'],
  ['M-33-34c10 0 16 7 28 7 10 0 16-4 27-4 0 15-8 24-23 24-17 0-25-14-32-27z', 'sky'],
  ['M-10-18c6 2 13 2 19-1'],
];

export const POTATO_BOWL: Figure = [
  [getEllipsePath(1, -32, 11, 9), 'gold'],
  [getEllipsePath(-14, -25, 12, 9), 'butter'],
  [getEllipsePath(14, -25, 12, 9), 'crust'],
  ['M-30-23h60c0 11-7 18-16 20v3h-28v-3c-9-2-16-9-16-20z', 'pine'],
];

export const PUMPKIN: Figure = [
  ['M-4-40c0-7 2-12 7-15l6 5c-3 2-5 5-5 10z', 'pine'],
  ['M0-38c-16-10-33 0-33 18S-16 4 0-2C16 4 33-2 33-20S16-48 0-38z', 'orange'],
  [getEllipsePath(0, -21, 14, 21), 'orange'],
];

export const STRIPED_EGG: Figure = [
  ['M0-40c9 0 16 14 16 24C16-6 9 0 0 0s-16-6-16-16c0-10 7-24 16-24z', 'lilac'],
  ['M-14-24l7 4 7-5 7 5 7-4 2 9-9 5-7-5-7 5-9-5z', 'cream'],
];

export const DOTTED_EGG: Figure = [
  ['M0-40c9 0 16 14 16 24C16-6 9 0 0 0s-16-6-16-16c0-10 7-24 16-24z', 'butter'],
  [getEllipsePath(-5, -14, 3.5), 'pink'],
  [getEllipsePath(3, -27, 3), 'pink'],
  ['M7-12h.1'],
];

export const BAGUETTE: Figure = [[getRectPath(-11, -76, 22, 76, 11), 'crust'], ['M-4-62l8 4M-4-50l8 4M-4-38l8 4']];

export const CARROT: Figure = [
  ['M0-46c-10-4-14-12-12-20 7 2 11 8 12 14 1-8 5-15 12-17 3 9-2 19-12 23z', 'leaf'],
  ['M-11-40c0-11 22-11 22 0C11-28 4 0 0 0s-11-28-11-40z', 'orange'],
  ['M-10-36h7M3-28h6'],
];

export const APPLE: Figure = [
  ['M0-30c0-8 5-12 12-12 0 7-4 11-12 12z', 'leaf'],
  ['M0-29c-10-6-18 1-18 11C-18-6-8 3 0-1 8 3 18-6 18-18c0-10-8-17-18-11z', 'red'],
];
