import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import type { Helper } from '@/lib/model';

import { formatHelperNames } from './helper-names';

/** A phone that is asleep keeps its old alarms, so the host sees who has not confirmed a change. */
export function OutdatedHelpersBanner({ helpers }: { helpers: Helper[] }): ReactElement {
  return (
    <Banner
      tone="info"
      icon="phone"
      title={`Waiting for ${formatHelperNames(helpers)}`}
      message="Their alarms are out of date, so changed steps ring on this phone too. Ask them to open Ovenbell."
    />
  );
}
