import { createSampleDinner } from '@/dev/sample-dinners';
import { startCooking } from '@/lib/cooking';
import { DEFAULT_OVEN, type Dinner, moveServingTime } from '@/lib/model';
import { buildPlan } from '@/lib/scheduling';
import { addCalendarDays, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { startApp } from '@/test/start-app';
import { THANKSGIVING_SERVE_AT } from '@/test/times';

import type { AppStore } from './app-store';
import { applyDinnerEdit, changeDinner, getUndoLabelAtom, undoLastChange } from './dinner-actions';
import { getDinnerAtom } from './dinners';
import { getPlanAtom } from './plans';
import { updateSettings } from './settings-actions';

const draft = createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT);
const helperCopy = { ...draft, membership: { helperId: 'helper', appliances: [DEFAULT_OVEN] } };
const { id } = draft;
const draftSteps = buildPlan(draft, [DEFAULT_OVEN]).steps;
const roastStep = draftSteps.find((step) => step.kind === 'recipe' && step.location === 'oven')!;

const setGuests = (guests: number) => (dinner: Dinner) => ({ ...dinner, guests });
const getGuests = (store: AppStore) => store.get(getDinnerAtom(id))?.guests;
const getRoastStart = (store: AppStore) =>
  store.get(getPlanAtom(id))?.steps.find((step) => step.id === roastStep.id)?.plannedStart;

function startWhileRoasting() {
  const dinner = startCooking(draft, [DEFAULT_OVEN], { now: draftSteps[0]!.plannedStart });
  return startApp({ dinners: [dinner], now: roastStep.plannedStart + 5 * MINUTE_MS });
}

describe('applyDinnerEdit', () => {
  it('leaves a started step where it is', async () => {
    const { store } = await startWhileRoasting();
    applyDinnerEdit(store, id, (dinner) => moveServingTime(dinner, dinner.serveAt + HOUR_MS));
    expect(store.get(getDinnerAtom(id))?.serveAt).toBe(draft.serveAt + HOUR_MS);
    expect(getRoastStart(store)).toBe(roastStep.plannedStart);
  });

  it("refuses an edit to a helper's copy", async () => {
    const { store } = await startApp({ dinners: [helperCopy] });
    expect(applyDinnerEdit(store, id, setGuests(2))).toMatchObject({ status: 'refused', reason: 'readOnly' });
    expect(getGuests(store)).toBe(draft.guests);
  });

  it('refuses an edit to a deleted dinner', async () => {
    const { store } = await startApp();
    expect(applyDinnerEdit(store, id, setGuests(2))).toMatchObject({ status: 'refused', reason: 'missing' });
  });
});

describe('undoLastChange', () => {
  it('reverts labelled changes one at a time, latest first', async () => {
    const { store } = await startWhileRoasting();
    applyDinnerEdit(store, id, setGuests(2), { undoLabel: 'Two guests' });
    applyDinnerEdit(store, id, setGuests(3), { undoLabel: 'Three guests' });

    undoLastChange(store, id);
    expect([getGuests(store), store.get(getUndoLabelAtom(id))]).toEqual([2, 'Two guests']);
    undoLastChange(store, id);
    expect([getGuests(store), store.get(getUndoLabelAtom(id))]).toEqual([draft.guests, null]);
  });

  it('never discards a later change that has no label', async () => {
    const { store } = await startApp({ dinners: [draft] });
    applyDinnerEdit(store, id, setGuests(2), { undoLabel: 'Two guests' });
    changeDinner(store, id, setGuests(3));
    applyDinnerEdit(store, id, setGuests(4), { undoLabel: 'Four guests' });

    undoLastChange(store, id);
    undoLastChange(store, id);
    expect(getGuests(store)).toBe(3);
  });
});

describe('updateSettings', () => {
  const appliances = [{ ...DEFAULT_OVEN, ovenType: 'convection' as const }];

  it('replans a draft for a new oven type', async () => {
    const { store } = await startApp({ dinners: [draft] });
    updateSettings(store, { appliances });
    expect(getRoastStart(store)).toBeGreaterThan(roastStep.plannedStart);
  });

  it('leaves a started step where it is when the oven type changes', async () => {
    const { store } = await startWhileRoasting();
    updateSettings(store, { appliances });
    expect(getRoastStart(store)).toBe(roastStep.plannedStart);
  });

  it('does not revive a dinner that was left in Cook Mode a week ago', async () => {
    const { store, services } = await startWhileRoasting();
    const dinner = store.get(getDinnerAtom(id));
    services.clock.setTime(addCalendarDays(draft.serveAt, 7));
    updateSettings(store, { appliances });
    expect(store.get(getDinnerAtom(id))).toBe(dinner);
  });

  it("applies the dinner edit to the host's own dinners only", async () => {
    const ownDinner = createSampleDinner('easter', THANKSGIVING_SERVE_AT);
    const { store } = await startApp({ dinners: [helperCopy, ownDinner] });
    updateSettings(store, { appliances }, setGuests(2));
    expect([getGuests(store), store.get(getDinnerAtom(ownDinner.id))?.guests]).toEqual([draft.guests, 2]);
  });
});
