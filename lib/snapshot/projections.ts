import type { Card, NextStep, Snapshot } from './snapshot';

/** The part of a card that widgets and the Live Activity display. */
export type DisplayCard = Omit<Card, 'speech' | 'done'>;

type WidgetEntry = { startAt: number; card: DisplayCard };

export type LiveActivityContent = {
  card: DisplayCard;
  /** When `card` stops being current. A suspended app cannot replace it, so `schedule` is displayed from then on. */
  staleAt: number;
  schedule: NextStep[];
};

const MAX_SCHEDULE_LENGTH = 3;

/** One entry for each change of the current card. The first entry starts at 0. */
export function getWidgetEntries({ frames }: Snapshot): WidgetEntry[] {
  const entries = frames.map(({ startAt, cards: [{ speech, done, ...card }] }) => ({ startAt, card }));
  const cardJsons = entries.map(({ card }) => JSON.stringify(card));
  return entries.filter((_, index) => cardJsons[index] !== cardJsons[index - 1]);
}

/** The content for the first frame of `snapshot`; `null` when nothing is cooking. */
export function getLiveActivityContent(snapshot: Snapshot): LiveActivityContent | null {
  const entries = getWidgetEntries(snapshot);
  const [current, following] = entries;
  // Every cooking card is followed by another card, since each dinner has an end.
  if (current?.card.kind !== 'cooking' || !following) return null;

  const stepsByStart = new Map<number, NextStep>();
  for (const { card } of entries) {
    if (card.kind !== 'cooking' || stepsByStart.size === MAX_SCHEDULE_LENGTH) break;
    if (card.next && !stepsByStart.has(card.next.startAt)) stepsByStart.set(card.next.startAt, card.next);
  }
  const schedule = [...stepsByStart.values()].sort((a, b) => a.startAt - b.startAt);
  return { card: current.card, staleAt: following.startAt, schedule };
}
