import plur from 'plur';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { Icon } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';
import { TONE_COLORS } from '@/components/tones';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { FIX_UNDO_LABEL } from '@/hooks/use-fix-actions';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useOpenClashes } from '@/hooks/use-open-clashes';
import { useTheme } from '@/hooks/use-theme';
import { useUndo } from '@/hooks/use-undo';
import { summarizeClashes } from '@/lib/fixes';
import type { Clash } from '@/lib/model';
import { formatTime } from '@/lib/time';

import { ClashBanner } from './clash-banner';

type ClashPanelProps = DinnerScreenProps & {
  /** Lays the banners out side by side, and leaves "No clashes" to the header. */
  isWide: boolean;
  onFixEverything: () => void;
  onShowAll: () => void;
};

type StatusCardProps = { tone: 'success' | 'warning'; children: ReactNode };

function StatusCard({ tone, children }: StatusCardProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return <Card style={[styles.card, { backgroundColor: colors[fill], borderColor: colors[content] }]}>{children}</Card>;
}

/** The state without an open clash. It keeps the last fix undoable after its toast has gone. */
function NoClashCard({ dinner, plan, isWide, onShowAll }: ClashPanelProps): ReactElement | null {
  const hourCycle = useHourCycle();
  const ignoredCount = useOpenClashes(dinner, plan).ignoredClashes.length;
  const { undoLabel, undoLastChange } = useUndo(dinner.id);
  const canUndo = undoLabel === FIX_UNDO_LABEL;
  if (isWide && ignoredCount === 0 && !canUndo) return null;

  const clearTitle = isWide ? 'Clashes fixed' : 'No clashes';
  const tone = ignoredCount > 0 ? 'warning' : 'success';
  return (
    <StatusCard tone={tone}>
      <HStack accessible style={styles.summary}>
        <Icon name={ignoredCount > 0 ? 'eyeOff' : 'checkCircle'} color={tone} />
        <VStack style={styles.summaryText}>
          <Text weight="bold" color={tone}>
            {ignoredCount > 0 ? `${ignoredCount} ${plur('clash', ignoredCount)} ignored` : clearTitle}
          </Text>
          {ignoredCount === 0 && (
            <Text variant="bodySmall">{`Dinner is ready at ${formatTime(dinner.serveAt, hourCycle)}.`}</Text>
          )}
        </VStack>
      </HStack>
      {ignoredCount > 0 && <Button label="Review" variant="outline" size="small" onPress={onShowAll} />}
      {canUndo && <Button label="Undo fix" variant="outline" size="small" onPress={undoLastChange} />}
    </StatusCard>
  );
}

function SummaryCard({
  clashes,
  isWide,
  onFixEverything,
  onShowAll,
}: ClashPanelProps & { clashes: Clash[] }): ReactElement {
  const { title, message } = summarizeClashes(clashes);
  const isCompact = useIsCompactLayout();
  return (
    <StatusCard tone="warning">
      <SpringPressable
        accessibilityLabel={`${title}. See all`}
        onPress={onShowAll}
        style={[styles.summary, isWide && styles.wideSummary]}
      >
        <Icon name="error" color="warning" />
        <VStack style={styles.summaryText}>
          <Text weight="bold" color="warning">
            {title}
          </Text>
          {isWide && <Text variant="bodySmall">{message}</Text>}
          <HStack gap="xs">
            <Text variant="bodySmall" weight="bold">
              See all
            </Text>
            <Icon name="chevronRight" size={14} />
          </HStack>
        </VStack>
      </SpringPressable>
      <Button label="Fix everything" icon={isCompact ? undefined : 'sparkles'} size="small" onPress={onFixEverything} />
    </StatusCard>
  );
}

/** One summary with Fix everything. The first temperature clash, or a lone clash of any kind, has its own fix too. */
export function ClashPanel(props: ClashPanelProps): ReactElement {
  const { dinner, plan, isWide, onFixEverything } = props;
  const { clashes } = useOpenClashes(dinner, plan);
  const [firstClash] = clashes;
  if (!firstClash) return <NoClashCard {...props} />;

  const Panes = isWide ? HStack : VStack;
  return (
    <Panes gap="md" align="stretch">
      <VStack isFlexible={isWide}>
        <SummaryCard {...props} clashes={clashes} />
      </VStack>
      {(firstClash.kind === 'temperature' || clashes.length === 1) && (
        <VStack isFlexible={isWide}>
          <ClashBanner dinner={dinner} plan={plan} clash={firstClash} onFixEverything={onFixEverything} />
        </VStack>
      )}
    </Panes>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.md,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  wideSummary: { flexBasis: 160 },
  summaryText: { flexShrink: 1 },
});
