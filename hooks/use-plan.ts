import { useAtomValue } from 'jotai';

import type { Plan } from '@/lib/model';
import { getPlanAtom } from '@/store/plans';

/** `undefined` when no dinner has `dinnerId`. */
export function usePlan(dinnerId: string): Plan | undefined {
  return useAtomValue(getPlanAtom(dinnerId));
}
