import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useCookState } from '@/hooks/use-cook-state';
import { useDinners } from '@/hooks/use-dinners';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import { usePlan } from '@/hooks/use-plan';
import { useTheme } from '@/hooks/use-theme';
import { isPastDinner } from '@/lib/dinner-list';
import type { Dinner, Plan } from '@/lib/model';
import { formatTime } from '@/lib/time';

function DinnerBar({ dinner, plan }: { dinner: Dinner; plan: Plan }): ReactElement | null {
  const router = useRouter();
  const { colors } = useTheme();
  const hourCycle = useHourCycle();
  const { current, next, isServed } = useCookState(dinner, plan);
  if (isServed) return null;
  const nextText = next ? `${formatTime(next.plannedStart, hourCycle)} · ${next.title}` : 'Your jobs are done';
  const text = current?.title ?? nextText;
  return (
    <Card
      accessibilityLabel={`Back to cooking ${dinner.name}, ${text}`}
      onPress={() => router.navigate(`/dinner/${dinner.id}/cook`)}
      style={[styles.bar, { backgroundColor: colors.hero }]}
    >
      <HStack gap="md">
        <Icon name="bellRing" color="heroAccent" />
        <VStack isFlexible>
          <Overline color="heroAccent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            Cooking · {dinner.name}
          </Overline>
          <Text weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
        </VStack>
        <Icon name="chevronRight" size={20} />
      </HStack>
    </Card>
  );
}

function PlannedDinnerBar({ dinner }: { dinner: Dinner }): ReactElement | null {
  const plan = usePlan(dinner.id);
  return plan ? <DinnerBar dinner={dinner} plan={plan} /> : null;
}

/** Sits above the tabs and leads back to Cook Mode, once for each dinner that is being cooked. */
export function CookingBar(): ReactElement {
  const now = useNow('minute');
  const cookingDinners = useDinners().filter((dinner) => dinner.status === 'cooking' && !isPastDinner(dinner, now));
  return (
    <>
      {cookingDinners.map((dinner) => (
        <PlannedDinnerBar key={dinner.id} dinner={dinner} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: SPACING.sm } });
