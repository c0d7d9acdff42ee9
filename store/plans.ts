import { atom } from 'jotai';

import { getDinnerAppliances, type Plan } from '@/lib/model';
import { buildPlan } from '@/lib/scheduling';

import { getDinnerAtom } from './dinners';
import { timeZoneAtom } from './locale';
import { memoizeById } from './memoize-by-id';
import { appliancesAtom } from './settings';

/** Built on first read, and again only after a change to that dinner, the appliances or the time zone. */
export const getPlanAtom = memoizeById((dinnerId) =>
  atom((get): Plan | undefined => {
    const dinner = get(getDinnerAtom(dinnerId));
    // Day-before steps are scheduled by local time.
    get(timeZoneAtom);
    return dinner && buildPlan(dinner, getDinnerAppliances(dinner, get(appliancesAtom)));
  })
);
