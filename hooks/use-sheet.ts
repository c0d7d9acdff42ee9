import { useCallback, useEffect, useRef, useState } from 'react';

type SheetStatus = 'closed' | 'open' | 'closing';

export type SheetController = {
  status: SheetStatus;
  /** True from `open` until the closing animation has finished. */
  isVisible: boolean;
  /** Starts closing. `afterClose` runs once the sheet is gone, which is when navigating or opening another is safe. */
  close: (afterClose?: () => void) => void;
  /** Called by `Sheet` when the native sheet has been dismissed. */
  finishClose: () => void;
};

export type ValueSheetController<Value> = SheetController & {
  /** The argument of the last `open`. It outlives `close`, so content stays in place while the sheet slides away. */
  value: Value | undefined;
  open: (value: Value) => void;
};

/** Holds the state of one `Sheet`. */
export function useSheet<Value = void>(): ValueSheetController<Value> {
  const [status, setStatus] = useState<SheetStatus>('closed');
  const [value, setValue] = useState<Value>();
  const afterCloseRef = useRef<() => void>(undefined);

  useEffect(() => {
    if (status !== 'closed') return;
    const afterClose = afterCloseRef.current;
    afterCloseRef.current = undefined;
    afterClose?.();
  }, [status]);

  const open = useCallback((nextValue: Value): void => {
    setValue(() => nextValue);
    setStatus('open');
  }, []);

  const finishClose = useCallback((): void => setStatus('closed'), []);

  function closeSheet(afterClose?: () => void): void {
    if (status === 'closed') return afterClose?.();
    afterCloseRef.current ??= afterClose;
    setStatus((currentStatus) => (currentStatus === 'open' ? 'closing' : currentStatus));
  }

  return { status, isVisible: status !== 'closed', value, open, close: closeSheet, finishClose };
}
