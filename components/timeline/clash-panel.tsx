import plur from 'plur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { Icon } from '@/components/icon';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';
import { TONE_COLORS } from '@/components/tones';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { FIX_UNDO_LABEL } from '@/hooks/use-fix-actions';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useOpenClashes } from '@/hooks/use-open-clashes';
import { useTheme } from '@/hooks/use-theme';
import { useUndo } from '@/hooks/use-undo';
import { describeClash, summarizeClashes } from '@/lib/fixes';
import { formatTime } from '@/lib/time';

import { ClashBanner } from './clash-banner';

type ClashPanelProps = DinnerScreenProps & {
  /** Lays the banners out side by side, and leaves "No clashes" to the header. */
  isWide: boolean;
  onFixEverything: () => void;
  onShowAll: () => void;
};

/** The state without an open clash. It keeps the last fix undoable after its toast has gone. */
function SettledCard({ dinner, plan, isWide, onShowAll }: ClashPanelProps): ReactElement | null {
  const { colors } = useTheme();
  const hourCycle = useHourCycle();
  const ignoredCount = useOpenClashes(dinner, plan).ignoredClashes.length;
  const { undoLabel, undoLastChange } = useUndo(dinner.id);
  const canUndo = undoLabel === FIX_UNDO_LABEL;
  if (isWide && ignoredCount === 0 && !canUndo) return null;

  const { fill, content } = TONE_COLORS[ignoredCount > 0 ? 'warning' : 'success'];
  return (
    <Card style={[styles.settledCard, { backgroundColor: colors[fill], borderColor: colors[content] }]}>
      <Icon name={ignoredCount > 0 ? 'eyeOff' : 'checkCircle'} color={content} />
      <VStack accessible style={styles.settledText}>
        <Text weight="bold" color={content}>
          {ignoredCount > 0 ? `${ignoredCount} ${plur('clash', ignoredCount)} ignored` : 'No clashes'}
        </Text>
        {ignoredCount === 0 && (
          <Text variant="bodySmall">{`Dinner is ready at ${formatTime(dinner.serveAt, hourCycle)}.`}</Text>
        )}
      </VStack>
      {ignoredCount > 0 && <Button label="Review" variant="outline" size="small" onPress={onShowAll} />}
      {canUndo && (
        <Button
          label="Undo"
          accessibilityLabel="Undo the fix"
          variant="outline"
          size="small"
          onPress={undoLastChange}
        />
      )}
    </Card>
  );
}

/** One summary with Fix everything, and the first temperature clash with its own fix. */
export function ClashPanel(props: ClashPanelProps): ReactElement {
  const { dinner, plan, isWide, onFixEverything, onShowAll } = props;
  const hourCycle = useHourCycle();
  const { clashes } = useOpenClashes(dinner, plan);
  const [firstClash] = clashes;
  if (!firstClash) return <SettledCard {...props} />;

  const hasOvenClash = firstClash.kind === 'temperature';
  const summary =
    clashes.length === 1 && !hasOvenClash
      ? describeClash(firstClash, dinner, plan, hourCycle)
      : summarizeClashes(clashes);
  const Panes = isWide ? HStack : VStack;
  return (
    <Panes gap="md" align={isWide ? 'flex-start' : 'stretch'}>
      <VStack isFlexible={isWide}>
        <Banner
          tone="warning"
          {...summary}
          actions={[
            { label: 'Fix everything', icon: 'sparkles', onPress: onFixEverything },
            { label: 'See all', accessibilityLabel: 'See all clashes', onPress: onShowAll },
          ]}
        />
      </VStack>
      {hasOvenClash && (
        <VStack isFlexible={isWide}>
          <ClashBanner dinner={dinner} plan={plan} clash={firstClash} onFixEverything={onFixEverything} />
        </VStack>
      )}
    </Panes>
  );
}

const styles = StyleSheet.create({
  settledCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  settledText: { flexGrow: 1, flexBasis: 120 },
});
