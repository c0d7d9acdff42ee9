import type { Command, Snapshot } from '@/lib/snapshot';
import { createListeners } from '@/services/listeners';
import type { Surfaces } from '@/services/surfaces/surfaces';

type SurfacesStandIn = Surfaces & {
  snapshot: Snapshot | null;
  publishCount: number;
  /** Makes `publish` reject. */
  isFailing: boolean;
  commandTexts: string[];
  /** Queues a command as the watch or Siri would. A string is queued as it is. */
  enqueueCommand(command: Command | string): void;
};

/** Keeps the latest snapshot and the command queue in memory. */
export function createSurfacesStandIn(): SurfacesStandIn {
  const listeners = createListeners();
  const surfaces: SurfacesStandIn = {
    snapshot: null,
    publishCount: 0,
    isFailing: false,
    commandTexts: [],
    async publish(snapshot) {
      if (surfaces.isFailing) throw new Error('publish failed, because isFailing is set.');
      surfaces.snapshot = snapshot;
      surfaces.publishCount += 1;
    },
    listCommands: async () => surfaces.commandTexts,
    async removeCommands(commandTexts) {
      surfaces.commandTexts = surfaces.commandTexts.filter((text) => !commandTexts.includes(text));
    },
    subscribeToCommands: listeners.subscribe,
    enqueueCommand(command) {
      const text = typeof command === 'string' ? command : JSON.stringify(command);
      surfaces.commandTexts = [...surfaces.commandTexts, text];
      listeners.emit();
    },
  };
  return surfaces;
}
