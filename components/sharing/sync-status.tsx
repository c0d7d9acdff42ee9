import type { ReactElement } from 'react';

import type { Dinner } from '@/lib/model';

import { HelperStatus } from './helper-status';
import { HostStatus } from './host-status';

/** How a shared dinner stands with the other phones. It renders nothing for a dinner that is not shared. */
export function SyncStatus({ dinner }: { dinner: Dinner }): ReactElement {
  return dinner.membership ? <HelperStatus dinner={dinner} /> : <HostStatus dinner={dinner} />;
}
