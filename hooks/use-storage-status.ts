import { useAtom, useAtomValue, useStore } from 'jotai';

import type { UnreadableRecord } from '@/store/storage/launch-snapshot';
import {
  flushWrites,
  hasFailedWritesAtom,
  refusalMessageAtom,
  unreadableRecordsAtom,
} from '@/store/storage/persistence';

export type StorageStatus = {
  /** Some changes exist only in memory. They are retried every few seconds. */
  hasFailedWrites: boolean;
  retryWrites(): void;
  unreadableRecords: UnreadableRecord[];
  refusalMessage: string | null;
  dismissRefusal(): void;
};

export function useStorageStatus(): StorageStatus {
  const store = useStore();
  const hasFailedWrites = useAtomValue(hasFailedWritesAtom);
  const unreadableRecords = useAtomValue(unreadableRecordsAtom);
  const [refusalMessage, setRefusalMessage] = useAtom(refusalMessageAtom);
  return {
    hasFailedWrites,
    retryWrites: () => void flushWrites(store),
    unreadableRecords,
    refusalMessage,
    dismissRefusal: () => setRefusalMessage(null),
  };
}
