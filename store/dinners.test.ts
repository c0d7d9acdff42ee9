import fc from 'fast-check';

import { createSequentialIds } from '@/dev/sequential-ids';
import { createDinner } from '@/lib/model';
import { createFakeServices } from '@/test/fakes/services';
import { flushPromises, restartApp, startApp } from '@/test/start-app';
import { getThanksgivingTime } from '@/test/times';

import { deleteDinner, dinnersAtom, getDinnerAtom, saveDinner } from './dinners';
import { openStore } from './open-store';
import { flushWrites, hasFailedWritesAtom, refusalMessageAtom, unreadableRecordsAtom } from './storage/persistence';
import { MAX_RECORD_BYTES } from './storage/record';

const createId = createSequentialIds('id');
const lunch = createDinner({ name: 'Lunch', serveAt: getThanksgivingTime(12), createId });
const supper = createDinner({ name: 'Supper', serveAt: getThanksgivingTime(19), createId });
const lunchKey = `dinner:${lunch.id}`;

describe('saving', () => {
  it('lists saved dinners by serving time after a restart', async () => {
    const app = await startApp();
    saveDinner(app.store, supper);
    saveDinner(app.store, lunch);
    expect((await restartApp(app)).store.get(dinnersAtom)).toEqual([lunch, supper]);
  });

  it('rewrites only the edited dinner', async () => {
    const { store, services } = await startApp({ dinners: [lunch, supper] });
    services.storage.writtenKeys = [];
    saveDinner(store, { ...lunch, guests: 9 });
    await flushPromises();
    expect(services.storage.writtenKeys.filter((key) => key.startsWith('dinner:'))).toEqual([lunchKey]);
  });

  it('removes a deleted dinner for good', async () => {
    const app = await startApp({ dinners: [lunch, supper] });
    deleteDinner(app.store, lunch.id);
    expect((await restartApp(app)).store.get(dinnersAtom)).toEqual([supper]);
  });

  it('refuses a dinner that Android could not read back, and keeps the previous one', async () => {
    const { store } = await startApp({ dinners: [lunch] });
    const result = saveDinner(store, { ...lunch, name: 'a'.repeat(MAX_RECORD_BYTES) });
    expect(result).toMatchObject({ status: 'refused', reason: 'tooLarge' });
    expect(store.get(refusalMessageAtom)).toMatch(/too large to save/);
    expect(store.get(dinnersAtom)).toEqual([lunch]);
  });
});

describe('a failed write', () => {
  async function startWithFailedEdit() {
    const app = await startApp({ dinners: [lunch] });
    app.services.storage.isFailing = true;
    saveDinner(app.store, { ...lunch, guests: 9 });
    await flushPromises();
    return app;
  }

  it('is reported while the edit stays visible', async () => {
    const { store } = await startWithFailedEdit();
    expect(store.get(hasFailedWritesAtom)).toBe(true);
    expect(store.get(getDinnerAtom(lunch.id))?.guests).toBe(9);
  });

  it('is stored by a manual retry', async () => {
    const app = await startWithFailedEdit();
    app.services.storage.isFailing = false;
    await flushWrites(app.store);
    expect(app.store.get(hasFailedWritesAtom)).toBe(false);
    expect((await restartApp(app)).store.get(getDinnerAtom(lunch.id))?.guests).toBe(9);
  });

  it('loses only its own edit when the app is terminated during any write', async () => {
    const edits = fc.array(fc.constantFrom(lunch, supper), { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(edits, async (editedDinners) => {
      const app = await startApp({ dinners: [lunch, supper] });
      let expected = app.store.get(dinnersAtom);
      for (const [index, dinner] of editedDinners.entries()) {
        expected = app.store.get(dinnersAtom);
        if (index === editedDinners.length - 1) app.services.storage.setItem = () => new Promise(() => {});
        saveDinner(app.store, { ...dinner, guests: 10 + index });
        await flushPromises();
      }
      expect((await openStore(app.services)).get(dinnersAtom)).toEqual(expected);
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe.each([
  ['damaged', '{"version":1,"data":{"id":'],
  ['damaged', JSON.stringify({ version: 1, data: { ...lunch, serveAt: 1e20 } })],
  ['newerVersion', JSON.stringify({ version: 99, data: lunch })],
])('a record that is unreadable as %s', (reason, text) => {
  const setup = { records: { [lunchKey]: text }, dinners: [supper] };

  it('is reported and hides no other dinner', async () => {
    const { store } = await startApp(setup);
    expect(store.get(unreadableRecordsAtom)).toEqual([{ key: lunchKey, reason }]);
    expect(store.get(dinnersAtom)).toEqual([supper]);
  });

  it('is untouched when a dinner with its id is saved', async () => {
    const app = await startApp(setup);
    saveDinner(app.store, lunch);
    const { store, services } = await restartApp(app);
    expect(store.get(dinnersAtom)).toEqual([lunch, supper]);
    expect(services.storage.records.get(lunchKey)).toBe(text);
  });

  it('is untouched when a dinner with its id is deleted', async () => {
    const app = await startApp({ ...setup, dinners: [lunch] });
    deleteDinner(app.store, lunch.id);
    const { store, services } = await restartApp(app);
    expect(store.get(dinnersAtom)).toEqual([]);
    expect(services.storage.records.get(lunchKey)).toBe(text);
  });
});

describe('a failed read', () => {
  it('of one row hides no other dinner', async () => {
    const { services } = await startApp({ dinners: [lunch, supper] });
    const getItem = services.storage.getItem;
    services.storage.getItem = (key) => (key === lunchKey ? Promise.reject(new Error('Row too big')) : getItem(key));
    const store = await openStore(services);
    expect(store.get(dinnersAtom)).toEqual([supper]);
    expect(store.get(unreadableRecordsAtom)).toEqual([{ key: lunchKey, reason: 'damaged' }]);
  });

  it('of the key list fails the launch instead of starting empty', async () => {
    const services = createFakeServices();
    services.storage.getAllKeys = () => Promise.reject(new Error('database is locked'));
    await expect(openStore(services)).rejects.toThrow('database is locked');
  });
});
