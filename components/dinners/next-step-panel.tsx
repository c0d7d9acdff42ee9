import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, LOCATION_ICONS } from '@/components/icon';
import { IconTile, type IconTileProps } from '@/components/icon-tile';
import { SpringPressable } from '@/components/spring-pressable';
import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useHasReminder } from '@/hooks/use-has-reminder';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { describeDinnerState, type DinnerState } from '@/lib/dinner-list';
import type { Dinner } from '@/lib/model';

import { getDinnerHref } from './dinner-href';

const STATE_TILES: Record<Exclude<DinnerState['kind'], 'upcoming'>, IconTileProps> = {
  emptyMenu: { icon: 'plus', tone: 'primary' },
  lateStart: { icon: 'alert', tone: 'warning' },
  active: { icon: 'bellRing', tone: 'primary' },
  blocked: { icon: 'thermometer', tone: 'warning' },
  unassigned: { icon: 'users' },
  finished: { icon: 'checkCircle', tone: 'success' },
};

function getTileProps(state: DinnerState): IconTileProps {
  if (state.kind !== 'upcoming') return STATE_TILES[state.kind];
  return { icon: state.step.phase === 'thaw' ? 'snowflake' : LOCATION_ICONS[state.step.location] };
}

function getPanelHref(dinner: Dinner, state: DinnerState): Href {
  if (state.kind === 'emptyMenu') return getDinnerHref(dinner);
  return dinner.status === 'cooking' ? `/dinner/${dinner.id}/cook` : `/dinner/${dinner.id}/timeline`;
}

type NextStepPanelProps = { dinner: Dinner; state: DinnerState; now: number };

/** Says what the dinner needs next, and opens the screen for it. */
export function NextStepPanel({ dinner, state, now }: NextStepPanelProps): ReactElement {
  const router = useRouter();
  const hourCycle = useHourCycle();
  const hasReminder = useHasReminder(dinner.id, state.kind === 'upcoming' ? state.step.plannedStart : null);
  const { label, headline, title, detail } = describeDinnerState(dinner, state, { now, hourCycle });
  const fullDetail = hasReminder ? `${detail} We’ll remind you.` : detail;

  return (
    <SpringPressable
      accessibilityLabel={`${label} ${headline}, ${title}, ${fullDetail}`}
      onPress={() => router.navigate(getPanelHref(dinner, state))}
      style={styles.panel}
    >
      <HStack gap="md">
        <IconTile {...getTileProps(state)} />
        <VStack isFlexible>
          <Overline color={state.kind === 'lateStart' ? 'warning' : 'accent'}>{label}</Overline>
          <Text variant="heading" isTabular>
            {headline}
          </Text>
        </VStack>
        <Icon name="chevronRight" size={20} />
      </HStack>
      <VStack>
        <Text weight="bold">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {fullDetail}
        </Text>
      </VStack>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
