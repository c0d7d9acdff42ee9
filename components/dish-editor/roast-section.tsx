import plur from 'plur';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/chip';
import { FieldLayout } from '@/components/form';
import { RowGroup } from '@/components/row-group';
import { HStack, VStack } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { SwitchRow } from '@/components/toggle-rows';
import type { DishDraft } from '@/hooks/use-dish-draft';
import {
  applySuggestedRoastSize,
  configureDish,
  formatRoastSize,
  getDishCapabilities,
  getSuggestedRoastSize,
  METHOD_LABELS,
  type DishChanges,
  type ThawMethod,
} from '@/lib/catalog';
import { getRoastSize, isSameRoastSize } from '@/lib/editing';
import type { CookingMethod, Dish, Range } from '@/lib/model';
import type { TimedStep } from '@/lib/scheduling';

import { OptionRow, type Option } from './option-row';
import { RoastTimeCard } from './roast-time-card';

const WEIGHT_FIELD_MIN_WIDTH = 120;

const ROAST_COUNT_RANGE: Range = { min: 1, max: 8 };

const THAW_OPTIONS: Record<ThawMethod, Pick<Option, 'title' | 'subtitle' | 'icon'>> = {
  fridge: { title: 'In the fridge', subtitle: 'A day for every 4 lb', icon: 'fridge' },
  coldWater: { title: 'In cold water', subtitle: '30 min a pound, changing the water every half hour', icon: 'water' },
  none: { title: 'Roast from frozen', subtitle: 'Safe, and takes at least half as long again', icon: 'flame' },
};

const METHOD_DESCRIPTIONS: Record<CookingMethod, string> = {
  standard: 'One steady temperature',
  reverseSear: 'Low and slow, then a hot finish',
  slowRoast: 'Low and slow all the way',
};

type RoastSectionProps = {
  draft: DishDraft;
  guests: number;
  timedSteps: TimedStep[];
  weightField: ReactNode;
  /** For an edit that also changes the weight. */
  onReplaceDish: (dish: Dish) => void;
};

export function RoastSection({
  draft,
  guests,
  timedSteps,
  weightField,
  onReplaceDish,
}: RoastSectionProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { dish } = draft;
  const { methods, thawMethods } = getDishCapabilities(dish);
  const suggestedSize = getSuggestedRoastSize(dish, guests);
  const changeDish = (changes: DishChanges): void => void draft.applyEdit(configureDish(dish, changes));

  const thawOptions = thawMethods.map((thawMethod): Option => ({
    ...THAW_OPTIONS[thawMethod],
    key: thawMethod,
    isSelected: thawMethod === (dish.thawMethod ?? 'fridge'),
    onSelect: () => changeDish({ thawMethod }),
  }));
  const methodOptions = methods.map((method): Option => ({
    key: method,
    title: METHOD_LABELS[method],
    subtitle: METHOD_DESCRIPTIONS[method],
    feature: method === 'standard' ? null : 'roastMethods',
    isSelected: method === dish.method,
    onSelect: () => changeDish({ method }),
  }));

  return (
    <>
      <VStack gap="sm" align="flex-start">
        <HStack gap="lg" align="flex-start" isWrapping style={styles.sizeRow}>
          <VStack style={{ flexGrow: 1, flexBasis: WEIGHT_FIELD_MIN_WIDTH * fontScale }}>{weightField}</VStack>
          <FieldLayout label="How many">
            <VStack justify="center" style={styles.stepper}>
              <Stepper
                label="number of roasts"
                value={dish.roastCount ?? 1}
                range={ROAST_COUNT_RANGE}
                onChange={(roastCount) => changeDish({ roastCount, isWeightEdited: true })}
              />
            </VStack>
          </FieldLayout>
        </HStack>
        {suggestedSize && !isSameRoastSize(suggestedSize, getRoastSize(dish)) && (
          <Chip
            size="small"
            icon="users"
            label={`Use ${formatRoastSize(suggestedSize.weightLb, suggestedSize.roastCount)} for ${guests} ${plur('guest', guests)}`}
            onPress={() => onReplaceDish(applySuggestedRoastSize(dish, guests))}
          />
        )}
      </VStack>
      <RowGroup>
        <SwitchRow
          icon="snowflake"
          title="Frozen"
          subtitle="We’ll plan the thaw"
          value={dish.frozen}
          onChange={(frozen) => changeDish({ frozen })}
        />
        {dish.frozen && (
          <OptionRow title="Thaw" icon={THAW_OPTIONS[dish.thawMethod ?? 'fridge'].icon} options={thawOptions} />
        )}
        {methods.length > 1 && <OptionRow title="Method" icon="timer" options={methodOptions} />}
      </RowGroup>
      <RoastTimeCard draft={draft} timedSteps={timedSteps} />
    </>
  );
}

const styles = StyleSheet.create({
  sizeRow: { alignSelf: 'stretch' },
  stepper: { minHeight: 52 },
});
