import type { ClauseGroup } from './clause-groups';
import { removeSubordinatePhrases } from './clauses';
import { startsWithVerb } from './line-patterns';
import { capitalizeText } from '../text';
import { normalizeSpacing, truncateText } from './text';
import { LEAD_WORD } from './vocabulary';

const MAX_TITLE_LENGTH = 44;

const LABEL = /^([a-z][a-z ,&'’-]{2,40})(?::| [-–—]) /i;
const LEAD_WORDS = new RegExp(`^(?:${LEAD_WORD},? )+`, 'i');
const LEADING_VESSEL = /^in an? [a-z ]{0,20}?(?:bowl|pan|pot|skillet) /;
const PHRASE_BOUNDARY = / ?[,;:] | (?:and then|then) |[.!]+(?: |$)/i;
const TITLE_END =
  / (?:all over|and|for|at|until|in|into|on|onto|over|with|to|about|by|from|so|or|per|using|according|among|\w+ly) | \w+ly$| [-–~]| \d+(?: ?[-–°]| (?:to|min|h|sec))|$/g;
const WORD_WITHOUT_FOOD =
  /^(?:and|it|them|together|well|up|out|in|down|over|another|an?|the|\w+ly|(?:un)?covered|continue|remove|[\d/-]+)$/;

const FALLBACK_VERBS: Record<ClauseGroup['activity'], string> = {
  oven: 'bake',
  airFryer: 'air fry',
  microwave: 'microwave',
  stovetop: 'cook',
  fridge: 'refrigerate',
  wait: 'rest',
  work: 'prepare',
};

function listCommands(text: string): string[] {
  const phrases = normalizeSpacing(removeSubordinatePhrases(text)).toLowerCase().split(PHRASE_BOUNDARY);
  return phrases.map((phrase) => phrase.replace(LEADING_VESSEL, '').replace(LEAD_WORDS, '')).filter(startsWithVerb);
}

function namesFood(command: string): boolean {
  const objectWords = command.split(' ').slice(1);
  return objectWords.some((word) => !WORD_WITHOUT_FOOD.test(word));
}

/** The beginnings of `command` that end before a preposition or a time, shortest first. */
function listPrefixes(command: string): string[] {
  return [...command.slice(0, 2 * MAX_TITLE_LENGTH).matchAll(TITLE_END)].map((match) => command.slice(0, match.index));
}

/** "Roast the turkey", for a step in which the whole dish goes somewhere. */
function createDishTitle({ activity, clauses }: ClauseGroup, foodName: string): string {
  const keyClause = clauses.find(({ cue, duration }) => cue && duration) ?? clauses.find(({ cue }) => cue);
  const cue = keyClause?.cue ?? '';
  if (/^(?:rise|proof|prove)$/.test(cue)) return 'let the dough rise';
  const verb = startsWithVerb(cue) && !cue.includes(' ') && cue !== 'tent' ? cue : FALLBACK_VERBS[activity];
  const text = removeSubordinatePhrases(keyClause?.text ?? '').toLowerCase();
  const [command = ''] = text.includes(`${verb} the `) ? listCommands(text.slice(text.indexOf(`${verb} the `))) : [];
  return listPrefixes(command).find(namesFood) ?? `${verb} the ${foodName}`;
}

/** "Whisk the eggs", for work on a part of the dish. */
function findWorkTitle({ clauses }: ClauseGroup): string | undefined {
  const label = LABEL.exec(clauses[0]?.text ?? '')?.[1];
  if (label && startsWithVerb(label) && namesFood(label)) return label.toLowerCase();
  const commands = clauses.flatMap(({ text }) => listCommands(text));
  return commands
    .flatMap(listPrefixes)
    .find((prefix) => namesFood(prefix) && !/^\S+ (?:for|at|until|on|to)\b/.test(prefix));
}

/** A short command for `group`, in the recipe's words where they name a food, otherwise with `foodName`. */
export function createStepTitle(group: ClauseGroup, foodName: string): string {
  const isWork = group.activity === 'work' || group.activity === 'stovetop' || group.activity === 'microwave';
  const title = (isWork ? findWorkTitle(group) : undefined) ?? createDishTitle(group, foodName);
  return capitalizeText(truncateText(title, MAX_TITLE_LENGTH));
}
