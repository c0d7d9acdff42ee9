import { createDinner, TEMPLATE_IDS, type CreateId, type Dinner, type DishIcon, type TemplateId } from '../model';
import { HOUR_MIN } from '../time';
import { configureDish, type DishChanges } from './configure-dish';
import { createDish } from './create-dish';
import { getChristmasDate, getEasterDate, getNextSundayTime, getNextYearlyTime, getThanksgivingDate } from './holidays';

export type Template = {
  id: TemplateId;
  name: string;
  description: string;
  icon: DishIcon;
  guests: number;
  /** Default serving time, in minutes after local midnight. */
  serveMinuteOfDay: number;
  /** Catalog keys, the roast first. */
  dishKeys: readonly string[];
  roastOptions?: DishChanges;
  /** Local midnight on the holiday. Absent means every Sunday. */
  getHolidayDate?: (year: number) => number;
};

const TEMPLATES_BY_ID: Record<TemplateId, Template> = {
  thanksgiving: {
    id: 'thanksgiving',
    name: 'Thanksgiving',
    description: 'A turkey from frozen, all the classic sides, and pumpkin pie baked the night before.',
    icon: 'turkey',
    guests: 12,
    serveMinuteOfDay: 16 * HOUR_MIN,
    dishKeys: [
      'whole-turkey',
      'mashed-potatoes',
      'cornbread-dressing',
      'green-bean-casserole',
      'sweet-potato-casserole',
      'cranberry-sauce',
      'dinner-rolls',
      'gravy',
      'pumpkin-pie',
    ],
    roastOptions: { weightLb: 16, frozen: true },
    getHolidayDate: getThanksgivingDate,
  },
  christmas: {
    id: 'christmas',
    name: 'Christmas',
    description: 'Prime rib with Yorkshire pudding, crisp potatoes and winter vegetables, then pecan pie.',
    icon: 'beef',
    guests: 8,
    serveMinuteOfDay: 17 * HOUR_MIN,
    dishKeys: [
      'prime-rib',
      'roast-potatoes',
      'yorkshire-pudding',
      'honey-roasted-carrots',
      'roasted-brussels-sprouts',
      'gravy',
      'horseradish-cream',
      'pecan-pie',
    ],
    getHolidayDate: getChristmasDate,
  },
  easter: {
    id: 'easter',
    name: 'Easter',
    description: 'Glazed ham with scalloped potatoes and spring vegetables, deviled eggs and carrot cake.',
    icon: 'ham',
    guests: 10,
    serveMinuteOfDay: 14 * HOUR_MIN,
    dishKeys: [
      'spiral-ham',
      'scalloped-potatoes',
      'roasted-asparagus',
      'buttered-peas',
      'dinner-rolls',
      'deviled-eggs',
      'carrot-cake',
    ],
    getHolidayDate: getEasterDate,
  },
  'sunday-roast': {
    id: 'sunday-roast',
    name: 'Sunday roast',
    description: 'A golden chicken, crisp potatoes, honeyed carrots and gravy from the pan.',
    icon: 'chicken',
    guests: 6,
    serveMinuteOfDay: 18 * HOUR_MIN,
    dishKeys: ['roast-chicken', 'roast-potatoes', 'honey-roasted-carrots', 'gravy'],
  },
};

export const TEMPLATES: readonly Template[] = TEMPLATE_IDS.map(getTemplate);

export function getTemplate(templateId: TemplateId): Template {
  return TEMPLATES_BY_ID[templateId];
}

/** The template's default serving time on the next holiday or Sunday after `now`. */
export function getNextServeAt(templateId: TemplateId, now: number): number {
  const { getHolidayDate, serveMinuteOfDay } = getTemplate(templateId);
  if (!getHolidayDate) return getNextSundayTime(serveMinuteOfDay, now);
  return getNextYearlyTime(getHolidayDate, serveMinuteOfDay, now);
}

type TemplateOptions = { serveAt: number; ovenId: string; createId: CreateId };

export function createDinnerFromTemplate(templateId: TemplateId, options: TemplateOptions): Dinner {
  const { serveAt, ovenId, createId } = options;
  const { name, guests, dishKeys, roastOptions } = getTemplate(templateId);
  const dinner = createDinner({ name, serveAt, guests, createId });
  const dishes = dishKeys.map((catalogKey, order) => {
    const dish = { ...createDish(catalogKey, { dinner, ovenId, createId }), order };
    return roastOptions && dish.category === 'roast' ? configureDish(dish, roastOptions) : dish;
  });
  return { ...dinner, templateId, dishes };
}
