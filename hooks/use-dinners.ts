import { useAtomValue } from 'jotai';

import type { Dinner } from '@/lib/model';
import { dinnersAtom } from '@/store/dinners';

/** Every dinner, ordered by serving time. */
export function useDinners(): Dinner[] {
  return useAtomValue(dinnersAtom);
}
