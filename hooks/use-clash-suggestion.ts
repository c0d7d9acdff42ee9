import { useMemo } from 'react';

import { type ClashSuggestion, suggestClashFix } from '@/lib/fixes';
import type { Clash, Dinner } from '@/lib/model';

import { useDinnerAppliances } from './use-dinner-appliances';
import { useResolveOptions } from './use-resolve-options';

/** Runs the solver, so call it only for a clash that is on screen. */
export function useClashSuggestion(dinner: Dinner, clash: Clash): ClashSuggestion {
  const appliances = useDinnerAppliances(dinner);
  const options = useResolveOptions();
  return useMemo(() => suggestClashFix(dinner, appliances, clash, options), [dinner, appliances, clash, options]);
}
