import { deflateRawSync } from 'node:zlib';

import { createSampleDinner } from '@/dev/sample-dinners';
import { createRollsDinner } from '@/test/fixtures/alarms';
import { createCookingThanksgiving, getCookStateAt, getStepStart } from '@/test/fixtures/cooking';
import { createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import {
  applyLongestNames,
  createStaggeredDinner,
  createSnapshot,
  getCardAt,
  getCardsAt,
  getCurrentCard,
  SNAPSHOT_OPTIONS,
} from '@/test/fixtures/surfaces';
import { DEFAULT_NOW, getThanksgivingTime as getTime, THANKSGIVING_SERVE_AT } from '@/test/times';

import { completeStep, isCheckDue, pushBackDinner, startCooking } from '../cooking';
import type { Dinner } from '../model';
import { buildPlan } from '../scheduling';
import { addCalendarDays, HOUR_MS, MINUTE_MS } from '../time';
import { buildSnapshot, MAX_CHANGE_TIME_COUNT } from './build-snapshot';
import { getStepTitle } from './card-text';

const cooking = createCookingThanksgiving();
const draft = createTemplateDinner('thanksgiving');

function listMinutes(start: number, end: number) {
  return Array.from({ length: (end - start) / MINUTE_MS }, (_, index) => start + index * MINUTE_MS);
}

function assignToJoinedHelper(dinner: Dinner, shortName: string, assigneeId: string): Dinner {
  const dishes = dinner.dishes.map((dish) =>
    dish.shortName === shortName ? { ...dish, steps: dish.steps.map((step) => ({ ...step, assigneeId })) } : dish
  );
  return {
    ...dinner,
    dishes,
    helpers: [{ id: assigneeId, dinnerId: dinner.id, displayName: 'Sam', deviceRecordId: 'phone' }],
  };
}

describe('a simulated Thanksgiving', () => {
  it('shows the current and next step of Cook Mode at every minute, with the app opened only to pass checks', () => {
    let dinner = cooking;
    let snapshot = createSnapshot([dinner], getTime(9));
    const currentStepIds = new Set<string>();

    for (const time of listMinutes(getTime(9), THANKSGIVING_SERVE_AT)) {
      const { current, next } = getCookStateAt(dinner, time);
      const card = getCardAt(snapshot, time);
      expect(card.title).toBe(current ? getStepTitle(dinner, current) : 'Take a break');
      expect(card.next?.startAt).toBe(next?.plannedStart);
      if (current) currentStepIds.add(current.id);
      if (current && isCheckDue(current, time)) {
        dinner = completeStep(dinner, OVENS, { stepId: current.id, now: time });
        snapshot = createSnapshot([dinner], time);
      }
    }

    expect(currentStepIds.size).toBeGreaterThan(20);
    expect(getCardAt(snapshot, THANKSGIVING_SERVE_AT)).toMatchObject({ kind: 'served', title: 'Dinner is served' });
    expect(getCardAt(snapshot, THANKSGIVING_SERVE_AT + 2 * HOUR_MS).kind).toBe('empty');
  });

  it.each([
    ['in Cook Mode from its thaw', startCooking(draft, OVENS, { now: DEFAULT_NOW })],
    ['as a draft', draft],
  ])('misses no change %s', (_, dinner) => {
    const plan = buildPlan(dinner, OVENS);
    const snapshot = buildSnapshot([dinner], () => plan, { ...SNAPSHOT_OPTIONS, now: DEFAULT_NOW });

    // A rebuild just before each frame starts, and at each frame's start, must agree with the original.
    for (const time of snapshot.frames.slice(1).flatMap(({ startAt }) => [startAt - 1, startAt])) {
      const rebuilt = buildSnapshot([dinner], () => plan, { ...SNAPSHOT_OPTIONS, now: time });
      expect(getCardsAt(snapshot, time)).toEqual(rebuilt.frames[0].cards);
    }
    expect(snapshot.frames.at(-1)?.cards[0].kind).toBe('empty');
  });

  it('ends every frame with a card that has no Done', () => {
    const lastCards = createSnapshot([cooking], getTime(9)).frames.map(({ cards }) => cards.at(-1));
    expect(lastCards.filter((card) => card?.done)).toEqual([]);
  });

  it('has no countdown that is over or has not begun while its frame applies', () => {
    const { frames } = createSnapshot([cooking], getTime(9));
    frames.forEach(({ startAt, cards }, index) => {
      for (const { countdown } of cards.filter((card) => card.countdown)) {
        expect(countdown?.startAt).toBeLessThanOrEqual(startAt);
        expect(countdown?.endAt).toBeGreaterThanOrEqual(frames[index + 1]?.startAt ?? Infinity);
      }
    });
  });
});

describe('after a change', () => {
  it('moves with a dinner that is pushed back', () => {
    const pushed = pushBackDinner(cooking, OVENS, { serveAt: THANKSGIVING_SERVE_AT + 30 * MINUTE_MS, now: getTime(9) });
    expect(getCurrentCard(pushed, getTime(9)).next?.startAt).toBe(
      getStepStart(cooking, 'Prepare the turkey') + 30 * MINUTE_MS
    );
  });

  it('is empty without a dinner, and still has a spoken answer', () => {
    const { frames } = createSnapshot([], getTime(9));
    expect(frames).toMatchObject([
      { startAt: 0, cards: [{ kind: 'empty', speech: expect.stringContaining('no dinner') }] },
    ]);
  });

  it('ignores a finished dinner', () => {
    expect(getCurrentCard({ ...cooking, status: 'done' }, getTime(12)).kind).toBe('empty');
  });

  it('drops a dinner that was left in Cook Mode', () => {
    expect(getCardAt(createSnapshot([cooking], getTime(9)), getTime(19)).kind).toBe('empty');
  });
});

describe('a draft', () => {
  const snapshot = createSnapshot([draft], DEFAULT_NOW);

  it('shows when to start, and the thaw as the next job', () => {
    expect(getCardAt(snapshot, DEFAULT_NOW)).toMatchObject({
      title: 'Start Nov 25',
      value: '11:14 AM',
      next: { time: 'Sun, 11:14 AM', title: expect.stringContaining('thaw') },
      url: `ovenbell://dinner/${draft.id}/timeline`,
    });
  });

  it.each([
    [addCalendarDays(getTime(0), -6), 'Start Thursday'],
    [getTime(0) - 1, 'Start tomorrow'],
    [getTime(0), 'Start today'],
    [getTime(12), 'Time to start cooking'],
    [THANKSGIVING_SERVE_AT, 'No dinner planned'],
  ])('at %d is titled "%s"', (time, title) => {
    expect(getCardAt(snapshot, time).title).toBe(title);
  });

  it('opens the menu while it has no dishes', () => {
    const card = getCurrentCard({ ...draft, dishes: [] }, DEFAULT_NOW);
    expect(card).toMatchObject({ title: 'Add your dishes', url: `ovenbell://dinner/${draft.id}` });
  });
});

describe('two dinners', () => {
  const otherDraft = { ...createSampleDinner('sunday-roast', getTime(20)), name: 'Supper' };

  it('shows the dinner in Cook Mode before an earlier draft', () => {
    const earlierDraft = createSampleDinner('sunday-roast', getTime(13));
    expect(createSnapshot([earlierDraft, cooking], getTime(9)).frames[0].cards[0].url).toContain(`/${cooking.id}/cook`);
  });

  it('moves on to the later draft when the first has been served', () => {
    const snapshot = createSnapshot([otherDraft, draft], getTime(9));
    expect([getCardAt(snapshot, getTime(15)).label, getCardAt(snapshot, getTime(16)).label]).toEqual([
      draft.name,
      'Supper',
    ]);
  });

  it('shows whichever cooking dinner started a step last, and a due check before that', () => {
    const other = createRollsDinner(getTime(12), [{ durationMin: 170 }, { durationMin: 11 }, { durationMin: 10 }]);
    const snapshot = createSnapshot([cooking, other], getTime(9));
    const urls = [getTime(11, 59), getTime(12), getTime(13), getTime(15, 1)].map(
      (time) => getCardAt(snapshot, time).url
    );
    expect(urls).toEqual([cooking, other, cooking, cooking].map(({ id }) => `ovenbell://dinner/${id}/cook`));
  });
});

describe('cook together', () => {
  const shared = assignToJoinedHelper(draft, 'rolls', 'sam');
  const copy = { ...shared, membership: { helperId: 'sam', appliances: OVENS } };

  function listLabels(dinner: Dinner) {
    return createSnapshot([dinner], getTime(9)).frames.flatMap(({ cards }) =>
      cards.filter((card) => card.done).map(({ label }) => label)
    );
  }

  it('gives a helper only their own steps, although the copy is a draft', () => {
    expect(new Set(listLabels(copy).map((label) => label.split(' · ')[1]))).toContain('Dinner rolls');
    expect(listLabels(copy).join()).not.toContain('turkey');
  });

  it('leaves a joined helper’s steps out of the host’s snapshot', () => {
    expect(listLabels({ ...shared, status: 'cooking' }).join()).not.toContain('Dinner rolls');
  });

  it('ignores a copy in which the helper has no step', () => {
    expect(getCurrentCard({ ...draft, membership: copy.membership }, getTime(12)).kind).toBe('empty');
  });
});

describe('limits', () => {
  it('plans three of 200 dinners, and ends by asking for the app', () => {
    const dinners = Array.from({ length: 200 }, (_, index) =>
      createSampleDinner('sunday-roast', addCalendarDays(THANKSGIVING_SERVE_AT, index - 100), `dinner-${index}`)
    );
    const getPlan = jest.fn((dinner: Dinner) => buildPlan(dinner, OVENS));
    const options = { ...SNAPSHOT_OPTIONS, now: getTime(9) };

    const { frames } = buildSnapshot(dinners, getPlan, options);

    expect(getPlan.mock.calls.map(([dinner]) => dinner)).toEqual(dinners.slice(100, 103));
    expect(frames.at(-1)?.cards[0].kind).toBe('expired');
  });

  it('expires early and fits a 64 KB watch transfer for the largest dinner with the longest names', () => {
    let seed = 1;
    const getCharacter = () => String.fromCharCode(97 + ((seed = (seed * 48271) % 2147483647) % 26));
    const dinner = startCooking(applyLongestNames(createStaggeredDinner(draft), getCharacter), OVENS, {
      now: getTime(9),
    });

    const snapshot = createSnapshot([dinner], getTime(9));

    expect(snapshot.frames.length).toBeLessThanOrEqual(MAX_CHANGE_TIME_COUNT + 2);
    expect(snapshot.frames.at(-1)?.cards[0].kind).toBe('expired');
    expect(deflateRawSync(JSON.stringify(snapshot)).length).toBeLessThan(64 * 1024);
  });

  it('contains no null, control character or lone surrogate', () => {
    const dinner = { ...applyLongestNames(cooking, () => '🦃'), name: 'Big\n\u0007day \ud83e' };
    const json = JSON.stringify(createSnapshot([dinner], getTime(9)));
    expect(json).toContain('"Big day"');
    expect(json).not.toMatch(/:null|\\u|\\n/);
  });
});
