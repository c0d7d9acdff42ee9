import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Note } from '@/components/note';
import { VStack } from '@/components/stack';
import { Text } from '@/components/text';
import { CheckboxRow } from '@/components/toggle-rows';
import { SPACING } from '@/constants/layout';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useSettings } from '@/hooks/use-settings';
import { getDialSetting, type PlanStep } from '@/lib/model';
import { formatDuration, formatTime } from '@/lib/time';

type JobRowProps = { step: PlanStep; helperName: string | undefined; onChange: (isDone: boolean) => void };

export function JobRow({ step, helperName, onChange }: JobRowProps): ReactElement {
  const hourCycle = useHourCycle();
  const { showsTips } = useSettings();
  const isDone = step.doneAt !== null;
  const dialTempF = getDialSetting(step);
  const tip = showsTips ? step.tip : null;
  const details = [
    formatTime(step.plannedStart, hourCycle),
    step.kind === 'wait' && step.dishName,
    step.durationMin > 0 && formatDuration(step.durationMin),
    dialTempF !== null && `Dial ${dialTempF}°F`,
    helperName,
  ];
  const subtitle = details.filter(Boolean).join(' · ');
  const method = isDone ? [] : [step.instruction, tip].filter(Boolean);
  return (
    <CheckboxRow
      title={step.title}
      subtitle={subtitle}
      accessibilityLabel={[step.title, subtitle, ...method].join(', ')}
      value={isDone}
      onChange={onChange}
    >
      {method.length > 0 ? (
        <VStack gap="xs" style={styles.method}>
          {step.instruction ? <Text variant="bodySmall">{step.instruction}</Text> : null}
          {tip ? <Note>{tip}</Note> : null}
        </VStack>
      ) : null}
    </CheckboxRow>
  );
}

const styles = StyleSheet.create({ method: { paddingVertical: SPACING.xs } });
