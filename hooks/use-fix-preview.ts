import { useCallback } from 'react';

import { describeChanges, type DishChange, findHelp, type Help } from '@/lib/fixes';
import type { Dinner } from '@/lib/model';
import { buildPlan, type Resolution, resolveAllClashes } from '@/lib/scheduling';

import { useDinnerAppliances } from './use-dinner-appliances';
import { useHourCycle } from './use-hour-cycle';
import { type Solve, useSolverResult } from './use-solver-result';

export type FixPreview = { resolution: Resolution; changes: DishChange[]; helps: Help[] };

/** What Fix everything would do to `dinner`; `undefined` until the solver has run. */
export function useFixPreview(dinner: Dinner): FixPreview | undefined {
  const appliances = useDinnerAppliances(dinner);
  const hourCycle = useHourCycle();
  const solve = useCallback<Solve<FixPreview>>(
    (options) => {
      const resolution = resolveAllClashes(dinner, appliances, options);
      const changes = describeChanges(dinner, resolution.dinner, appliances, hourCycle);
      return {
        result: { resolution, changes, helps: findHelp(resolution, appliances, options) },
        plans: [buildPlan(dinner, appliances), buildPlan(resolution.dinner, appliances)],
      };
    },
    [dinner, appliances, hourCycle]
  );
  return useSolverResult(solve);
}
