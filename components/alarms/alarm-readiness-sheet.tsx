import type { ReactElement } from 'react';

import { useAlarmFailure, useAlarmStatus } from '@/hooks/use-alarm-status';
import type { SheetController } from '@/hooks/use-sheet';

import { Banner } from '../banner';
import { Button } from '../button';
import { Note } from '../note';
import { Sheet } from '../sheets/sheet';
import { getAlarmCopy } from './alarm-copy';
import { AlarmOutcomes } from './alarm-outcomes';
import { AlarmStatusBanner } from './alarm-status-banner';
import { TestAlarmControl } from './test-alarm-control';

type AlarmReadinessSheetProps = {
  controller: SheetController;
  confirmLabel?: string;
  /** Runs after the sheet has closed. The cook can confirm in every state. */
  onConfirm?: () => void;
};

/** What alarms do on this phone, with the button that improves it and a test alarm. */
export function AlarmReadinessSheet({
  controller,
  confirmLabel = 'Done',
  onConfirm,
}: AlarmReadinessSheetProps): ReactElement {
  const status = useAlarmStatus();
  const { hasFailure } = useAlarmFailure();
  const readyCopy = status?.level === 'ringsWhenMuted' && !hasFailure ? getAlarmCopy(status) : null;
  const hasRemedy = hasFailure || (!readyCopy && Boolean(status?.remedy));

  function handleConfirm(): void {
    // A cook who goes straight on is still asked, since no alarm could otherwise ring on a locked phone.
    if (onConfirm && status?.remedy === 'prompt') status.improveAlarms();
    controller.close(onConfirm);
  }

  return (
    <Sheet
      controller={controller}
      title="Will you hear your alarms?"
      footer={
        <Button label={confirmLabel} variant={hasRemedy ? 'outline' : 'primary'} isFlexible onPress={handleConfirm} />
      }
    >
      {readyCopy ? (
        <Banner tone="success" icon={readyCopy.icon} title={readyCopy.title} message={readyCopy.message} />
      ) : (
        <AlarmStatusBanner />
      )}
      {status && <AlarmOutcomes status={status} />}
      {readyCopy && status?.capability.notifications !== 'granted' && (
        <>
          <Note icon="bellOff">Notifications are off, so you won’t get the thaw or leftovers reminders.</Note>
          <Button label="Turn on notifications" variant="plain" size="small" onPress={() => status?.allowReminders()} />
        </>
      )}
      <TestAlarmControl />
    </Sheet>
  );
}
