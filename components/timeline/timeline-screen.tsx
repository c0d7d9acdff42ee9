import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { AlarmReadinessSheet } from '@/components/alarms/alarm-readiness-sheet';
import { ChoiceChips } from '@/components/chip';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { EmptyView } from '@/components/empty-view';
import { Screen } from '@/components/screen';
import { SyncStatus } from '@/components/sharing/sync-status';
import { HStack } from '@/components/stack';
import { CHROME_MAX_SCALE } from '@/constants/fonts';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useSheet } from '@/hooks/use-sheet';
import { type StartCookingFlow, useStartCooking } from '@/hooks/use-start-cooking';
import type { LateStartChoice } from '@/lib/timeline';

import { ClashListSheet } from './clash-list-sheet';
import { FixSheet } from './fix-sheet';
import { LaneView } from './lane-view';
import { LateStartSheet } from './late-start-sheet';
import { OvenCharts } from './oven-charts';
import { NoClashesBadge, PlanStatus } from './plan-status';
import { StepList } from './step-list';
import { HeaderActions, MainActions } from './timeline-actions';

/** A larger menu needs more columns than are worth scrolling through, so it opens as a list. */
const MAX_LANE_DISH_COUNT = 20;
/** A phone in landscape is wide enough for lanes but shows too little of them, so it opens as a list too. */
const MIN_LANE_HEIGHT = 500;

const VIEW_OPTIONS = [
  { value: 'lanes', label: 'Lanes', icon: 'timeline' },
  { value: 'list', label: 'List', icon: 'list' },
] as const;

function EmptyTimeline({ dinner }: Pick<DinnerScreenProps, 'dinner'>): ReactElement {
  const router = useRouter();
  const menuHref = `/dinner/${dinner.id}` as const;
  return (
    <Screen title="Timeline" backHref={menuHref}>
      <EmptyView
        illustration="timeline"
        title="Nothing to time yet"
        message={
          dinner.membership
            ? 'The steps appear here once the host has added dishes.'
            : 'Add a dish, and Ovenbell works out when each step has to start.'
        }
        actions={dinner.membership ? [] : [{ label: 'Go to the menu', onPress: () => router.dismissTo(menuHref) }]}
      />
    </Screen>
  );
}

function StartCookingSheets({ dinner, plan, flow }: DinnerScreenProps & { flow: StartCookingFlow }): ReactElement {
  const { lateStartSheet, fixSheet, readinessSheet } = flow;
  return (
    <>
      {lateStartSheet.isVisible && (
        <LateStartSheet controller={lateStartSheet} dinner={dinner} plan={plan} onContinue={flow.offerFix} />
      )}
      {fixSheet.isVisible && (
        <FixSheet controller={fixSheet} dinner={dinner} onContinue={() => readinessSheet.open()} />
      )}
      <AlarmReadinessSheet controller={readinessSheet} confirmLabel="Start cooking" onConfirm={flow.confirmStart} />
    </>
  );
}

function PlannedTimeline({ dinner, plan }: DinnerScreenProps): ReactElement {
  const isWide = useIsWideLayout();
  const { height, fontScale } = useWindowDimensions();
  const [chosenView, setChosenView] = useState<'lanes' | 'list'>();
  const flow = useStartCooking(dinner, plan);
  const fixSheet = useSheet();
  const clashSheet = useSheet();
  const lateStartSheet = useSheet<LateStartChoice['kind']>();

  const view =
    chosenView ?? (dinner.dishes.length <= MAX_LANE_DISH_COUNT && height >= MIN_LANE_HEIGHT ? 'lanes' : 'list');
  const showsLanes = isWide && view === 'lanes';
  const isInHeader = isWide && fontScale <= CHROME_MAX_SCALE;
  const mainActions = dinner.status !== 'done' && (
    <MainActions dinner={dinner} isInHeader={isInHeader} onCook={flow.beginFlow} />
  );
  const viewSwitch = (
    <ChoiceChips accessibilityLabel="View" size="small" options={VIEW_OPTIONS} value={view} onChange={setChosenView} />
  );
  const status = (
    <>
      <SyncStatus dinner={dinner} />
      <PlanStatus
        dinner={dinner}
        plan={plan}
        isWide={showsLanes}
        onFixEverything={() => fixSheet.open()}
        onShowClashes={() => clashSheet.open()}
        onShowLateStartChoices={lateStartSheet.open}
        onStartCooking={flow.offerFix}
      />
    </>
  );

  return (
    <Screen
      title={isWide ? dinner.name : 'Timeline'}
      titleAccessory={showsLanes && <NoClashesBadge dinner={dinner} plan={plan} />}
      backHref={`/dinner/${dinner.id}`}
      actions={
        <>
          <HeaderActions dinner={dinner} />
          {isInHeader && <HStack>{mainActions}</HStack>}
        </>
      }
      footer={!isInHeader && mainActions}
      hasCustomBody
      isFullWidth={showsLanes}
    >
      {showsLanes ? (
        <LaneView dinner={dinner} plan={plan} header={status} viewSwitch={viewSwitch} />
      ) : (
        <StepList
          dinner={dinner}
          plan={plan}
          header={
            <>
              {isWide && <HStack justify="flex-end">{viewSwitch}</HStack>}
              {status}
              {!dinner.membership && <OvenCharts dinner={dinner} plan={plan} />}
            </>
          }
        />
      )}
      {fixSheet.isVisible && <FixSheet controller={fixSheet} dinner={dinner} />}
      <ClashListSheet controller={clashSheet} dinner={dinner} plan={plan} onFixEverything={() => fixSheet.open()} />
      {lateStartSheet.isVisible && (
        <LateStartSheet controller={lateStartSheet} dinner={dinner} plan={plan} initialKind={lateStartSheet.value} />
      )}
      <StartCookingSheets dinner={dinner} plan={plan} flow={flow} />
    </Screen>
  );
}

export function TimelineScreen({ dinner, plan }: DinnerScreenProps): ReactElement {
  return plan.steps.length === 0 ? <EmptyTimeline dinner={dinner} /> : <PlannedTimeline dinner={dinner} plan={plan} />;
}
