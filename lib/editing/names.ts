/** Trims `text` and collapses each run of whitespace to one space. */
export function normalizeName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first).toLowerCase() === normalizeName(second).toLowerCase();
}
