import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { RowGroup } from '@/components/row-group';
import { VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { isCheckDue } from '@/lib/cooking';
import type { Dinner, PlanStep } from '@/lib/model';
import { formatDuration, getElapsedMin } from '@/lib/time';
import { findAssigneeName, findDishLabel } from '@/lib/timeline';

type OpenStepListProps = {
  title: string;
  steps: PlanStep[];
  dinner: Dinner;
  now: number;
  onSelect?: (stepId: string) => void;
};

function describeTime(step: PlanStep, now: number): string {
  const remainingMin = getElapsedMin(now, step.recheckAt ?? step.plannedEnd);
  if (isCheckDue(step, now) || step.durationMin === 0) return 'Now';
  if (remainingMin === 0) return 'Time’s up';
  return remainingMin > 0 ? formatDuration(remainingMin) : `${formatDuration(-remainingMin)} over`;
}

/** The steps beside the large one. Tapping a row shows it large, with its method and Done. */
export function OpenStepList({ title, steps, dinner, now, onSelect }: OpenStepListProps): ReactElement | null {
  if (steps.length === 0) return null;
  return (
    <VStack gap="sm">
      <Overline role="heading" color="textSecondary">
        {title}
      </Overline>
      <RowGroup>
        {steps.map((step) => {
          const helperName = !dinner.membership && findAssigneeName(dinner, step);
          const subtitle = [findDishLabel(dinner, step), helperName].filter(Boolean).join(' · ');
          const time = describeTime(step, now);
          return (
            <ListRow
              key={step.id}
              title={step.title}
              subtitle={subtitle}
              accessibilityLabel={[step.title, subtitle, time].filter(Boolean).join(', ')}
              trailing={
                <Text weight="bold" isTabular align="right" style={styles.time}>
                  {time}
                </Text>
              }
              showsChevron={false}
              onPress={onSelect && (() => onSelect(step.id))}
            >
              {now < step.plannedEnd && !step.isThermometerCheck && (
                <View aria-hidden style={styles.progress}>
                  <ProgressBar
                    accessibilityLabel={step.title}
                    progress={getElapsedMin(step.plannedStart, now) / step.durationMin}
                  />
                </View>
              )}
            </ListRow>
          );
        })}
      </RowGroup>
    </VStack>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: SPACING.xs }, time: { minWidth: 56 } });
