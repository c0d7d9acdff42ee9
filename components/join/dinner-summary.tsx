import plur from 'plur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { SeasonIllustration } from '@/components/illustrations';
import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useTheme } from '@/hooks/use-theme';
import { formatDate, formatTime } from '@/lib/time';
import type { OpenedInvite } from '@/store/sharing/joining';

export function DinnerSummary({ invite }: { invite: OpenedInvite }): ReactElement {
  const { colors } = useTheme();
  const hourCycle = useHourCycle();
  const isCompact = useIsCompactLayout();
  const { name, serveAt, dishes } = invite.plan.dinner;
  const isLive = invite.inviteId !== null;
  return (
    <Card isFlush>
      <HStack style={[styles.block, { backgroundColor: colors.hero }]}>
        <VStack isFlexible gap="xs">
          <Overline color="heroAccent">{`Serving at ${formatTime(serveAt, hourCycle)}`}</Overline>
          <Text variant={isCompact ? 'bodyLarge' : 'heading'} weight="black" role="heading">
            {name}
          </Text>
          <Text variant="bodySmall" weight="bold">
            {`${formatDate(serveAt)} · ${dishes.length} ${plur('dish', dishes.length)}`}
          </Text>
        </VStack>
        {!isCompact && <SeasonIllustration width={84} />}
      </HStack>
      <VStack gap="sm" align="flex-start" style={styles.block}>
        {isLive ? <Badge icon="cloud" tone="success" label="Live plan" /> : <Badge icon="copy" label="Copy" />}
        <Text variant="bodySmall" color="textSecondary">
          {isLive
            ? 'You get the host’s changes, and they see what you finish.'
            : 'If the plan changes, the host will send you a new copy.'}
        </Text>
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({ block: { padding: SPACING.lg } });
