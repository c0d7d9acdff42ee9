import { useAtomValue } from 'jotai';

import type { HourCycle } from '@/lib/time';
import { hourCycleAtom } from '@/store/locale';

export function useHourCycle(): HourCycle {
  return useAtomValue(hourCycleAtom);
}
