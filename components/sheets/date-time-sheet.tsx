import { type ReactElement, useEffect, useState } from 'react';

import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useServices } from '@/hooks/use-services';
import type { SheetController } from '@/hooks/use-sheet';
import { useTheme } from '@/hooks/use-theme';
import { formatShortDate, formatTime } from '@/lib/time';

import { Button } from '../button';
import { ChoiceChips } from '../chip';
import { Sheet } from './sheet';

type DateTimeSheetProps = {
  controller: SheetController;
  title: string;
  /** `date` keeps the clock time of `value`, `time` keeps its day, and `dateTime` asks for both. */
  mode: 'date' | 'time' | 'dateTime';
  value: number;
  /** The earliest selectable day. */
  minimum?: number;
  /** Runs after the sheet has closed. */
  onConfirm: (value: number) => void;
};

/** The platform's date and time picker: inside a sheet on iOS, and as a dialog on Android. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactElement | null {
  return props.controller.isVisible ? <DateTimeEditor {...props} /> : null;
}

function DateTimeEditor({
  controller,
  title,
  mode,
  value,
  minimum,
  onConfirm,
}: DateTimeSheetProps): ReactElement | null {
  const { presentation, Picker } = useServices().dateTimePicker;
  const { scheme, colors } = useTheme();
  const hourCycle = useHourCycle();
  const [draft, setDraft] = useState(value);
  const [pickerMode, setPickerMode] = useState<'date' | 'time'>(mode === 'time' ? 'time' : 'date');
  const { status, finishClose } = controller;
  const isDialog = presentation === 'dialog';

  // A dialog has already closed itself when it reports, so there is no animation to wait for.
  useEffect(() => {
    if (isDialog && status === 'closing') finishClose();
  }, [isDialog, status, finishClose]);

  function handleDialogResult(pickedValue: number): void {
    if (mode !== 'dateTime' || pickerMode === 'time') return controller.close(() => onConfirm(pickedValue));
    setDraft(pickedValue);
    setPickerMode('time');
  }

  const picker = (
    <Picker
      key={pickerMode}
      mode={pickerMode}
      value={draft}
      minimum={minimum}
      hourCycle={hourCycle}
      colorScheme={scheme}
      accentColor={colors.accent}
      accessibilityLabel={title}
      onChange={isDialog ? handleDialogResult : setDraft}
      onDismiss={() => controller.close()}
    />
  );
  if (isDialog) return picker;

  return (
    <Sheet
      controller={controller}
      title={title}
      footer={<Button label="Done" isFlexible onPress={() => controller.close(() => onConfirm(draft))} />}
    >
      {mode === 'dateTime' && (
        <ChoiceChips
          accessibilityLabel="Date or time"
          options={[
            { value: 'date', icon: 'calendar', label: formatShortDate(draft) },
            { value: 'time', icon: 'clock', label: formatTime(draft, hourCycle) },
          ]}
          value={pickerMode}
          onChange={setPickerMode}
        />
      )}
      {picker}
    </Sheet>
  );
}
