import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';

import { DragHandle } from '@/components/editing/drag-handle';
import { LOCATION_ICONS, type IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import type { Helper, Step } from '@/lib/model';
import type { TimedStep } from '@/lib/scheduling';
import { formatDuration, formatShortDate, formatTime, getElapsedMin } from '@/lib/time';

import { LOCATION_LABELS } from './step-labels';

type StepRowProps = {
  timedStep: TimedStep;
  helpers: Helper[];
  hasStarted: boolean;
  /** Both are absent on a read-only dish, which shows the step's instruction instead. */
  onEdit?: () => void;
  onShowActions?: () => void;
};

function getStepIcon(step: Step): IconName {
  if (step.isThermometerCheck) return 'thermometer';
  return step.passive && step.location === 'counter' ? 'hourglass' : LOCATION_ICONS[step.location];
}

function listTraits({ step, canWaitAfter }: TimedStep, helpers: Helper[], hasStarted: boolean): string[] {
  const isEdited = step.catalogStepKey !== undefined && (step.isDurationEdited || step.isTempEdited);
  const traits = [
    hasStarted && 'Started',
    helpers.find((helper) => helper.id === step.assigneeId)?.displayName,
    !step.passive && 'Hands-on',
    step.pausePoint && canWaitAfter && step.phase !== 'thaw' && 'Pause point',
    isEdited && 'Edited',
  ];
  return traits.filter((trait) => typeof trait === 'string');
}

export function StepRow({ timedStep, helpers, hasStarted, onEdit, onShowActions }: StepRowProps): ReactElement {
  const hourCycle = useHourCycle();
  const { step, start, end } = timedStep;
  const startText = step.phase === 'thaw' ? formatShortDate(start) : formatTime(start, hourCycle);
  const heatText = step.tempF === undefined ? ` · ${LOCATION_LABELS[step.location]}` : ` at ${step.tempF}°F`;
  const subtitle = `${startText} · ${formatDuration(getElapsedMin(start, end))}${heatText}`;
  const traits = listTraits(timedStep, helpers, hasStarted);
  const isMovable = !hasStarted && !step.isThermometerCheck && step.phase !== 'thaw';

  const row = (
    <ListRow
      icon={getStepIcon(step)}
      tone={step.isThermometerCheck ? 'primary' : 'neutral'}
      title={step.title}
      subtitle={subtitle}
      accessibilityLabel={[step.title, subtitle, ...traits].join(', ')}
      onPress={onEdit}
      action={
        isMovable &&
        onShowActions && <DragHandle accessibilityLabel={`Move or remove ${step.title}`} onPress={onShowActions} />
      }
    >
      {traits.length > 0 && (
        <Text variant="caption" weight="bold" color="accent">
          {traits.join(' · ')}
        </Text>
      )}
      {!onEdit && step.instruction ? <Text variant="bodySmall">{step.instruction}</Text> : null}
    </ListRow>
  );
  return hasStarted ? <Sortable.Handle mode="fixed-order">{row}</Sortable.Handle> : row;
}
