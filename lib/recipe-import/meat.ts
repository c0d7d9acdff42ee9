import { MEAT_KINDS, type MeatKind } from '../editing';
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
const ALL_MEAT_WORDS = Object.values(MEAT_WORDS).join(' ');
const MEAT_WORD = buildAlternation(ALL_MEAT_WORDS);

/** Meat words that name a flavoring, an imitation, or meat that is already cooked. */
const NON_MEAT_PHRASE = new RegExp(
  [
    `\\b${MEAT_WORD}(?:,? (?:or |and )?(?:${MEAT_WORD}|vegetable|veggie|bone|flavou?r(?:ed)?)){0,3}[ -]${buildAlternation(`
      broth stock bouillon base fat dripping juices gravy soup seasoning rub sauce spice cubes?_stock consomm lard
      suet eggs? buns? rinds? bones? bacon pan tomato granules gelatin salt flavou?r baster
    `)}`,
    `\\b(?:broth|stock|bouillon|drippings|juices|fat|cream of)(?: from(?: the| an?)?(?: roast(?:ed)?)?| ?[(,])? ?${MEAT_WORD}(?: or ${MEAT_WORD})?`,
    `\\b${buildAlternation(`
      (?:pre-?)?cooked leftover rotisserie deli canned vegan vegetarian plant-based meatless cauliflower tofu
    `)}(?: [a-z,]+){0,2} (?!ham\\b|gammon)${MEAT_WORD}`,
    '\\b(?<!spiral[ -])(?:diced|chopped|cubed|sliced|slices?(?: of)?|cups?|deli|parma|serrano) (?:[a-z]+ )?ham|\\bbird.?s.eye',
  ].join('|'),
  'gi'
);
const SERVING_PHRASE = /\b(?:serve|alongside|(?:pour|spoon|drizzle)\b[^.]{0,40} over)\b[^.]{0,80}/gi;
const GIBLET_PHRASE = /\b(?:\w+ )?(?:neck|giblets?)(?: meat)?\b/gi;
const SIDE_TASK = /^(?:meanwhile|while|in the meantime)\b/i;
const SIDE_FOOD = buildAlternation(`
  noodles pasta spaghetti rice potatoes vegetables veggies dressing stuffing rolls buns bread gravy glaze sauce juices
`);
const SIDE_COOKING = buildWordPattern(`
  (?:bake|roast|boil|cook|simmer|steam|toast|warm|reduce|strain|make|prepare|return|for)_(?:the_|a_)?(?:\\w+_)?${SIDE_FOOD}(?<!\\b(?:in|with|and)_\\w+)
  in(?:to)?_(?:a|another)_(?:\\w+_)?saucepan
`);
const REMOVAL = buildWordPattern(`
  set_(?:\\w+_){0,2}aside take_(?:\\w+_){1,2}out (?:on)?to_a_(?:\\w+_){0,2}(?:plate|platter|board)
`);
/** A longer step on a burner is a braise or a stew, not a pan sauce. */
const MAX_SAUCE_MIN = 25;
const ANY_MEAT = buildWordPattern(
  `${ALL_MEAT_WORDS} meat breasts? thighs? wings chops patties return_(?:it|them|everything)`
);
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

function getStepText(step: Step): string {
  return step.instruction ?? step.title;
}

function handlesMeat(step: Step): boolean {
  const command = removeSubordinatePhrases(getStepText(step)).replace(SERVING_PHRASE, ' ');
  return !step.isRest && ANY_MEAT.test(command.replace(GIBLET_PHRASE, ' ').replace(NON_MEAT_PHRASE, ' '));
}

function isRoasting(step: Step | undefined): boolean {
  return step?.tempF !== undefined;
}

/**
 * Whether the heated `step` cooks the meat. `meatStep` is the last earlier step that did, and `isMeatInUse` is false
 * once the meat is set aside. An unclear step counts, because the check must not precede the end of cooking.
 */
function cooksMeat(step: Step, meatStep: Step | undefined, isMeatInUse: boolean): boolean {
  const text = getStepText(step);
  const isGravy = isRoasting(meatStep) && !isRoasting(step) && /\b(?:gravy|jus)\b/i.test(text);
  if (isGravy) return false;
  if (handlesMeat(step)) return true;
  if (SIDE_TASK.test(text)) return false;

  const isSideDish = SIDE_COOKING.test(removeSubordinatePhrases(text));
  if (!meatStep) return isMeatInUse && !isSideDish;
  const isMainCooking = isRoasting(step) || step.durationMin > MAX_SAUCE_MIN;
  return isRoasting(meatStep) ? isMainCooking && !isSideDish : isMainCooking || (isMeatInUse && !isSideDish);
}

/** Of the `steps` of one day, the one that finishes cooking the meat, or `undefined` if their text does not tell. */
export function findLastMeatStep(steps: Step[]): Step | undefined {
  let meatStep: Step | undefined;
  let isMeatInUse = false;
  for (const step of steps) {
    if (isHeatedStep(step) && cooksMeat(step, meatStep, isMeatInUse)) meatStep = step;
    if (step.isRest) isMeatInUse = false;
    else if (step === meatStep || handlesMeat(step)) isMeatInUse = !REMOVAL.test(getStepText(step));
  }
  return meatStep;
}
