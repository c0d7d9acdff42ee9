import { createCookingThanksgiving, getStepByTitle, getStepStart, markDone } from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';
import { createDoneCommand, createSnapshot } from '@/test/fixtures/surfaces';
import { getThanksgivingTime as getTime, THANKSGIVING_SERVE_AT } from '@/test/times';

import { extendStep, pushBackDinner, stopCooking } from '../cooking';
import type { Dinner } from '../model';
import { MINUTE_MS } from '../time';
import { applyCompleteStep, selectNewCommands, type CompleteStepCommand } from './command';

const cooking = createCookingThanksgiving();
const PREPARE_AT = getStepStart(cooking, 'Prepare the turkey');
const CHECK_AT = getStepStart(cooking, 'Check the turkey');
const prepareCommand = createDoneCommand(cooking, 'Prepare the turkey', PREPARE_AT + MINUTE_MS);

function applyCommand(dinner: Dinner, command: CompleteStepCommand, now = command.issuedAt) {
  return applyCompleteStep(dinner, OVENS, { command, now });
}

describe('selectNewCommands', () => {
  const text = JSON.stringify(prepareCommand);

  it('returns a repeated command once', () => {
    expect(selectNewCommands([text, text], [])).toEqual([prepareCommand]);
  });

  it('omits a handled command', () => {
    expect(selectNewCommands([text], [prepareCommand.id])).toEqual([]);
  });

  it('orders commands by the time of issue', () => {
    const earlier = { id: 'earlier', type: 'startCooking', issuedAt: PREPARE_AT };
    expect(selectNewCommands([text, JSON.stringify(earlier)], [])).toEqual([earlier, prepareCommand]);
  });

  it.each([
    '',
    '{',
    'null',
    '{"id":"a","type":"extendStep","issuedAt":1}',
    '{"id":"a","type":"completeStep","issuedAt":1}',
  ])('skips %j and keeps the valid commands', (invalidText) => {
    expect(selectNewCommands([invalidText, text], [])).toEqual([prepareCommand]);
  });
});

describe('applyCompleteStep', () => {
  it('does what Done does on the phone', () => {
    expect(applyCommand(cooking, prepareCommand)).toEqual(
      markDone(cooking, 'Prepare the turkey', prepareCommand.issuedAt)
    );
  });

  it('accepts the Done of every card in a snapshot, given the checks before it', () => {
    for (const { startAt, cards } of createSnapshot([cooking], getTime(9)).frames) {
      const passedAt = Math.min(startAt, CHECK_AT);
      const dinner = cards[0].done?.check
        ? applyCommand(cooking, createDoneCommand(cooking, 'Check the turkey', passedAt))
        : cooking;
      const done = cards.find((card) => card.done && !dinner.progress.steps[card.done.stepId]?.doneAt)?.done;
      if (!done) continue;
      const completed = applyCommand(dinner, { id: 'id', type: 'completeStep', issuedAt: startAt, ...done });
      expect(completed.progress.steps[done.stepId]?.doneAt).toBe(startAt);
    }
  });

  it('changes nothing on a replay', () => {
    const completed = applyCommand(cooking, prepareCommand);
    expect(applyCommand(completed, prepareCommand, getTime(14))).toBe(completed);
  });

  it('changes nothing for an unknown step', () => {
    expect(applyCommand(cooking, { ...prepareCommand, stepId: 'unknown' })).toBe(cooking);
  });

  it('changes nothing once cooking has stopped', () => {
    const stopped = stopCooking(cooking, OVENS, { now: PREPARE_AT });
    expect(applyCommand(stopped, prepareCommand)).toBe(stopped);
  });

  it.each([0, 90])('does not shorten a roast %d minutes after it went in', (elapsedMin) => {
    const issuedAt = getStepStart(cooking, 'Roast the turkey') + elapsedMin * MINUTE_MS;
    expect(applyCommand(cooking, createDoneCommand(cooking, 'Roast the turkey', issuedAt))).toBe(cooking);
  });

  it('does not delay dinner for a punctual check that is delivered late', () => {
    const completed = applyCommand(cooking, createDoneCommand(cooking, 'Check the turkey', CHECK_AT), getTime(15, 40));
    expect(getStepByTitle(completed, 'Check the turkey').doneAt).toBe(CHECK_AT);
    expect(completed.serveAt).toBe(THANKSGIVING_SERVE_AT);
  });

  it('delays the rest of the roast for a check that passed late', () => {
    const completed = applyCommand(cooking, createDoneCommand(cooking, 'Check the turkey', CHECK_AT + 20 * MINUTE_MS));
    expect(getStepStart(completed, 'Rest the turkey')).toBe(CHECK_AT + 20 * MINUTE_MS);
  });

  it('does not pass a check that the cook has extended since', () => {
    const command = createDoneCommand(cooking, 'Check the turkey', CHECK_AT);
    const extended = extendStep(cooking, OVENS, { stepId: command.stepId, minutes: 10, now: CHECK_AT + MINUTE_MS });
    expect(applyCommand(extended, command, getTime(15, 30))).toBe(extended);
  });

  it('does not complete a step that waits for a check', () => {
    expect(applyCommand(cooking, createDoneCommand(cooking, 'Carve the turkey', getTime(15, 40)))).toBe(cooking);
  });

  it('keeps the alarm of a step that was pushed back while the watch was out of reach', () => {
    const pushed = pushBackDinner(cooking, OVENS, { serveAt: getTime(17), now: getTime(10) });
    expect(applyCommand(pushed, prepareCommand, getTime(11, 30))).toBe(pushed);
  });

  it('moves no time when the plan has changed since the command was issued', () => {
    const command = createDoneCommand(cooking, 'Check the turkey', CHECK_AT + 20 * MINUTE_MS);
    const pushed = pushBackDinner(cooking, OVENS, { serveAt: getTime(17), now: CHECK_AT + 25 * MINUTE_MS });
    const completed = applyCommand(pushed, command, getTime(15, 30));
    expect(completed.dishes).toBe(pushed.dishes);
    expect(completed.progress.steps[command.stepId]).toEqual({
      ...pushed.progress.steps[command.stepId],
      doneAt: command.issuedAt,
    });
  });

  it('does not complete a future step for a device whose clock is ahead', () => {
    expect(applyCommand(cooking, prepareCommand, getTime(10))).toBe(cooking);
  });

  it('does not let a helper complete the host’s step', () => {
    const copy = { ...cooking, membership: { helperId: 'sam', appliances: OVENS } };
    expect(applyCommand(copy, prepareCommand)).toBe(copy);
  });
});
