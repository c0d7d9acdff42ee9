import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { type SheetController, useSheet } from './use-sheet';

export type UnsavedEditsGuard = {
  sheet: SheetController;
  /** Continues the navigation that the guard blocked. */
  discardEdits: () => void;
  /** Turns the guard off and then runs `navigate`. Call it after a save or a delete. */
  leaveScreen: (navigate: () => void) => void;
};

/** Blocks the header's back button, Android back and the iOS swipe. Render `DiscardEditsSheet` with the result. */
export function useUnsavedEditsGuard(hasUnsavedEdits: boolean): UnsavedEditsGuard {
  const navigation = useNavigation();
  const sheet = useSheet<() => void>();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasUnsavedEdits && exit === null, ({ data }) => sheet.open(() => navigation.dispatch(data.action)));

  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return { sheet, discardEdits: () => sheet.value?.(), leaveScreen: (navigate) => setExit({ navigate }) };
}
