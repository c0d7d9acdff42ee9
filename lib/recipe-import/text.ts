const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufe0f\ufeff]/g;
const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
/** The ranges are geometric shapes, symbols and dingbats, then emoji. The single code points are Word's bullets. */
const BULLET = /^(?:[-*+>–—·•‣⁃∙→⭐\u25a0-\u27bf\u{1f300}-\u{1faff}\uf0b7\uf0a7]+ ?|o )?(?:\[[ x]?\] ?)?/iu;

export function normalizeSpacing(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** The non-blank lines of `text`, with normalized spacing. */
export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK).map(normalizeSpacing).filter(Boolean);
}

export function removeBullet(line: string): string {
  return line.replace(BULLET, '');
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

/** Cuts `text` to at most `maxLength` characters, at a word boundary where it has one. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const boundaryIndex = text.lastIndexOf(' ', maxLength - 1);
  return `${text.slice(0, boundaryIndex > 0 ? boundaryIndex : maxLength - 1)}…`;
}

/** Builds a non-capturing regex group from space-separated alternatives, in which `_` stands for a space. */
export function buildAlternation(alternatives: string): string {
  return `(?:${alternatives.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`;
}

/** Builds a case-insensitive regex that matches any of `alternatives` as whole words. */
export function buildWordPattern(alternatives: string, flags = ''): RegExp {
  return new RegExp(`\\b${buildAlternation(alternatives)}(?![a-zé])`, `i${flags}`);
}
