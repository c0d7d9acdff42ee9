const ABBREVIATION = String.raw`\b(?:approx|ca|tbsp|tsp|oz|lbs?|pkg|qt|deg|temp|e\.g|i\.e|no)`;
/** A period ends a sentence before a space or a letter, except after an abbreviation or in "350 F. for 1 hour". */
const SENTENCE_BOUNDARY = new RegExp(
  String.raw`(?<=[.!?]\)?)(?<!${ABBREVIATION}\.)(?<!\b(?:[fc]|mins?|hrs?)\.(?= (?:at|for|or|until|per|and|oven|\d)))(?: |(?<=[a-z]{2}\.)(?=[a-z]{2}))`,
  'i'
);

/** Splits `text`, which has normalized spacing, into sentences. */
export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY).filter(Boolean);
}
