import * as z from 'zod/mini';

import { flushPromises, restartApp, startApp } from '@/test/start-app';

import { unreadableRecordsAtom } from './persistence';
import { createStoredAtom } from './stored-atom';

const countAtom = createStoredAtom('count', z.number(), 1);
const NEWER_RECORD = '{"version":2,"data":{"total":7}}';

it('reads as the default while nothing is stored', async () => {
  const { store } = await startApp();
  expect(store.get(countAtom)).toBe(1);
});

it('keeps a value across a restart', async () => {
  const app = await startApp();
  app.store.set(countAtom, (count) => count + 4);
  expect((await restartApp(app)).store.get(countAtom)).toBe(5);
});

it('keeps a stored null apart from the default', async () => {
  const nameAtom = createStoredAtom('name', z.nullable(z.string()), 'default');
  const app = await startApp();
  app.store.set(nameAtom, null);
  expect((await restartApp(app)).store.get(nameAtom)).toBeNull();
});

it('writes nothing when the value is unchanged', async () => {
  const { store, services } = await startApp();
  store.set(countAtom, 1);
  await flushPromises();
  expect(services.storage.writtenKeys).not.toContain('count');
});

it('refuses a value that fails its schema', async () => {
  const { store } = await startApp();
  expect(store.set(countAtom, Infinity)).toMatchObject({ status: 'refused', reason: 'invalid' });
  expect(store.get(countAtom)).toBe(1);
});

it('reports an unreadable record and reads as the default', async () => {
  const { store } = await startApp({ records: { count: NEWER_RECORD } });
  store.sub(countAtom, () => {});
  expect(store.get(countAtom)).toBe(1);
  expect(store.get(unreadableRecordsAtom)).toEqual([{ key: 'count', reason: 'newerVersion' }]);
});

it('saves a change without overwriting the unreadable record', async () => {
  const app = await startApp({ records: { count: NEWER_RECORD } });
  app.store.set(countAtom, 3);
  const { store, services } = await restartApp(app);
  expect(store.get(countAtom)).toBe(3);
  expect(services.storage.records.get('count')).toBe(NEWER_RECORD);
});

it('shares no value between two app instances', async () => {
  const [first, second] = [await startApp(), await startApp()];
  first.store.set(countAtom, 2);
  expect(second.store.get(countAtom)).toBe(1);
});
