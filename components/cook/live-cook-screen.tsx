import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AlarmStatusBadge } from '@/components/alarms/alarm-status-badge';
import { AlarmStatusBanner } from '@/components/alarms/alarm-status-banner';
import { Button } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { Screen } from '@/components/screen';
import { SyncStatus } from '@/components/sharing/sync-status';
import { HStack, VStack } from '@/components/stack';
import { LiveClashBanner } from '@/components/timeline/live-clash-banner';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCookActions } from '@/hooks/use-cook-actions';
import { useFocusedStep } from '@/hooks/use-focused-step';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useSheet } from '@/hooks/use-sheet';
import type { CookState } from '@/lib/cooking';
import { clampToRange } from '@/lib/model';
import { formatShortTime } from '@/lib/time';

import { CookMenu } from './cook-menu';
import { DoneButton } from './done-button';
import { EarlyServingBanner } from './early-serving-banner';
import { FocusedStepPanel } from './focused-step-panel';
import { IdlePanel } from './idle-panel';
import { IngredientsButton } from './ingredients-button';
import { NextStepCard } from './next-step-card';
import { OpenStepList } from './open-step-list';
import { ShiftSheet } from './shift-sheet';
import { UndoButton } from './undo-button';

const RING_DIAMETER_RANGE = { min: 200, max: 340 };

type LiveCookScreenProps = DinnerScreenProps & { state: CookState; now: number };

export function LiveCookScreen({ dinner, plan, state, now }: LiveCookScreenProps): ReactElement {
  const hourCycle = useHourCycle();
  const isWide = useIsWideLayout();
  const { height } = useWindowDimensions();
  const { addTime } = useCookActions(dinner.id);
  const { step, focusStep } = useFocusedStep(state, now);
  const shiftSheet = useSheet<number | undefined>();
  useScreenAwake();
  useAnnouncement(state.current?.title);

  const { current, next, running, overdue, blockingChecks } = state;
  const isHost = !dinner.membership;
  const ringDiameter = clampToRange(height * (isWide ? 0.38 : 0.25), RING_DIAMETER_RANGE);
  const otherRunning = [...(current ? [current] : []), ...running].filter((other) => other.id !== step?.id);
  const otherOverdue = overdue.filter((other) => other.id !== step?.id);
  const listProps = { helpers: isHost ? dinner.helpers : [], now, onSelect: focusStep };

  const mainPane = step ? (
    <FocusedStepPanel
      step={step}
      plan={plan}
      now={now}
      ringDiameter={ringDiameter}
      onAddTime={isHost ? (minutes) => addTime(step, minutes) : undefined}
    />
  ) : (
    <IdlePanel next={next} blockingCheck={blockingChecks.get(next?.id ?? '')} now={now} ringDiameter={ringDiameter} />
  );
  const sidePane = (
    <VStack gap="lg" isFlexible={isWide}>
      {isHost && <EarlyServingBanner dinner={dinner} plan={plan} now={now} onPreview={shiftSheet.open} />}
      {next && <NextStepCard step={next} isBlocked={blockingChecks.has(next.id)} now={now} />}
      <LiveClashBanner dinner={dinner} plan={plan} />
      <OpenStepList title="Also going" steps={otherRunning} {...listProps} />
      <OpenStepList title="Not marked done" steps={otherOverdue} {...listProps} />
    </VStack>
  );
  const secondaryButtons = (
    <HStack isWrapping isFlexible={isWide} justify="center">
      <UndoButton dinnerId={dinner.id} />
      {isHost && (
        <Button
          label="Push dinner back"
          icon="pushBack"
          variant="outline"
          isFlexible
          onPress={() => shiftSheet.open(undefined)}
        />
      )}
    </HStack>
  );
  const doneButton = step && <DoneButton dinner={dinner} plan={plan} step={step} now={now} />;
  const Panes = isWide ? HStack : VStack;

  return (
    <Screen
      title={`Dinner at ${formatShortTime(dinner.serveAt, hourCycle)}`}
      backHref={`/dinner/${dinner.id}/timeline`}
      isFullWidth={isWide}
      actions={
        <>
          <AlarmStatusBadge />
          <CookMenu dinner={dinner} />
        </>
      }
      footer={
        <Panes isFlexible gap={isWide ? 'xl' : 'sm'}>
          {doneButton && <VStack isFlexible={isWide}>{doneButton}</VStack>}
          {secondaryButtons}
        </Panes>
      }
    >
      <AlarmStatusBanner />
      <SyncStatus dinner={dinner} />
      <Panes gap={isWide ? 'xl' : 'lg'} align={isWide ? 'flex-start' : 'stretch'}>
        <VStack isFlexible={isWide}>
          {mainPane}
          {step && <IngredientsButton dinner={dinner} step={step} />}
        </VStack>
        {sidePane}
      </Panes>
      {shiftSheet.isVisible && (
        <ShiftSheet controller={shiftSheet} dinner={dinner} plan={plan} initialServeAt={shiftSheet.value} />
      )}
    </Screen>
  );
}
