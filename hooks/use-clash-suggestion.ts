import { useCallback } from 'react';

import { type ClashSuggestion, suggestClashFix } from '@/lib/fixes';
import type { Clash, Dinner } from '@/lib/model';
import { buildPlan } from '@/lib/scheduling';

import { useDinnerAppliances } from './use-dinner-appliances';
import { type Solve, useSolverResult } from './use-solver-result';

/** The fix for `clash`; `undefined` until the solver has run, which it does only while `isEnabled`. */
export function useClashSuggestion(dinner: Dinner, clash: Clash, isEnabled: boolean): ClashSuggestion | undefined {
  const appliances = useDinnerAppliances(dinner);
  const solve = useCallback<Solve<ClashSuggestion>>(
    (options) => {
      const result = suggestClashFix(dinner, appliances, clash, options);
      const currentPlan = buildPlan(dinner, appliances);
      return { result, plans: result.kind === 'fix' ? [currentPlan, result.plan] : [currentPlan] };
    },
    [dinner, appliances, clash]
  );
  return useSolverResult(solve, isEnabled);
}
