export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "a", "a and b" or "a, b and c". More than `maxItemCount` words end as in "a, b and 5 more". */
export function joinWords(words: string[], maxItemCount = Infinity): string {
  const items =
    words.length > maxItemCount
      ? [...words.slice(0, maxItemCount - 1), `${words.length - maxItemCount + 1} more`]
      : words;
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : (items[0] ?? '');
}
