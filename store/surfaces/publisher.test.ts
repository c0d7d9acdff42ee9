import { pushBackDinner } from '@/lib/cooking';
import { START_COOKING_TIMEOUT_MS } from '@/lib/snapshot';
import { MINUTE_MS } from '@/lib/time';
import { createFakeServices } from '@/test/fakes/services';
import { createCookingThanksgiving, getStepByTitle, getStepStart } from '@/test/fixtures/cooking';
import { createDoneCommand } from '@/test/fixtures/surfaces';
import { flushPromises, restartApp, startApp, type RunningApp, type TestSetup } from '@/test/start-app';
import { getThanksgivingTime as getTime } from '@/test/times';

import { changeDinner, getUndoLabelAtom, undoLastChange } from '../dinner-actions';
import { deleteDinner, getDinnerAtom, saveDinner } from '../dinners';
import { requestEntitlement } from '../entitlement';
import { refusalMessageAtom } from '../storage/persistence';
import { isStartRequestedAtom } from './commands';

const dinner = createCookingThanksgiving();
const PREPARE_AT = getStepStart(dinner, 'Prepare the turkey');
const doneCommand = createDoneCommand(dinner, 'Prepare the turkey', PREPARE_AT);

function startCookingApp(setup: TestSetup = {}) {
  return startApp({ now: PREPARE_AT, dinners: [dinner], ...setup });
}

function getPublishedCard({ services }: RunningApp) {
  return services.surfaces.snapshot?.frames[0].cards[0];
}

function getDoneAt({ store }: RunningApp) {
  return getStepByTitle(store.get(getDinnerAtom(dinner.id))!, 'Prepare the turkey').doneAt;
}

async function runAndSettle(action: () => unknown) {
  await action();
  await flushPromises();
}

describe('publishing', () => {
  it('publishes at launch', async () => {
    expect(getPublishedCard(await startCookingApp())?.title).toBe('Prepare the turkey');
  });

  it('publishes again when the clock is set back', async () => {
    const app = await startCookingApp({ now: getTime(15) });
    await runAndSettle(() => app.services.clock.setTime(PREPARE_AT));
    expect(getPublishedCard(app)?.title).toBe('Prepare the turkey');
  });

  it('publishes a change', async () => {
    const app = await startCookingApp({ now: getTime(9) });
    await runAndSettle(() =>
      changeDinner(app.store, dinner.id, (current, ovens, now) =>
        pushBackDinner(current, ovens, { serveAt: getTime(17), now })
      )
    );
    expect(getPublishedCard(app)?.detail).toBe('Until 12:14 PM');
  });

  it('publishes the empty state after a deletion', async () => {
    const app = await startCookingApp();
    await runAndSettle(() => deleteDinner(app.store, dinner.id));
    expect(getPublishedCard(app)?.kind).toBe('empty');
  });

  it('publishes the next frame while the app is open', async () => {
    const app = await startCookingApp();
    await runAndSettle(() => app.services.clock.setTime(getTime(12)));
    expect(getPublishedCard(app)?.title).toBe('Roast the turkey');
  });

  it('publishes nothing for a change that no surface displays', async () => {
    const app = await startCookingApp();
    await runAndSettle(() => saveDinner(app.store, { ...dinner, shoppingChecks: { butter: 1 } }));
    expect(app.services.surfaces.publishCount).toBe(1);
  });

  it('publishes an unchanged snapshot on resume, which restarts an ended Live Activity', async () => {
    const app = await startCookingApp();
    await runAndSettle(() => app.services.lifecycle.resume());
    expect(app.services.surfaces.publishCount).toBe(2);
  });

  it('unlocks the watch after the purchase', async () => {
    const app = await startCookingApp();
    expect(app.services.surfaces.snapshot?.isWatchUnlocked).toBe(false);
    await runAndSettle(() => requestEntitlement(app.store, 'purchase'));
    expect(app.services.surfaces.snapshot?.isWatchUnlocked).toBe(true);
  });

  it('retries a failure after a minute', async () => {
    const { surfaces } = createFakeServices();
    surfaces.isFailing = true;
    const app = await startCookingApp({ services: { surfaces } });
    surfaces.isFailing = false;
    await runAndSettle(() => app.services.clock.advance(MINUTE_MS));
    expect(getPublishedCard(app)?.title).toBe('Prepare the turkey');
  });
});

describe('Done from the watch', () => {
  async function startAppWithDone() {
    const app = await startCookingApp();
    await runAndSettle(() => app.services.surfaces.enqueueCommand(doneCommand));
    return app;
  }

  it('advances the phone and the surfaces', async () => {
    const app = await startAppWithDone();
    expect(getDoneAt(app)).toBe(PREPARE_AT);
    expect(getPublishedCard(app)?.title).toBe('Take a break');
  });

  it('leaves the queue and is acknowledged to the watch', async () => {
    const { services } = await startAppWithDone();
    expect(services.surfaces.commandTexts).toEqual([]);
    expect(services.surfaces.snapshot?.handledCommandIds).toEqual([doneCommand.id]);
  });

  it('can be undone on the phone', async () => {
    const app = await startAppWithDone();
    expect(app.store.get(getUndoLabelAtom(dinner.id))).toBe('Done: Prepare the turkey');
  });

  it('is not redone by a replay after an undo and a restart', async () => {
    const app = await startAppWithDone();
    undoLastChange(app.store, dinner.id);
    const restarted = await restartApp(app);
    await runAndSettle(() => restarted.services.surfaces.enqueueCommand(doneCommand));
    expect(getDoneAt(restarted)).toBeNull();
  });

  it('is applied at launch when it was queued while the app was closed', async () => {
    const { surfaces } = createFakeServices();
    surfaces.enqueueCommand(doneCommand);
    expect(getDoneAt(await startCookingApp({ now: getTime(13), services: { surfaces } }))).toBe(PREPARE_AT);
  });

  it('stays queued until its result has been stored', async () => {
    const app = await startCookingApp();
    app.services.storage.isFailing = true;
    await runAndSettle(() => app.services.surfaces.enqueueCommand(doneCommand));
    app.stop();
    app.services.storage.isFailing = false;
    expect(getDoneAt(await restartApp(app))).toBe(PREPARE_AT);
  });

  it('is discarded silently for a deleted dinner', async () => {
    const { services, store } = await startCookingApp();
    await runAndSettle(() => services.surfaces.enqueueCommand({ ...doneCommand, dinnerId: 'deleted' }));
    expect(services.surfaces.commandTexts).toEqual([]);
    expect(store.get(refusalMessageAtom)).toBeNull();
  });
});

it('removes an unreadable command from the queue', async () => {
  const { services } = await startCookingApp();
  await runAndSettle(() => services.surfaces.enqueueCommand('{"type":"unknown"}'));
  expect(services.surfaces.commandTexts).toEqual([]);
});

it.each([
  [START_COOKING_TIMEOUT_MS, true],
  [START_COOKING_TIMEOUT_MS + 1, false],
])('sets the start request of a command that is %d ms old to %s', async (ageMs, expected) => {
  const { services, store } = await startCookingApp();
  await runAndSettle(() =>
    services.surfaces.enqueueCommand({ id: 'start', type: 'startCooking', issuedAt: PREPARE_AT - ageMs })
  );
  expect(store.get(isStartRequestedAtom)).toBe(expected);
});
