import * as z from 'zod/mini';

import { settingsSchema } from '@/lib/model';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';

import type { AppSetup } from './app-setup';
import type { AdjustableClock } from './stand-ins/clock';

export type DevSetup = AppSetup & {
  /** Time passes only through `clock.advance` and `clock.setTime`. */
  isClockFrozen?: boolean;
  isDevPanelHidden?: boolean;
  hasSampleDinners?: boolean;
  /** The system's text size, such as 2 for 200%. Browser only. */
  fontScale?: number;
};

declare global {
  /** Set by Playwright before the page loads. */
  var ovenbellSetup: DevSetup | undefined;
  /** For Playwright and the debugger's console; set once the app has started. */
  var ovenbell: { clock: AdjustableClock; services: Services; store: AppStore };
}

/** Reads a query such as `?now=2027-11-25T13:00&frozen&samples&unlocked&offline&appearance=dark&fontScale=2`. */
export function parseSetupQuery(query: string): DevSetup {
  const parameters = new URLSearchParams(query);
  const now = Date.parse(parameters.get('now') ?? '');
  return {
    now: Number.isNaN(now) ? undefined : now,
    isClockFrozen: parameters.has('frozen'),
    hasSampleDinners: parameters.has('samples'),
    fontScale: Number(parameters.get('fontScale')) || undefined,
    isUnlocked: parameters.has('unlocked'),
    isOnline: !parameters.has('offline'),
    settings: z
      .partial(z.pick(settingsSchema, { appearance: true, season: true }))
      .safeParse(Object.fromEntries(parameters)).data,
  };
}
