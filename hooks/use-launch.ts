import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { openStore } from '@/store/open-store';
import { startOutputs } from '@/store/outputs';

type Launch = { status: 'loading' } | { status: 'failed'; retryLaunch(): void } | { status: 'ready'; store: AppStore };

/** Opens the store, and runs the output subscribers for as long as the caller is mounted. */
export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });

  useEffect(() => {
    function loadStore(): void {
      openStore(services).then(
        (store) => setLaunch({ status: 'ready', store }),
        () => setLaunch({ status: 'failed', retryLaunch: loadStore })
      );
    }
    loadStore();
  }, [services]);

  useEffect(() => (launch.status === 'ready' ? startOutputs(launch.store) : undefined), [launch]);

  return launch;
}
