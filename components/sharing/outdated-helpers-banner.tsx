import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import type { Helper } from '@/lib/model';
import { joinWords } from '@/lib/text';

/** A phone that is asleep keeps its old alarms, so the host sees who has not confirmed a change. */
export function OutdatedHelpersBanner({ helpers }: { helpers: Helper[] }): ReactElement {
  return (
    <Banner
      tone="info"
      icon="phone"
      title={`Waiting for ${joinWords(helpers.map((helper) => helper.displayName))}`}
      message="Their alarms are out of date, so changed steps ring on this phone too. Ask them to open Ovenbell."
    />
  );
}
