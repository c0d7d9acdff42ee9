import { atom, useSetAtom } from 'jotai';

type Toast = { message: string; onUndo?: () => void };

export const toastAtom = atom<Toast | null>(null);

/** `showToast` replaces the current toast. The focused screen shows it, so it survives navigation. */
export function useToast(): { showToast: (toast: Toast) => void } {
  return { showToast: useSetAtom(toastAtom) };
}
