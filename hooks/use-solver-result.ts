import { useEffect, useState } from 'react';

import type { Plan } from '@/lib/model';
import type { ResolveOptions } from '@/lib/scheduling';

import { useResolveOptions } from './use-resolve-options';

/** Lets the caller's loading state reach the screen before the solver blocks the thread. */
const PAINT_DELAY_MS = 50;

/** `plans` are the current plan and the proposed ones. The result is valid until one of their steps starts. */
export type Solve<Result> = (options: Required<ResolveOptions>) => { result: Result; plans: Plan[] };

type Solution<Result> = { solve: Solve<Result>; remedyKey: string; result: Result; expiresAt: number };

function findNextStart(plans: Plan[], now: number): number {
  return Math.min(...plans.map(({ steps }) => steps.find((step) => step.plannedStart > now)?.plannedStart ?? Infinity));
}

/** Runs a memoized `solve` after the render, and again only when it or its result is outdated. `undefined` meanwhile. */
export function useSolverResult<Result>(solve: Solve<Result>, isEnabled = true): Result | undefined {
  const options = useResolveOptions();
  const [solution, setSolution] = useState<Solution<Result>>();
  const remedyKey = options.allowedRemedies.join();
  const isValid = solution?.solve === solve && solution.remedyKey === remedyKey && options.now < solution.expiresAt;

  useEffect(() => {
    if (isValid || !isEnabled) return;
    const timer = setTimeout(() => {
      const { result, plans } = solve(options);
      setSolution({ solve, remedyKey, result, expiresAt: findNextStart(plans, options.now) });
    }, PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isValid, isEnabled, solve, options, remedyKey]);

  return isValid ? solution.result : undefined;
}
