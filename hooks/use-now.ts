import { useSyncExternalStore } from 'react';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import { useServices } from './use-services';

const RESOLUTIONS_MS = { second: SECOND_MS, minute: MINUTE_MS };

/** The time, rounded down to `resolution`. The caller renders again when it changes, so call it in a leaf component. */
export function useNow(resolution: keyof typeof RESOLUTIONS_MS): number {
  const { clock } = useServices();
  const resolutionMs = RESOLUTIONS_MS[resolution];
  return useSyncExternalStore(clock.subscribe, () => Math.floor(clock.now() / resolutionMs) * resolutionMs);
}
