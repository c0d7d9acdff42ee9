import { getCookingSteps, MEAT_KINDS, type MeatKind } from '../editing';
import type { Step } from '../model';
import { isHeatedStep } from '../scheduling';
import { removeSubordinatePhrases } from './clauses';
import { buildAlternation, buildWordPattern } from './text';

const MEAT_WORDS: Record<MeatKind, string> = {
  poultry: 'chickens? turkeys? ducks? goose hens? capon quails? pheasants? poussins? bird drumsticks?',
  groundMeat: `
    (?:ground|minced)_(?:lean_)?(?:beef|pork|lamb|veal|meat|chuck|sirloin|round|venison|bison) (?:beef|pork|lamb|veal)(?:_mince|,_(?:ground|minced)) lean_mince
    sausages? sausagemeat chipolatas? bratwursts? chorizo meatballs? meat_?loaf hamburger
  `,
  wholeCut: `
    beef pork lamb veal venison mutton ham gammon brisket steaks? sirloin tenderloin rib-?_?eye chuck oxtails?
    (?:prime|short|spare|back|standing)_?ribs? (?:the|rib|pot|rump|round)_roast boston_butt tri[-_]tip
  `,
};
const ALL_MEAT_WORDS = buildAlternation(Object.values(MEAT_WORDS).join(' '));

/** Meat words that name a flavoring, an imitation, or meat that is already cooked. */
const NON_MEAT_PHRASE = new RegExp(
  [
    `\\b${ALL_MEAT_WORDS}(?:,? (?:or |and )?(?:${ALL_MEAT_WORDS}|vegetable|veggie|bone|flavou?r(?:ed)?)){0,3}[ -]${buildAlternation(`
      broth stock bouillon base fat dripping juices gravy soup seasoning rub sauce spice cubes?_stock consomm lard
      suet eggs? buns? rinds? bones? bacon pan tomato granules gelatin salt flavou?r baster
    `)}`,
    `\\b(?:broth|stock|bouillon|drippings|fat|cream of)(?: from(?: the| an?)?(?: roast(?:ed)?)?| ?[(,])? ?${ALL_MEAT_WORDS}(?: or ${ALL_MEAT_WORDS})?`,
    `\\b${buildAlternation(`
      (?:pre-?)?cooked leftover rotisserie deli canned vegan vegetarian plant-based meatless cauliflower tofu
    `)}(?: [a-z,]+){0,2} (?!ham\\b|gammon)${ALL_MEAT_WORDS}`,
    '\\b(?<!spiral[ -])(?:diced|chopped|cubed|sliced|slices?(?: of)?|cups?|deli|parma|serrano) (?:[a-z]+ )?ham|\\bbird.?s.eye',
  ].join('|'),
  'gi'
);
const SERVING_PHRASE = /\b(?:serve|alongside|(?:pour|spoon|drizzle)\b[^.]{0,40} over)\b[^.]{0,80}/gi;
const SIDE_TASK = /^(?:meanwhile|while|in the meantime)\b/i;
const ANY_MEAT = buildWordPattern(`${Object.values(MEAT_WORDS).join(' ')} meat breasts? thighs? wings chops patties`);
const KIND_PATTERNS = MEAT_KINDS.map((kind) => ({ kind, pattern: buildWordPattern(MEAT_WORDS[kind]) }));

export type Meat = { kind: MeatKind; name: string };

/** The raw meat in `text` that needs the highest temperature. Broth, bacon and cooked meat do not count. */
export function findMeat(text: string): Meat | null {
  const meatText = text.replace(NON_MEAT_PHRASE, ' ');
  for (const { kind, pattern } of KIND_PATTERNS) {
    const name = pattern.exec(meatText)?.[0];
    if (name) return { kind, name: name.toLowerCase().replace(/^the /, '') };
  }
  return null;
}

function handlesMeat(step: Step | undefined): boolean {
  if (!step || step.isRest) return false;
  const text = removeSubordinatePhrases(step.instruction ?? step.title);
  return ANY_MEAT.test(text.replace(SERVING_PHRASE, ' ').replace(NON_MEAT_PHRASE, ' '));
}

/**
 * Of the `steps` of one day, the one that finishes cooking the meat, or `undefined` if none heats it by name.
 * Cooking ends at the rest, so a gravy that is made afterward does not delay the check.
 */
export function findLastMeatStep(steps: Step[]): Step | undefined {
  const firstRestIndex = steps.findIndex((step, index) => step.isRest && steps.slice(0, index).some(isHeatedStep));
  const meatIndex = steps.findLastIndex((step, index) => {
    const isGravy = firstRestIndex >= 0 && index > firstRestIndex && /\b(?:gravy|jus)\b/i.test(step.instruction ?? '');
    const previousStep = steps[index - 1];
    const followsMeat = previousStep !== undefined && !isHeatedStep(previousStep) && handlesMeat(previousStep);
    return isHeatedStep(step) && !isGravy && (handlesMeat(step) || followsMeat);
  });
  return meatIndex < 0 ? undefined : findEndOfCooking(steps.slice(meatIndex));
}

/** The last cooking step before the next rest, given that the first of `steps` heats the meat. */
function findEndOfCooking(steps: Step[]): Step | undefined {
  const restIndex = steps.findIndex((step) => step.isRest);
  const run = restIndex < 0 ? steps : steps.slice(0, restIndex);
  return getCookingSteps(run.filter((step, index) => index === 0 || !SIDE_TASK.test(step.instruction ?? ''))).at(-1);
}
