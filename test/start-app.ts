import { setImmediate } from 'node:timers';

import { type AppSetup, seedStorage } from '@/dev/app-setup';
import type { AppStore } from '@/store/app-store';
import { openStore } from '@/store/open-store';
import { startOutputs } from '@/store/outputs';

import { createFakeServices, type FakeServices } from './fakes/services';

export type TestSetup = AppSetup & {
  /** Replaces fakes, such as with a service that two app instances share. */
  services?: Partial<FakeServices>;
};

export type RunningApp = { services: FakeServices; store: AppStore; stop(): void };

const stopFunctions = new Set<() => void>();

afterEach(() => stopFunctions.forEach((stopApp) => stopApp()));

/** Resolves once every promise chain that needs no timer has finished. It works under fake timers too. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the store and its output subscribers without any screen. A test can run several instances at once. */
export async function startApp(setup: TestSetup = {}): Promise<RunningApp> {
  const services = { ...createFakeServices(setup), ...setup.services };
  await seedStorage(services, setup);
  const store = await openStore(services);
  const stopOutputs = startOutputs(store);

  function stopApp() {
    if (stopFunctions.delete(stopApp)) stopOutputs();
  }
  stopFunctions.add(stopApp);

  await flushPromises();
  return { services, store, stop: stopApp };
}

/** Starts a new instance on the same storage and other services. */
export async function restartApp(app: RunningApp): Promise<RunningApp> {
  await flushPromises();
  app.stop();
  return startApp({ services: app.services });
}
