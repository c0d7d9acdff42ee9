import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Note } from '@/components/note';
import { VStack } from '@/components/stack';
import { Overline, Strong, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useTheme } from '@/hooks/use-theme';
import { configureDish, COOK_STEP_KEY, getChartRange } from '@/lib/catalog';
import { getSafeTargetF, MIN_MEAT_OVEN_TEMP_F } from '@/lib/editing';
import type { TimedStep } from '@/lib/scheduling';
import { formatDuration, getElapsedMin } from '@/lib/time';

type RoastTimeCardProps = { draft: DishDraft; timedSteps: TimedStep[] };

export function RoastTimeCard({ draft: { dish, applyEdit }, timedSteps }: RoastTimeCardProps): ReactElement | null {
  const { colors } = useTheme();
  const roast = timedSteps.find(({ step }) => step.catalogStepKey === COOK_STEP_KEY);
  if (!roast) return null;

  const chartRange = getChartRange(dish);
  const chartText = chartRange && [...new Set([chartRange.min, chartRange.max])].map(formatDuration).join(' to ');
  const plansChartTime = dish.usesChartTime && !roast.step.isDurationEdited;
  const isShortened = roast.appliance?.ovenType === 'convection' && !roast.step.isDurationEdited;

  function setChartTime(usesChartTime: boolean): void {
    // Turning the option on afresh is what discards an edited time.
    applyEdit(configureDish(configureDish(dish, { usesChartTime: false }), { usesChartTime }));
  }

  return (
    <Card style={[styles.card, { backgroundColor: colors.hero }]}>
      <VStack accessible>
        <Overline color="heroAccent">Roasting time · a guide only</Overline>
        <Text variant="heading">{`${formatDuration(getElapsedMin(roast.start, roast.end))} at ${roast.step.tempF}°F`}</Text>
        <Text variant="bodySmall">
          It’s done when the thermometer reads <Strong>{getSafeTargetF(dish)}°F</Strong>.
          {chartText && ` The federal chart gives ${chartText} for ${dish.weightLb} lb.`}
          {isShortened && ' Your convection oven is 15% quicker.'}
        </Text>
      </VStack>
      {dish.method !== 'standard' && (
        <Note icon="info" color="text">
          {`This is below the federal ${MIN_MEAT_OVEN_TEMP_F}°F minimum, so use it only for a whole cut that isn’t rolled or stuffed.`}
        </Note>
      )}
      {chartRange?.exceedsFormula && (
        <Button
          label={plansChartTime ? 'Go back to the shorter time' : `Plan for ${formatDuration(chartRange.max)}`}
          icon={plansChartTime ? 'undo' : 'timer'}
          variant="outline"
          size="small"
          style={styles.button}
          onPress={() => setChartTime(!plansChartTime)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md }, button: { alignSelf: 'flex-start' } });
