import { type Figure, getEllipsePath, getRectPath } from './drawing';
import { PLATTER } from './food-figures';

export const OVEN: Figure = [
  [getRectPath(-42, -8, 14, 8, 2), 'brown'],
  [getRectPath(28, -8, 14, 8, 2), 'brown'],
  [getRectPath(-52, -102, 104, 96, 9), 'cream'],
  ['M-52-78v-15a9 9 0 0 1 9-9h86a9 9 0 0 1 9 9v15z', 'orange'],
  [getEllipsePath(-35, -90, 5), 'cream'],
  [getEllipsePath(35, -90, 5), 'cream'],
  [getRectPath(-16, -95, 32, 10, 3), 'butter'],
  ['M-30-69h60'],
  [getRectPath(-40, -61, 80, 45, 6), 'butter'],
  ['M12-40l10-8a3 3 0 1 1 5-1 3 3 0 1 1-2 5l-10 8z', 'cream'],
  ['M-22-25c-4-14 4-27 19-27 13 0 23 11 22 27z', 'roast'],
  ['M17-39c-9-5-20-1-19 5s13 7 19-5z', 'crust'],
  ['M-31-25h62'],
];

export const BELL: Figure = [
  [getEllipsePath(0, -8, 8), 'roast'],
  [getEllipsePath(0, -68, 6), 'roast'],
  ['M0-65c-16 0-24 12-24 27 0 9-2 13-6 18h60c-4-5-6-9-6-18 0-15-8-27-24-27z', 'gold'],
  [getRectPath(-34, -21, 68, 11, 5.5), 'butter'],
  ['M-14-41c0-7 2-11 7-14'],
];

export const CLOCHE_LID: Figure = [
  [getEllipsePath(0, -58, 7), 'gold'],
  ['M-50-6c0-28 22-47 50-47S50-34 50-6z', 'steel'],
  [getRectPath(-55, -8, 110, 8, 4), 'cream'],
  ['M-36-20c3-10 10-17 20-21'],
];

export const EMPTY_PLATTER: Figure = [
  [getEllipsePath(-16, -14, 3), 'crust'],
  [getEllipsePath(14, -14, 3), 'crust'],
  PLATTER,
];

export const TABLE_SETTING: Figure = [
  [getEllipsePath(0, -50, 48), 'cream'],
  [getEllipsePath(0, -50, 32), 'linen'],
  ['M-21-54a22 22 0 0 1 14-17'],
  ['M-80-92v22c0 6 3 9 7 11v50a4 4 0 0 0 8 0v-50c4-2 7-5 7-11v-22h-5v19h-3.5v-19h-5v19H-75v-19z', 'steel'],
  ['M62-94c12 6 16 24 14 44h-6v41a4 4 0 0 1-8 0z', 'steel'],
];

export const KITCHEN_TIMER: Figure = [
  [getRectPath(-12, -104, 24, 12, 4), 'gold'],
  ['M-26-12l-8 12h16l4-8M26-12l8 12H18l-4-8', 'brown'],
  [getEllipsePath(0, -49, 46), 'red'],
  [getEllipsePath(0, -49, 35), 'cream'],
  ['M0-49v-27a27 27 0 0 1 23.4 40.5z', 'butter'],
  ['M-27-49h4M0-22v-4M-19-68l3 3M-19-30l3-3'],
  [getEllipsePath(0, -49, 4), 'ink'],
];

export const BASKET: Figure = [
  ['M-52-48H52L44-7a8 8 0 0 1-8 7h-72a8 8 0 0 1-8-7z', 'crust'],
  ['M-28-36l3 25M-9-36l1 25M9-36l-1 25M28-36l-3 25'],
  [getRectPath(-58, -58, 116, 13, 6), 'roast'],
];

export const RECIPE_BOOK: Figure = [
  [getRectPath(-76, -82, 152, 82, 6), 'red'],
  ['M0-84c-18-9-46-10-68-6v80c22-4 50-3 68 5z', 'cream'],
  ['M0-84c18-9 46-10 68-6v80c-22-4-50-3-68 5z', 'cream'],
  ['M14-68c12-4 26-5 40-4M14-54c12-4 26-5 40-4M14-40c12-4 26-5 40-4M14-26c7-2 14-4 22-4M-54-28c14-1 28 0 40 4'],
  ['M-52-56c2-18 32-18 36 0z', 'crust'],
  ['M-55-56h42l-5 14h-32z', 'orange'],
];

export const MAGNIFIER: Figure = [
  [getRectPath(-6, -36, 12, 36, 5), 'brown'],
  [getEllipsePath(0, -62, 30), 'gold'],
  [getEllipsePath(0, -62, 22), 'sky'],
  ['M-13-64a13 13 0 0 1 10-11'],
];

function createPhone(screenColor: 'butter' | 'sky'): Figure {
  return [
    [getRectPath(-30, -108, 60, 108, 11), 'cream'],
    [getRectPath(-23, -94, 46, 52, 5), screenColor],
    ['M-6-101H6M-20-32h28'],
    ['M0-83c-8 0-11 6-11 13 0 4-1 6-3 9h28c-2-3-3-5-3-9 0-7-3-13-11-13z', 'gold'],
    ['M-3-55h6'],
    [getRectPath(-21, -22, 42, 12, 6), 'orange'],
  ];
}

export const HOST_PHONE = createPhone('butter');
export const HELPER_PHONE = createPhone('sky');

export const BOILING_POT: Figure = [
  [getRectPath(-58, -48, 116, 10, 5), 'brown'],
  ['M-44-60h88v46A14 14 0 0 1 30 0h-60a14 14 0 0 1-14-14z', 'red'],
  [
    'M-46-58c-6-12 6-20 14-14 4-10 18-10 22-3 6-9 20-7 22 1 6-6 16-4 18 3 12-5 22 5 16 14-2 5-8 6-12 5v16a6 6 0 0 1-12 0v-12c-8-4-14 4-24 0v4a6 6 0 0 1-12 0v-6c-10 2-26 4-32-8z',
    'cream',
  ],
];

export const POT_LID: Figure = [
  [getEllipsePath(0, -21, 6), 'brown'],
  ['M-46 0c6-12 24-17 46-17s40 5 46 17z', 'red'],
];
