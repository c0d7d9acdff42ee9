import { createStore } from 'jotai';

import type { Services } from '@/services/services';

import { type AppStore, providedServicesAtom } from './app-store';
import { loadDinners } from './dinners';
import { refreshLocale } from './locale';
import { launchSnapshotAtom, readLaunchSnapshot } from './storage/launch-snapshot';
import { hasFailedWritesAtom, writeQueueAtom } from './storage/persistence';

/** Loads all stored data. Rejects when the keys cannot be listed, since a write could then overwrite unseen data. */
export async function openStore(services: Services): Promise<AppStore> {
  const store = createStore();
  store.set(providedServicesAtom, services);
  store.set(launchSnapshotAtom, await readLaunchSnapshot(services.storage));
  store.get(writeQueueAtom).subscribe((hasFailedWrites) => store.set(hasFailedWritesAtom, hasFailedWrites));
  refreshLocale(store);
  loadDinners(store);
  return store;
}
