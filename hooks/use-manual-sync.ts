import { useStore } from 'jotai';
import { useState } from 'react';

import { syncDinner } from '@/store/sharing/sync-runner';

export function useManualSync(dinnerId: string): { isSyncing: boolean; syncNow(): Promise<void> } {
  const store = useStore();
  const [isSyncing, setIsSyncing] = useState(false);
  return {
    isSyncing,
    async syncNow() {
      setIsSyncing(true);
      await syncDinner(store, dinnerId);
      setIsSyncing(false);
    },
  };
}
