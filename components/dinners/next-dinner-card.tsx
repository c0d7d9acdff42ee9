import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { HStack } from '@/components/stack';
import { RAISED_BORDER, SPACING } from '@/constants/layout';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { usePlan } from '@/hooks/use-plan';
import { useTheme } from '@/hooks/use-theme';
import { describeMenuSize, getDinnerState } from '@/lib/dinner-list';
import { summarizeClashes } from '@/lib/fixes';
import type { Clash, Dinner } from '@/lib/model';
import { getUpcomingClashes } from '@/lib/scheduling';
import { buildShoppingList } from '@/lib/shopping';
import { formatTime } from '@/lib/time';

import { getDinnerHref } from './dinner-href';
import { OptionsButton, type DinnerItemProps } from './dinner-row';
import { HeroBand } from './hero-band';
import { NextStepPanel } from './next-step-panel';

function ClashBadge({ clashes, ignoredCount }: { clashes: Clash[]; ignoredCount: number }): ReactElement {
  const { title } = summarizeClashes(clashes);
  if (clashes.length > 0) return <Badge icon="alert" tone="danger" label={`${title} to fix`} />;
  if (ignoredCount > 0) return <Badge icon="eyeOff" label="Clashes ignored" />;
  return <Badge icon="checkCircle" tone="success" label={title} />;
}

function ShoppingBadge({ dinner }: { dinner: Dinner }): ReactElement | null {
  const items = buildShoppingList(dinner);
  const uncheckedCount = items.filter((item) => !item.isChecked).length;
  if (items.length === 0) return null;
  if (uncheckedCount === 0) return <Badge icon="basket" tone="success" label="Shopping done" />;
  return <Badge icon="basket" label={`${uncheckedCount} left to buy`} />;
}

function HelperBadge({ dinner: { helpers, membership } }: { dinner: Dinner }): ReactElement {
  const helper = helpers.find(({ id }) => id === membership?.helperId);
  return <Badge icon="users" tone="info" label={helper ? `Helping as ${helper.displayName}` : 'Helping'} />;
}

export function NextDinnerCard({ dinner, now, onOpenOptions }: DinnerItemProps): ReactElement | null {
  const router = useRouter();
  const { colors } = useTheme();
  const hourCycle = useHourCycle();
  const plan = usePlan(dinner.id);
  const { isLocked } = useFeatureGate();
  if (!plan) return null;

  const state = getDinnerState(dinner, plan, now);
  const showsClashes = !dinner.membership && (state.kind === 'upcoming' || state.kind === 'active');
  const showsShopping = !dinner.membership && dinner.status === 'draft' && !isLocked('shoppingList');

  return (
    <Card isFlush>
      <HeroBand
        label={`Serving at ${formatTime(dinner.serveAt, hourCycle)}`}
        title={dinner.name}
        subtitle={describeMenuSize(dinner.guests, dinner.dishes.length)}
        onPress={() => router.navigate(getDinnerHref(dinner))}
      />
      <View style={{ height: RAISED_BORDER.borderWidth, backgroundColor: colors.outline }} />
      <NextStepPanel dinner={dinner} state={state} now={now} />
      <HStack gap="xs" style={styles.footer}>
        <HStack isFlexible isWrapping style={styles.badges}>
          {dinner.membership && <HelperBadge dinner={dinner} />}
          {!dinner.membership && state.kind === 'emptyMenu' && <Badge icon="edit" label="Draft" />}
          {showsClashes && (
            <ClashBadge
              clashes={getUpcomingClashes(plan.clashes, now)}
              ignoredCount={getUpcomingClashes(plan.ignoredClashes, now).length}
            />
          )}
          {showsShopping && <ShoppingBadge dinner={dinner} />}
        </HStack>
        <OptionsButton dinner={dinner} onOpenOptions={onOpenOptions} />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  badges: { paddingVertical: SPACING.sm },
});
