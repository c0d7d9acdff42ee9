import { isCheckDue, type CookState } from '../cooking';
import type { Dinner, Plan } from '../model';
import type { HourCycle } from '../time';
import type { CardContext } from './card-text';
import { createCookingCards } from './cooking-cards';
import { createPlannedCard, createServedCard, EMPTY_CARD, EXPIRED_CARD } from './dinner-cards';
import { createDinnerWindow, getWindowChangeTimes, listOpenDinners, type DinnerWindow } from './dinner-window';
import { SNAPSHOT_VERSION, type Frame, type Snapshot } from './snapshot';

/** Applies separately to dinners in Cook Mode and to drafts. The plans of later dinners are never requested. */
const MAX_DINNER_COUNT = 3;
/** Bounds the size and cost of a snapshot. A Thanksgiving that is in Cook Mode from its thaw has about 90. */
export const MAX_CHANGE_TIME_COUNT = 120;

export type SnapshotOptions = {
  now: number;
  hourCycle: HourCycle;
  isWatchUnlocked: boolean;
  handledCommandIds: string[];
};

type CookingDinner = DinnerWindow & { state: CookState };

/** Lower is more urgent: a due check, then the step that started last, then the next step that starts first. */
function getPriority({ current, next }: CookState, time: number): [rank: number, order: number] {
  if (current) return [isCheckDue(current, time) ? 0 : 1, -current.plannedStart];
  return next ? [2, next.plannedStart] : [3, 0];
}

function findMostUrgent(cookingDinners: CookingDinner[], time: number): CookingDinner | undefined {
  return [...cookingDinners].sort((a, b) => {
    const [rankA, orderA] = getPriority(a.state, time);
    const [rankB, orderB] = getPriority(b.state, time);
    return rankA - rankB || orderA - orderB;
  })[0];
}

/** Returns `null` when no dinner among `windows` has a card at `context.time`. */
function createCards(windows: DinnerWindow[], context: CardContext): Frame['cards'] | null {
  const { time } = context;
  const openWindows = windows.filter(({ endAt }) => time < endAt);
  const cookingDinners = openWindows
    .filter(({ cookingAt }) => cookingAt <= time)
    .map((window) => ({ ...window, state: window.readState(time) }));

  const unserved = findMostUrgent(
    cookingDinners.filter(({ state }) => !state.isServed),
    time
  );
  if (unserved) return createCookingCards(unserved, context);

  const served = cookingDinners.find(({ putAway }) => time < (putAway?.deadline ?? Infinity));
  const planned = openWindows.find(({ cookingAt }) => time < cookingAt);
  const plannedStartAt = planned?.jobs.at(-1)?.plannedStart ?? Infinity;
  if (served && served.endAt <= plannedStartAt) return [createServedCard(served.dinner, served.putAway, context)];
  return planned ? [createPlannedCard(planned.dinner, planned.jobs, context)] : null;
}

function selectDinners(openDinners: Dinner[]): Dinner[] {
  const cookingDinners = openDinners.filter(({ status }) => status === 'cooking').slice(0, MAX_DINNER_COUNT);
  const drafts = openDinners.filter(({ status }) => status === 'draft').slice(0, MAX_DINNER_COUNT);
  return [...cookingDinners, ...drafts];
}

/** What every surface displays from `options.now` on, provided that nothing changes. */
export function buildSnapshot(
  dinners: Dinner[],
  getPlan: (dinner: Dinner) => Plan,
  options: SnapshotOptions
): Snapshot {
  const { now, hourCycle, isWatchUnlocked, handledCommandIds } = options;
  const openDinners = listOpenDinners(dinners, now);
  const selectedDinners = selectDinners(openDinners);
  const windows = selectedDinners.flatMap((dinner) => createDinnerWindow(dinner, getPlan(dinner)) ?? []);
  const finalCard = selectedDinners.length < openDinners.length ? EXPIRED_CARD : EMPTY_CARD;
  const changeTimes = [...new Set(windows.flatMap(getWindowChangeTimes))]
    .filter((time) => time > now)
    .sort((a, b) => a - b);

  const frames: Snapshot['frames'] = [
    { startAt: 0, cards: createCards(windows, { time: now, hourCycle }) ?? [finalCard] },
  ];
  let previousJson = JSON.stringify(frames[0].cards);
  for (const time of changeTimes.slice(0, MAX_CHANGE_TIME_COUNT)) {
    const cards = createCards(windows, { time, hourCycle }) ?? [finalCard];
    const json = JSON.stringify(cards);
    if (json !== previousJson) frames.push({ startAt: time, cards });
    previousJson = json;
  }
  const expiresAt = changeTimes[MAX_CHANGE_TIME_COUNT];
  if (expiresAt !== undefined) frames.push({ startAt: expiresAt, cards: [EXPIRED_CARD] });

  return { version: SNAPSHOT_VERSION, isWatchUnlocked, handledCommandIds, frames };
}
