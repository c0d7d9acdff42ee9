import { MAX_NAME_LENGTH, type DishCategory, type DishIcon } from '../model';
import { buildWordPattern } from './text';

type DishTraits = { shortName: string; icon: DishIcon; category: DishCategory };

/** The first match wins, so kinds of dish precede their ingredients. */
const TRAIT_RULES: [words: string, icon: DishIcon, category: DishCategory][] = [
  ['gravy', 'gravy', 'sauce'],
  ['cranberry_(?:sauce|relish) chutney jam', 'berries', 'sauce'],
  ['pies? tarts? cobbler crumble', 'pie', 'dessert'],
  ['cakes? cheesecake cupcakes brownies cookies trifle', 'cake', 'dessert'],
  ['stuffing dressing casserole gratin lasagna', 'casserole', 'side'],
  ['bread cornbread rolls buns biscuits muffins scones', 'bread', 'bread'],
  ['soup stew chili', 'pot', 'side'],
  ['salad slaw', 'salad', 'side'],
  ['turkey', 'turkey', 'side'],
  ['chicken duck goose hens?', 'chicken', 'side'],
  ['ham gammon', 'ham', 'side'],
  ['sausages?', 'sausage', 'side'],
  ['pork', 'pork', 'side'],
  ['lamb', 'lamb', 'side'],
  ['beef brisket steaks? prime_rib meat_?loaf', 'beef', 'side'],
  ['potato(?:es)? yams', 'potato', 'side'],
  ['carrots? parsnips?', 'carrot', 'side'],
  ['beans peas', 'bean', 'side'],
  ['sprouts', 'sprouts', 'side'],
  ['corn', 'corn', 'side'],
  ['mushrooms?', 'mushroom', 'side'],
  ['squash pumpkin', 'squash', 'side'],
  ['spinach greens kale broccoli asparagus cabbage', 'greens', 'side'],
  ['rice risotto', 'grain', 'side'],
  ['cheese', 'cheese', 'side'],
  ['eggs?', 'egg', 'side'],
];
const TRAIT_PATTERNS = TRAIT_RULES.map(([words, icon, category]) => ({
  pattern: buildWordPattern(words),
  icon,
  category,
}));

function getHead(name: string): string {
  return name.split(/ (?:with|in|for|recipe)\b| [-–|(]|[,:]/i)[0] ?? '';
}

/** Fits `title` into a dish name. A long one keeps the end of its head, which is where the food is named. */
export function shortenTitle(title: string): string {
  const [name = ''] = title.split(' | ');
  if (name.length <= MAX_NAME_LENGTH) return name;
  const head = getHead(name);
  return head.length <= MAX_NAME_LENGTH ? head : head.slice(-MAX_NAME_LENGTH).replace(/^\S* /, '');
}

/** Derives the traits from the head of `name`: "Aunt May's Sweet Rolls with Honey" is about rolls. */
export function getDishTraits(name: string): DishTraits {
  const head = getHead(name).toLowerCase();
  const { icon = 'plate', category = 'side' } = TRAIT_PATTERNS.find(({ pattern }) => pattern.test(head)) ?? {};
  const words = head.match(/\p{L}[\p{L}'’-]+/gu) ?? [];
  return { shortName: words.findLast((word) => word !== 'bake') ?? 'dish', icon, category };
}
