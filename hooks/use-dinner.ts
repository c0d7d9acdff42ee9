import { useAtomValue } from 'jotai';

import type { Dinner } from '@/lib/model';
import { getDinnerAtom } from '@/store/dinners';

/** `undefined` when no dinner has `dinnerId`, such as after a deletion. */
export function useDinner(dinnerId: string): Dinner | undefined {
  return useAtomValue(getDinnerAtom(dinnerId));
}
