import type { ReactElement } from 'react';

import { AlarmStatusBadge } from '@/components/alarms/alarm-status-badge';
import { AlarmStatusBanner } from '@/components/alarms/alarm-status-banner';
import { Button } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { Screen } from '@/components/screen';
import { SyncStatus } from '@/components/sharing/sync-status';
import { HStack } from '@/components/stack';
import { LiveClashBanner } from '@/components/timeline/live-clash-banner';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCookLayout } from '@/hooks/use-cook-layout';
import { useFocusedStep } from '@/hooks/use-focused-step';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useSheet } from '@/hooks/use-sheet';
import { useUndo } from '@/hooks/use-undo';
import type { CookState } from '@/lib/cooking';
import { formatShortTime } from '@/lib/time';
import { listUnattendedSteps } from '@/lib/timeline';

import { CookFooter } from './cook-footer';
import { CookMenu } from './cook-menu';
import { CookPanes } from './cook-panes';
import { EarlyServingBanner } from './early-serving-banner';
import { ExtensionButtons } from './extension-buttons';
import { FocusedStepPanel } from './focused-step-panel';
import { IdlePanel } from './idle-panel';
import { NextStepCard } from './next-step-card';
import { OpenStepList } from './open-step-list';
import { ServingTimeNotice } from './serving-time-notice';
import { ShiftSheet } from './shift-sheet';
import { StepMethod } from './step-method';

type LiveCookScreenProps = DinnerScreenProps & { state: CookState; now: number };

export function LiveCookScreen({ dinner, plan, state, now }: LiveCookScreenProps): ReactElement {
  const hourCycle = useHourCycle();
  const { hasTwoPanes, hasSmallFooter } = useCookLayout();
  const { step, focusStep } = useFocusedStep(state, now);
  const { undoLabel } = useUndo(dinner.id);
  const shiftSheet = useSheet<number | undefined>();
  useScreenAwake();
  useAnnouncement(state.current?.title);

  const { current, next, running, overdue, blockingChecks } = state;
  const isHost = !dinner.membership;
  const otherRunning = [...(current ? [current] : []), ...running].filter((other) => other.id !== step?.id);
  const otherOverdue = overdue.filter((other) => other.id !== step?.id);
  const listProps = { dinner, now, onSelect: focusStep };
  const hasFooter = isHost || step !== null || undoLabel !== null;
  const isPushBackInBody = hasSmallFooter && step !== null;
  const pushBackButton = isHost && (
    <Button
      label="Push dinner back"
      icon="pushBack"
      variant="outline"
      isFlexible
      onPress={() => shiftSheet.open(undefined)}
    />
  );

  const stage = step ? (
    <FocusedStepPanel step={step} plan={plan} now={now} />
  ) : (
    <IdlePanel next={next} blockingCheck={blockingChecks.get(next?.id ?? '')} now={now} />
  );
  const details = (
    <>
      {step?.isThermometerCheck && <ExtensionButtons dinner={dinner} check={step} now={now} />}
      {next && <NextStepCard dinner={dinner} step={next} isBlocked={blockingChecks.has(next.id)} now={now} />}
      <AlarmStatusBanner />
      <SyncStatus dinner={dinner} />
      {isHost && <EarlyServingBanner dinner={dinner} plan={plan} now={now} onPreview={shiftSheet.open} />}
      <LiveClashBanner dinner={dinner} plan={plan} />
      {step && <StepMethod dinner={dinner} step={step} />}
      {isHost && isPushBackInBody && <HStack>{pushBackButton}</HStack>}
      <OpenStepList title="Also going" steps={otherRunning} {...listProps} />
      <OpenStepList title="Still cooking" steps={listUnattendedSteps(dinner, plan, now)} dinner={dinner} now={now} />
      <OpenStepList title="Not marked done" steps={otherOverdue} {...listProps} />
    </>
  );

  return (
    <Screen
      title={`Dinner at ${formatShortTime(dinner.serveAt, hourCycle)}`}
      backHref={`/dinner/${dinner.id}/timeline`}
      hasCustomBody
      isFullWidth={hasTwoPanes}
      actions={
        <>
          <AlarmStatusBadge />
          <CookMenu dinner={dinner} />
        </>
      }
      footer={
        hasFooter && (
          <CookFooter
            dinner={dinner}
            plan={plan}
            step={step}
            now={now}
            pushBackButton={!isPushBackInBody && pushBackButton}
          />
        )
      }
    >
      <CookPanes
        notice={<ServingTimeNotice serveAt={dinner.serveAt} />}
        stage={stage}
        details={details}
        scrollResetKey={`${step?.id}/${dinner.serveAt}`}
      />
      {shiftSheet.isVisible && (
        <ShiftSheet controller={shiftSheet} dinner={dinner} plan={plan} initialServeAt={shiftSheet.value} />
      )}
    </Screen>
  );
}
