import { useCallback } from 'react';

import type { Dinner } from '@/lib/model';
import { buildPlan } from '@/lib/scheduling';
import { type LateStartChoice, listLateStartChoices } from '@/lib/timeline';

import { useDinnerAppliances } from './use-dinner-appliances';
import { type Solve, useSolverResult } from './use-solver-result';

/** The ways to replan a dinner that starts in the past; `undefined` until the solver has run. */
export function useLateStartChoices(dinner: Dinner): LateStartChoice[] | undefined {
  const appliances = useDinnerAppliances(dinner);
  const solve = useCallback<Solve<LateStartChoice[]>>(
    (options) => {
      const choices = listLateStartChoices(dinner, appliances, options);
      const dinners = [dinner, ...choices.map((choice) => choice.dinner)];
      return { result: choices, plans: dinners.map((candidate) => buildPlan(candidate, appliances)) };
    },
    [dinner, appliances]
  );
  return useSolverResult(solve);
}
