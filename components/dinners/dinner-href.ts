import type { Href } from 'expo-router';

import type { Dinner } from '@/lib/model';

/** A host opens the menu. A helper cannot edit it, so their copy opens on the Timeline. */
export function getDinnerHref({ id, membership }: Dinner): Href {
  return membership ? `/dinner/${id}/timeline` : `/dinner/${id}`;
}
