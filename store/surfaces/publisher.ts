import { MINUTE_MS } from '@/lib/time';

import { servicesAtom, type AppStore } from '../app-store';
import { dinnersAtom } from '../dinners';
import { isUnlockedAtom } from '../entitlement';
import { hourCycleAtom, timeZoneAtom } from '../locale';
import { appliancesAtom } from '../settings';
import { flushWrites } from '../storage/persistence';
import { applyCommands } from './commands';
import { buildCurrentSnapshot } from './snapshot';

const RETRY_DELAY_MS = MINUTE_MS;

/** Applies queued commands and publishes the snapshot: at launch, on resume, after a change and when a frame ends. */
export function startSurfacePublisher(store: AppStore): () => void {
  const { clock, lifecycle, surfaces } = store.get(servicesAtom);
  let publishedJson = '';
  let builtAt = clock.now();
  let nextPassAt = Infinity;
  let lastPass = Promise.resolve();
  let isPassQueued = false;

  async function publishSnapshot(): Promise<void> {
    const snapshot = buildCurrentSnapshot(store);
    builtAt = clock.now();
    const json = JSON.stringify(snapshot);
    nextPassAt = snapshot.frames[1]?.startAt ?? Infinity;
    if (json === publishedJson) return;
    publishedJson = json;
    await surfaces.publish(snapshot);
  }

  async function runPass(): Promise<void> {
    isPassQueued = false;
    try {
      const commandTexts = await surfaces.listCommands();
      applyCommands(store, commandTexts);
      await publishSnapshot();
      // A command leaves the queue only once its result is stored, so a crash in between loses nothing.
      if (commandTexts.length > 0 && (await flushWrites(store))) await surfaces.removeCommands(commandTexts);
    } catch {
      publishedJson = '';
      nextPassAt = clock.now() + RETRY_DELAY_MS;
    }
  }

  function requestPass(): void {
    if (isPassQueued) return;
    isPassQueued = true;
    lastPass = lastPass.then(runPass);
  }

  const sources = [dinnersAtom, appliancesAtom, hourCycleAtom, timeZoneAtom, isUnlockedAtom];
  const subscriptions = [
    ...sources.map((source) => store.sub(source, requestPass)),
    surfaces.subscribeToCommands(requestPass),
    lifecycle.subscribeToResume(() => {
      // The system may have ended the Live Activity, so an unchanged snapshot is published too.
      publishedJson = '';
      requestPass();
    }),
    clock.subscribe(() => {
      // A snapshot has no frame for the time before it was built, which a clock that is set back reaches.
      const isOutdated = clock.now() >= nextPassAt || clock.now() < builtAt;
      if (isOutdated && lifecycle.isActive()) requestPass();
    }),
  ];
  requestPass();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
