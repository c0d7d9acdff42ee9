import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { toastAtom } from '@/hooks/use-toast';

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 8000;

/** Announces each toast and ends it. Mount it once, above the screens, so that navigating repeats neither. */
export function ToastTimer(): null {
  const [toast, setToast] = useAtom(toastAtom);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);
  return null;
}
