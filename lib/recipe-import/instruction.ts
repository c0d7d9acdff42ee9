import { addRanges, findDurations, sumDurations } from './duration';
import { splitSentences } from './sentences';
import { findOvenTemperature, usesOtherEquipment } from './temperature';
import { normalizeSpacing } from './text';

export type ParsedInstruction = {
  /** Whole minutes: consecutive times added up, each at the upper end of its range. */
  durationMin: number | null;
  /** The setting of a conventional oven. */
  tempF: number | null;
};

function readDurationMin(sentences: string[]): number | null {
  const mentions = sentences.map(findDurations);
  // In "20 minutes per pound plus 20 minutes", the second time is part of the rate.
  const hasRate = mentions.flat().some((mention) => mention.role === 'perPound');
  if (hasRate && sentences.some((sentence) => /\bplus\b/i.test(sentence))) return null;
  const reference = hasRate ? undefined : mentions.flat().find((mention) => mention.role === 'reference');
  const range = addRanges(mentions.flatMap((sentenceMentions) => sumDurations(sentenceMentions) ?? [])) ?? reference;
  return range ? Math.ceil(range.max) : null;
}

function readTempF(sentences: string[]): number | null {
  const tempF = sentences.map(findOvenTemperature).find(Boolean)?.tempF ?? null;
  return tempF !== null && usesOtherEquipment(sentences.join(' ')) ? null : tempF;
}

/** Reads the time and the oven temperature of an instruction. Each is `null` if `text` gives none. */
export function parseInstruction(text: string): ParsedInstruction {
  const sentences = splitSentences(normalizeSpacing(text));
  return { durationMin: readDurationMin(sentences), tempF: readTempF(sentences) };
}
