import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useSetAtom, useStore } from 'jotai';
import { useEffect, useRef } from 'react';

import { startCooking } from '@/lib/cooking';
import { findLateStart } from '@/lib/fixes';
import type { Dinner, Plan } from '@/lib/model';
import { getUpcomingClashes } from '@/lib/scheduling';
import { getPlanAtom } from '@/store/plans';

import { useDinnerActions } from './use-dinner-actions';
import { useServices } from './use-services';
import { useSheet, type ValueSheetController } from './use-sheet';
import { toastAtom } from './use-toast';

export type StartCookingFlow = {
  lateStartSheet: ValueSheetController<void>;
  fixSheet: ValueSheetController<void>;
  readinessSheet: ValueSheetController<void>;
  /** Opens the first stage that applies, or Cook Mode if there is nothing to start. */
  beginFlow(): void;
  /** The stage after the late-start warning. */
  offerFix(): void;
  /** The last stage: starts the dinner and opens Cook Mode. */
  confirmStart(): void;
};

/** Start cooking: a late start, remaining clashes, alarm readiness, then Cook Mode. `?start=1` begins it too. */
export function useStartCooking(dinner: Dinner, plan: Plan): StartCookingFlow {
  const router = useRouter();
  const store = useStore();
  const { clock } = useServices();
  const { changeDinner } = useDinnerActions();
  const setToast = useSetAtom(toastAtom);
  const { start } = useLocalSearchParams<{ start?: string }>();
  const hasHandledStart = useRef(false);
  const lateStartSheet = useSheet();
  const fixSheet = useSheet();
  const readinessSheet = useSheet();

  function openCookMode(): void {
    router.navigate(`/dinner/${dinner.id}/cook`);
  }

  function offerFix(): void {
    // Reads the store, because the previous stage may have replanned the dinner since this render.
    const clashes = store.get(getPlanAtom(dinner.id))?.clashes ?? [];
    (getUpcomingClashes(clashes, clock.now()).length > 0 ? fixSheet : readinessSheet).open();
  }

  function beginFlow(): void {
    if (dinner.status !== 'draft' || dinner.membership) openCookMode();
    else if (findLateStart(dinner, plan, clock.now())) lateStartSheet.open();
    else offerFix();
  }

  function confirmStart(): void {
    const result = changeDinner(dinner.id, (current, appliances, now) => startCooking(current, appliances, { now }));
    if (result.status !== 'saved') return;
    // Starting ends the undo history, so the Undo on a fix's toast would revert a later change instead.
    setToast(null);
    openCookMode();
  }

  // Unlike a plain effect, this waits for the navigator, which is not ready yet when the link launches the app.
  useFocusEffect(() => {
    if (start !== '1' || hasHandledStart.current) return;
    hasHandledStart.current = true;
    router.setParams({ start: undefined });
    beginFlow();
  });
  useEffect(() => {
    if (start === undefined) hasHandledStart.current = false;
  }, [start]);

  return { lateStartSheet, fixSheet, readinessSheet, beginFlow, offerFix, confirmStart };
}
