import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { ChoiceChips, type ChoiceOption } from '@/components/chip';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { useScreenPadding } from '@/components/screen';
import { HStack } from '@/components/stack';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useStepFilter } from '@/hooks/use-step-filter';
import { isDinnerLive } from '@/hooks/use-step-statuses';
import type { PlanStep, StepPhase } from '@/lib/model';
import { formatShortDate } from '@/lib/time';
import { findLaneRange } from '@/lib/timeline';

import { LaneGrid } from './lane-grid';
import { NoStepsView, PersonChips } from './step-filters';
import { StepSheet } from './step-sheet';

const PHASE_ICONS = { thaw: 'snowflake', dayBefore: 'moon', servingDay: 'serve' } as const;

/** A chip for each phase in `steps`, labelled with the date on which it starts. */
function listPhaseOptions(steps: PlanStep[], serveAt: number): ChoiceOption<StepPhase>[] {
  return (['thaw', 'dayBefore', 'servingDay'] as const).flatMap((phase) => {
    const firstStep = steps.find((step) => step.phase === phase);
    if (!firstStep) return [];
    const label = formatShortDate(phase === 'servingDay' ? serveAt : firstStep.plannedStart);
    return { value: phase, label, icon: PHASE_ICONS[phase] };
  });
}

type LaneViewProps = DinnerScreenProps & { header: ReactNode; viewSwitch: ReactNode };

/** The wide layout's body: one day at a time in appliance lanes. It starts on the serving day. */
export function LaneView({ dinner, plan, header, viewSwitch }: LaneViewProps): ReactElement {
  const padding = useScreenPadding();
  const filter = useStepFilter(dinner, plan);
  const stepSheet = useSheet<string>();
  const [chosenPhase, setChosenPhase] = useState<StepPhase>();
  const [chosenRange, setChosenRange] = useState<'all' | 'part'>();
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const now = useNow('minute');
  const options = listPhaseOptions(filter.steps, dinner.serveAt);
  const phase = (options.find(({ value }) => value === chosenPhase) ?? options.at(-1))?.value;
  const steps = filter.steps.filter((step) => step.phase === phase);
  const range = findLaneRange(steps, isDinnerLive(dinner) ? now : null);
  const rangeValue = chosenRange ?? (range?.kind === 'fromNow' ? 'part' : 'all');

  return (
    <>
      <Animated.ScrollView onScroll={handleScroll} contentContainerStyle={[styles.content, padding]}>
        {header}
        <HStack isWrapping justify="space-between" style={styles.toolbar}>
          <ChoiceChips
            accessibilityLabel="Day"
            size="small"
            options={options}
            value={phase}
            onChange={setChosenPhase}
          />
          {range && (
            <ChoiceChips
              accessibilityLabel="Time range"
              size="small"
              options={[
                { value: 'all', label: 'All day' },
                { value: 'part', label: range.label },
              ]}
              value={rangeValue}
              onChange={setChosenRange}
            />
          )}
          <PersonChips filter={filter} />
          {viewSwitch}
        </HStack>
        {steps.length > 0 ? (
          <LaneGrid
            dinner={dinner}
            plan={plan}
            steps={steps}
            startAt={rangeValue === 'part' ? range?.startAt : undefined}
            scrollY={scrollY}
            onStepPress={stepSheet.open}
          />
        ) : (
          <NoStepsView filter={filter} />
        )}
      </Animated.ScrollView>
      <StepSheet controller={stepSheet} dinner={dinner} plan={plan} />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm }, toolbar: { rowGap: 0, columnGap: SPACING.lg } });
