import { pushBackDinner } from '@/lib/cooking';
import { findDinnerChangeFeature } from '@/lib/entitlement';
import { type ClashFix, ignoreClash, restoreClash, suggestClashFix } from '@/lib/fixes';
import type { Clash, Dinner } from '@/lib/model';
import { type Resolution, resolveAllClashes } from '@/lib/scheduling';
import { formatTime } from '@/lib/time';
import type { SaveResult } from '@/store/storage/persistence';

import { useDinnerActions } from './use-dinner-actions';
import { useDinnerAppliances } from './use-dinner-appliances';
import { useFeatureGate } from './use-feature-gate';
import { useHourCycle } from './use-hour-cycle';
import { useResolveOptions } from './use-resolve-options';
import { useToast } from './use-toast';
import { useUndo } from './use-undo';

export const FIX_UNDO_LABEL = 'Clash fix';

type FixActions = {
  applyFix(fix: ClashFix): void;
  applyResolution(resolution: Resolution): void;
  /** Pushes back a dinner that is cooking, and fixes its clashes at the new time. */
  serveLater(serveAt: number): void;
  ignoreClash(clash: Clash): void;
  restoreClash(clash: Clash): void;
};

/** The changes that deal with the clashes of `dinner`. A fix is announced in a toast with Undo. */
export function useFixActions(dinner: Dinner): FixActions {
  const { editDinner, changeDinner } = useDinnerActions();
  const { runIfUnlocked } = useFeatureGate();
  const { undoLastChange } = useUndo(dinner.id);
  const { showToast } = useToast();
  const appliances = useDinnerAppliances(dinner);
  const options = useResolveOptions();
  const hourCycle = useHourCycle();

  function announceFix(result: SaveResult, message: string): void {
    if (result.status === 'saved') showToast({ message, onUndo: undoLastChange });
  }

  /** While cooking, an edit receives a pinned copy of `dinner`, on which `solve` repeats the previewed change. */
  function savePreview(preview: Dinner, solve: (current: Dinner) => Dinner, message: string): void {
    runIfUnlocked(findDinnerChangeFeature(dinner, preview), () => {
      const applyPreview = (current: Dinner): Dinner => (current === dinner ? preview : solve(current));
      announceFix(editDinner(dinner.id, applyPreview, { undoLabel: FIX_UNDO_LABEL }), message);
    });
  }

  function resolveClashes(current: Dinner): Dinner {
    return resolveAllClashes(current, appliances, options).dinner;
  }

  function fixClash(current: Dinner, clash: Clash): Dinner {
    const suggestion = suggestClashFix(current, appliances, clash, options);
    return suggestion.kind === 'fix' ? suggestion.dinner : current;
  }

  return {
    applyFix: (fix) => savePreview(fix.dinner, (current) => fixClash(current, fix.clash), 'Clash fixed.'),
    applyResolution: ({ dinner: preview, unresolvedClashes }) =>
      savePreview(preview, resolveClashes, unresolvedClashes.length === 0 ? 'All clashes fixed.' : 'Plan updated.'),
    serveLater: (serveAt) =>
      announceFix(
        changeDinner(
          dinner.id,
          (current, _, now) => resolveClashes(pushBackDinner(current, appliances, { serveAt, now })),
          { undoLabel: FIX_UNDO_LABEL }
        ),
        `Dinner is now at ${formatTime(serveAt, hourCycle)}.`
      ),
    ignoreClash: ({ id }) =>
      void editDinner(dinner.id, (current) => ignoreClash(current, id), { undoLabel: 'Ignored a clash' }),
    restoreClash: ({ id }) => void editDinner(dinner.id, (current) => restoreClash(current, id)),
  };
}
