import plur from 'plur';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { RowGroupItem } from '@/components/row-group';
import { ScreenList } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { VStack } from '@/components/stack';
import { SPACING } from '@/constants/layout';
import { useOpenClashes } from '@/hooks/use-open-clashes';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useStepFilter } from '@/hooks/use-step-filter';
import { isDinnerLive, useStepStatuses } from '@/hooks/use-step-statuses';
import { formatDate } from '@/lib/time';
import { buildTimelineRows, type TimelineRow } from '@/lib/timeline';

import { LaneChips, NoStepsView, PersonChips } from './step-filters';
import { ServingRow, StepRow } from './step-row';
import { StepSheet } from './step-sheet';

type StepListProps = DinnerScreenProps & {
  /** Scrolls with the list, above the filters. */
  header?: ReactNode;
  /** Leaves out the way to the Dish Editor. */
  isReadOnly?: boolean;
};

/** The steps of `plan` by day, with filters. It is the whole body of a `Screen` with `hasCustomBody`. */
export function StepList({ dinner, plan, header, isReadOnly }: StepListProps): ReactElement {
  const { showsTips } = useSettings();
  const filter = useStepFilter(dinner, plan);
  const statuses = useStepStatuses(dinner, plan);
  const { clashes } = useOpenClashes(dinner, plan);
  const stepSheet = useSheet<string>();
  const [showsFinished, setShowsFinished] = useState(false);

  const openSteps = isDinnerLive(dinner) ? filter.steps.filter(({ id }) => statuses.get(id) !== 'done') : filter.steps;
  const finishedCount = openSteps.length > 0 ? filter.steps.length - openSteps.length : 0;
  const rows = buildTimelineRows(dinner, finishedCount > 0 && !showsFinished ? openSteps : filter.steps);
  const clashStepIds = new Set(clashes.flatMap(({ stepIds }) => stepIds));

  function renderRow({ item: row, index }: { item: TimelineRow; index: number }): ReactElement {
    if (row.type === 'day') {
      const style = [styles.dayHeading, index === 0 && styles.firstDayHeading];
      return <SectionHeading title={formatDate(row.dayStart)} detail={row.caption} style={style} />;
    }
    return (
      <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
        {row.type === 'serving' ? (
          <ServingRow serving={row.serving} />
        ) : (
          <StepRow
            dinner={dinner}
            step={row.step}
            status={statuses.get(row.key)}
            hasClash={clashStepIds.has(row.key)}
            showsTip={showsTips}
            onPress={stepSheet.open}
          />
        )}
      </RowGroupItem>
    );
  }

  return (
    <>
      <ScreenList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListEmptyComponent={<NoStepsView filter={filter} />}
        ListHeaderComponent={
          <VStack gap="md">
            {header}
            <VStack gap="xs">
              <PersonChips filter={filter} />
              <LaneChips filter={filter} />
              {finishedCount > 0 && (
                <Button
                  label={`${showsFinished ? 'Hide' : 'Show'} ${finishedCount} finished ${plur('step', finishedCount)}`}
                  icon={showsFinished ? 'chevronUp' : 'chevronDown'}
                  variant="plain"
                  size="small"
                  style={styles.finishedButton}
                  onPress={() => setShowsFinished(!showsFinished)}
                />
              )}
            </VStack>
          </VStack>
        }
      />
      <StepSheet controller={stepSheet} dinner={dinner} plan={plan} isReadOnly={isReadOnly} />
    </>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: SPACING.gutter, paddingBottom: SPACING.sm },
  firstDayHeading: { paddingTop: SPACING.sm },
  finishedButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
