import { createRollsDinner } from '@/test/fixtures/alarms';
import { createCookingThanksgiving, getStepByTitle, getStepStart, markDone } from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';
import { createSnapshot, getCardAt, getCardsAt, getCurrentCard, SNAPSHOT_OPTIONS } from '@/test/fixtures/surfaces';
import { getThanksgivingTime as getTime } from '@/test/times';

import { extendStep, updateStepProgress } from '../cooking';
import { DEFAULT_OVEN } from '../model';
import { buildPlan } from '../scheduling';
import { MINUTE_MS } from '../time';
import { buildSnapshot } from './build-snapshot';

const cooking = createCookingThanksgiving();
const CHECK_AT = getStepStart(cooking, 'Check the turkey');

describe('a step', () => {
  const roast = getStepByTitle(cooking, 'Roast the turkey');

  it('counts down to the check of a roast, and offers no Done', () => {
    const card = getCurrentCard(cooking, roast.plannedStart);
    expect(card).toMatchObject({
      detail: 'Check at 3:00 PM',
      countdown: { startAt: roast.plannedStart, endAt: CHECK_AT },
    });
    expect(card.done).toBeUndefined();
  });

  it('has a spoken answer with the dial and the next step', () => {
    expect(getCurrentCard(cooking, roast.plannedStart).speech).toMatch(
      /^Now: Roast the turkey\. Dial 325°F\. Check at 3:00 PM\. Next, at 1:00 PM: Knead/
    );
  });

  it('uses the 24-hour clock', () => {
    const snapshot = createSnapshot([cooking], roast.plannedStart, { hourCycle: 24 });
    expect(snapshot.frames[0].cards[0].detail).toBe('Check at 15:00');
    expect(JSON.stringify(snapshot)).not.toMatch(/\d [AP]M/);
  });

  it('shows the dial after the oven’s offset', () => {
    const plan = buildPlan(cooking, [{ ...DEFAULT_OVEN, offsetF: 25 }]);
    const options = { ...SNAPSHOT_OPTIONS, now: roast.plannedStart };
    expect(buildSnapshot([cooking], () => plan, options).frames[0].cards[0].dial).toBe('Dial 300°F');
  });

  it('follows the dial of a shared oven', () => {
    const snapshot = createSnapshot([markDone(cooking, 'Check the turkey', CHECK_AT)], CHECK_AT);
    const getDial = (time: number) =>
      getCardsAt(snapshot, time).find(({ title }) => title === 'Bake the dressing')?.dial;
    expect([getDial(CHECK_AT), getDial(CHECK_AT + 20 * MINUTE_MS)]).toEqual(['Dial 325°F', 'Dial 375°F']);
  });

  it('is labelled overdue once its time has run out', () => {
    const dinner = createRollsDinner(getTime(12), [{ durationMin: 10, passive: false }]);
    const startedEarly = updateStepProgress(dinner, { 'rolls.0': { actualStart: getTime(11) } });
    const card = getCurrentCard(startedEarly, getTime(11, 20));
    expect(card).toMatchObject({ label: 'Overdue · Rolls', detail: 'Was due at 11:10 AM' });
    expect(card.countdown).toBeUndefined();
  });
});

describe('a thermometer check', () => {
  const snapshot = createSnapshot([cooking], getTime(9));

  it('stays current until it has passed', () => {
    expect(getCardAt(snapshot, CHECK_AT + 50 * MINUTE_MS)).toMatchObject({
      value: '165°F',
      next: { time: 'After the check' },
    });
  });

  it('carries its target for the Done prompt', () => {
    expect(getCardAt(snapshot, CHECK_AT).done?.check).toMatchObject({ target: '165°F', confirmLabel: 'It’s 165°F' });
  });

  it('is followed by the steps that it blocks, so that the watch can continue alone', () => {
    const titles = getCardsAt(snapshot, CHECK_AT + 5 * MINUTE_MS).map(({ title }) => title);
    expect(titles.slice(0, 2)).toEqual(['Check the turkey for 165°F', 'Take out the turkey']);
  });

  it('counts down without Done after an extension, and is then due again', () => {
    const stepId = getStepByTitle(cooking, 'Check the turkey').id;
    const extended = extendStep(cooking, OVENS, { stepId, minutes: 10, now: CHECK_AT });
    const extendedSnapshot = createSnapshot([extended], CHECK_AT);
    const waitingCard = getCardsAt(extendedSnapshot, CHECK_AT).find(({ title }) => title.startsWith('Keep cooking'));

    expect(waitingCard).toMatchObject({ detail: 'Check again at 3:10 PM' });
    expect(waitingCard?.done).toBeUndefined();
    expect(getCardAt(extendedSnapshot, CHECK_AT + 10 * MINUTE_MS)).toMatchObject({
      detail: 'Due at 3:10 PM',
      done: { stepId },
    });
  });
});
