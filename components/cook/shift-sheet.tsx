import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Note } from '@/components/note';
import { DateTimeSheet, Sheet } from '@/components/sheets';
import { HStack } from '@/components/stack';
import { Text } from '@/components/text';
import { useCookActions } from '@/hooks/use-cook-actions';
import { useDinnerAppliances } from '@/hooks/use-dinner-appliances';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import { useSheet, type SheetController } from '@/hooks/use-sheet';
import { buildShiftPreview, getEarliestServeAt, pushBackDinner } from '@/lib/cooking';
import type { Dinner, Plan } from '@/lib/model';
import { buildPlan } from '@/lib/scheduling';
import { findNearestClockTime, formatShortTime, formatTime, MINUTE_MS } from '@/lib/time';

import { ShiftChanges } from './shift-changes';

const DELAYS_MIN = [15, 30, 60];
const DEFAULT_DELAY_MIN = 30;

type ShiftSheetProps = { controller: SheetController; dinner: Dinner; plan: Plan; initialServeAt?: number };

/** The Shift Preview: takes a new serving time and shows what moves and what waits. Mount it only while visible. */
export function ShiftSheet({ controller, dinner, plan, initialServeAt }: ShiftSheetProps): ReactElement {
  const appliances = useDinnerAppliances(dinner);
  const hourCycle = useHourCycle();
  const now = useNow('minute');
  const { changeServingTime } = useCookActions(dinner.id);
  const timeSheet = useSheet();
  const [requestedServeAt, setRequestedServeAt] = useState(
    initialServeAt ?? dinner.serveAt + DEFAULT_DELAY_MIN * MINUTE_MS
  );

  const isEarlier = requestedServeAt < dinner.serveAt;
  const serveAt = isEarlier
    ? Math.max(requestedServeAt, getEarliestServeAt(dinner, appliances, { now }))
    : requestedServeAt;
  const preview = buildShiftPreview(plan, buildPlan(pushBackDinner(dinner, appliances, { serveAt, now }), appliances));
  const time = formatTime(serveAt, hourCycle);

  return (
    <Sheet
      controller={controller}
      title={isEarlier ? 'Serve earlier' : 'Push dinner back'}
      isTall
      footer={
        <>
          <Button label="Cancel" variant="outline" isFlexible onPress={() => controller.close()} />
          <Button
            label={`Confirm ${time}`}
            isFlexible
            isDisabled={serveAt === dinner.serveAt}
            onPress={() => controller.close(() => changeServingTime(serveAt))}
          />
        </>
      }
    >
      <HStack
        accessible
        accessibilityLabel={`From ${formatTime(dinner.serveAt, hourCycle)} to ${time}`}
        gap="md"
        isWrapping
      >
        <Text variant="subheading" weight="medium" color="textSecondary" isStruck isTabular>
          {formatShortTime(dinner.serveAt, hourCycle)}
        </Text>
        <Icon name="arrowRight" />
        <Text variant="displaySmall" isTabular>
          {time}
        </Text>
      </HStack>
      <HStack isWrapping>
        {DELAYS_MIN.map((delayMin) => (
          <Chip
            key={delayMin}
            label={`+${delayMin}`}
            accessibilityLabel={`${delayMin} minutes later`}
            isSelected={serveAt === dinner.serveAt + delayMin * MINUTE_MS}
            onPress={() => setRequestedServeAt(dinner.serveAt + delayMin * MINUTE_MS)}
          />
        ))}
        <Chip label="Pick a time" onPress={() => timeSheet.open()} />
      </HStack>
      {serveAt !== requestedServeAt && (
        <Note icon="clock">{`${time} is the earliest that everything can be ready.`}</Note>
      )}
      <ShiftChanges preview={preview} dishes={dinner.dishes} direction={isEarlier ? 'earlier' : 'later'} />
      <DateTimeSheet
        controller={timeSheet}
        title="New serving time"
        mode="time"
        value={serveAt}
        onConfirm={(pickedTime) => setRequestedServeAt(findNearestClockTime(pickedTime, dinner.serveAt))}
      />
    </Sheet>
  );
}
