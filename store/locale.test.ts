import { MINUTE_MS } from '@/lib/time';
import { startApp } from '@/test/start-app';

import { hourCycleAtom, timeZoneAtom } from './locale';

it('reads the hour cycle again on resume', async () => {
  const { store, services } = await startApp({ hourCycle: 12 });
  services.locale.hourCycle = 24;
  services.lifecycle.resume();
  expect(store.get(hourCycleAtom)).toBe(24);
});

it('detects a time-zone change within a minute while the app is open', async () => {
  const { store, services } = await startApp();
  services.locale.timeZone = 'America/Chicago';
  services.clock.advance(MINUTE_MS);
  expect(store.get(timeZoneAtom)).toBe('America/Chicago');
});
