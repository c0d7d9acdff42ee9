/** Sorts `items` into the order of `ids`. Items that `ids` omits go last. */
export function sortByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  const indexesById = new Map(ids.map((id, index) => [id, index]));
  const getIndex = (item: Item): number => indexesById.get(item.id) ?? ids.length;
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}

/** The ids of `items`, with `id` moved by `offset` positions and kept within the list. */
export function shiftId(items: { id: string }[], id: string, offset: number): string[] {
  const ids = items.map((item) => item.id);
  const otherIds = ids.filter((otherId) => otherId !== id);
  otherIds.splice(Math.max(0, ids.indexOf(id) + offset), 0, id);
  return otherIds;
}
