const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  thirteen: 13,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
  nineteen: 19,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  seventy: 70,
  eighty: 80,
  ninety: 90,
};

function listNumberWords(min: number, max: number): string {
  return Object.entries(NUMBER_WORDS)
    .flatMap(([word, value]) => (value >= min && value <= max ? word : []))
    .join('|');
}

/** Captures the tens of a compound such as "forty-five", if it has any, and then the last word. */
const NUMBER_WORD = new RegExp(
  `\\b(?:(${listNumberWords(20, 90)})[ -](?=${listNumberWords(1, 9)}))?(${listNumberWords(1, 90)})\\b`,
  'gi'
);

/** Regex source for a whole number, a decimal, a fraction or a mixed number in the output of `normalizeNumbers`. */
export const NUMBER_SOURCE = String.raw`(?<![\d.])(?:(?:\d{1,3} )?\d\/[2-8](?!\d)|\d{0,4}\.\d{1,3}|\d{1,4})`;

function getWordValue(word: string | undefined): number {
  return NUMBER_WORDS[word?.toLowerCase() ?? ''] ?? 0;
}

export function replaceNumberWords(text: string): string {
  return text.replace(NUMBER_WORD, (_match, tens?: string, word?: string) =>
    String(getWordValue(tens) + getWordValue(word))
  );
}

/** Gives digits one spelling: "1½", "1-1/2" and "1 and a half" become "1 1/2", "1,5" becomes "1.5", dashes "-". */
export function normalizeNumbers(text: string): string {
  return text
    .replace(/(\d?) ?([¼-¾⅓-⅞])/g, (match, digit: string, fraction: string) => {
      const prefix = digit ? `${digit} ` : match.slice(0, -1);
      return prefix + fraction.normalize('NFKD');
    })
    .replace(/(\d) ?[⁄∕] ?(?=\d)/g, '$1/')
    .replace(/[‐-―−]/g, '-')
    .replace(/(\d),(?=\d{3}(?!\d))/g, '$1')
    .replace(/(\d),(?=\d{1,2}(?!\d))/g, '$1.')
    .replace(/(\d)[ -]and[ -](?:a|1)[ -]half/gi, '$1 1/2')
    .replace(/(\d)[ -]and[ -](?:a|1)[ -]quarter/gi, '$1 1/4')
    .replace(/(\d)(?:-| and | & )(?=[1-3]\/[2-4](?!\d))/gi, '$1 ');
}

/** The value of a match of `NUMBER_SOURCE`. */
export function parseMixedNumber(text: string): number {
  return text.split(' ').reduce((total, term) => {
    const [numerator, denominator = '1'] = term.split('/');
    return total + Number(numerator) / Number(denominator);
  }, 0);
}
