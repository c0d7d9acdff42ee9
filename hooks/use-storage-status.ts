import { useAtom, useAtomValue, useStore } from 'jotai';

import { flushWrites, hasFailedWritesAtom, refusalMessageAtom } from '@/store/storage/persistence';

type StorageStatus = {
  /** Some changes exist only in memory. They are retried every few seconds. */
  hasFailedWrites: boolean;
  retryWrites(): void;
  refusalMessage: string | null;
  dismissRefusal(): void;
};

export function useStorageStatus(): StorageStatus {
  const store = useStore();
  const hasFailedWrites = useAtomValue(hasFailedWritesAtom);
  const [refusalMessage, setRefusalMessage] = useAtom(refusalMessageAtom);
  return {
    hasFailedWrites,
    retryWrites: () => void flushWrites(store),
    refusalMessage,
    dismissRefusal: () => setRefusalMessage(null),
  };
}
