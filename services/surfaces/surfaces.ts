import type { Snapshot } from '@/lib/snapshot';

import type { Unsubscribe } from '../listeners';

/** The Live Activity, widgets, ongoing notification, voice shortcuts and watch, and the queue that they write to. */
export type Surfaces = {
  /** Replaces what every surface displays. It can start a Live Activity only while the app is in the foreground. */
  publish(snapshot: Snapshot): Promise<void>;
  /** The queued commands as JSON texts. Each stays queued, also across launches, until it is removed. */
  listCommands(): Promise<string[]>;
  removeCommands(commandTexts: string[]): Promise<void>;
  /** Calls `onCommand` when a command is queued while JavaScript is running. */
  subscribeToCommands(onCommand: () => void): Unsubscribe;
};
