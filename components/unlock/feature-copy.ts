import { Platform } from 'react-native';

import type { IconName } from '@/components/icon';
import { FREE_DISH_COUNT, type PaidFeature } from '@/lib/entitlement';
import { GUEST_RANGE, MAX_OVEN_COUNT } from '@/lib/model';

/** The hero's text. */
export type Pitch = { icon: IconName; title: string; headline: string; detail: string };

/** `summary` follows `title` in the feature list. */
type FeatureCopy = Pitch & { summary: string };

/** Live sharing and the watch app exist only on iOS. */
const IS_IOS = Platform.OS === 'ios';

export const GENERAL_PITCH: Pitch = {
  icon: 'unlock',
  title: 'The whole kitchen',
  headline: 'Ready for the big dinner',
  detail: 'Every dish, every oven and every pair of hands, timed to reach the table together.',
};

export const FEATURE_COPY: Record<PaidFeature, FeatureCopy> = {
  unlimitedDishes: {
    icon: 'dinner',
    title: 'Unlimited dishes',
    summary: 'Every side, sauce and pie',
    headline: 'Room for every dish',
    detail: `Free menus hold ${FREE_DISH_COUNT} dishes. Add all the rest, and Ovenbell times them to finish together.`,
  },
  holidayMenus: {
    icon: 'templates',
    title: 'Holiday menus',
    summary: 'Thanksgiving, Christmas and Easter',
    headline: 'The holiday, all planned',
    detail: 'Start from a full Thanksgiving, Christmas or Easter menu and make it yours.',
  },
  guestScaling: {
    icon: 'users',
    title: 'Any guest count',
    summary: `Amounts and roast sizes for up to ${GUEST_RANGE.max}`,
    headline: 'Just enough for everyone',
    detail: `Set the table for ${GUEST_RANGE.min} to ${GUEST_RANGE.max}. The ingredients and the size of the roast follow.`,
  },
  shoppingList: {
    icon: 'basket',
    title: 'Shopping list',
    summary: 'Totaled across the whole menu',
    headline: 'One list, one trip',
    detail: 'The butter from every dish becomes one line. Check things off as you shop, or send the list along.',
  },
  customDishes: {
    icon: 'edit',
    title: 'Your own dishes',
    summary: 'Written once, saved for next time',
    headline: 'Bring the family recipe',
    detail: 'Write your own steps and ingredients. They get a place in the plan and are saved for the next dinner.',
  },
  recipeImport: {
    icon: 'link',
    title: 'Recipe import',
    summary: 'From a link or pasted text',
    headline: 'Turn a recipe into a plan',
    detail: 'Paste a link or a method. Ovenbell finds the times and temperatures, and you check each step.',
  },
  extraOvens: {
    icon: 'flame',
    title: 'More ovens',
    summary: `Up to ${MAX_OVEN_COUNT}, each with its own dial`,
    headline: 'Put every oven to work',
    detail: `Plan with up to ${MAX_OVEN_COUNT} ovens, so the rolls don’t have to wait for the roast.`,
  },
  smallAppliances: {
    icon: 'airFryer',
    title: 'Air fryer and microwave',
    summary: 'With their own cooking times',
    headline: 'Give the oven a break',
    detail: 'Move a side to the air fryer or the microwave, and its times change to match.',
  },
  roastMethods: {
    icon: 'thermometer',
    title: 'Reverse sear and slow roast',
    summary: 'For beef, lamb and pork',
    headline: 'Low, slow and right on time',
    detail: 'Plan a reverse sear or a slow roast, with every turn of the dial and the rest worked in.',
  },
  makeAhead: {
    icon: 'moon',
    title: 'Make-ahead sides',
    summary: 'Start the day before, finish on the day',
    headline: 'Get ahead the day before',
    detail: 'Move the work on a side to the day before. Ovenbell plans the reheating for you.',
  },
  courses: {
    icon: 'courses',
    title: 'Courses',
    summary: 'Each with its own serving time',
    headline: 'Every course at its moment',
    detail: 'Appetizers at three, dinner at four, pie at six. Each course is timed to its own serving.',
  },
  helpers: {
    icon: 'hand',
    title: 'Helpers',
    summary: 'Hand off a step or a whole dish',
    headline: 'Say yes to “Can I help?”',
    detail: 'Give a step or a whole dish to someone else, and see who does what on the timeline.',
  },
  cookTogether: {
    icon: 'phone',
    title: 'Cook together',
    summary: 'Their steps ring on their phones',
    headline: 'A bell for every cook',
    detail: `${IS_IOS ? 'Share the live plan' : 'Send a copy of the plan'}, and each helper’s steps ring on their phone. Joining is free.`,
  },
  watchApp: {
    icon: 'watch',
    title: 'Apple Watch app',
    summary: 'The step, its countdown and Done',
    headline: 'The next step, on your wrist',
    detail: 'See the current step and its countdown, and tap Done without reaching for your phone.',
  },
};

export const FEATURE_GROUPS: { title: string; features: PaidFeature[] }[] = [
  {
    title: 'A bigger menu',
    features: ['unlimitedDishes', 'holidayMenus', 'guestScaling', 'shoppingList', 'customDishes', 'recipeImport'],
  },
  { title: 'More ways to cook', features: ['extraOvens', 'smallAppliances', 'roastMethods', 'makeAhead', 'courses'] },
  { title: 'More hands', features: IS_IOS ? ['helpers', 'cookTogether', 'watchApp'] : ['helpers', 'cookTogether'] },
];
