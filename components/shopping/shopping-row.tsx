import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { ListRow } from '@/components/list-row';
import { HStack } from '@/components/stack';
import { Text } from '@/components/text';
import { CheckboxRow } from '@/components/toggle-rows';
import { SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { formatItemName, type ShoppingItem } from '@/lib/shopping';

const MAX_NAMED_DISH_COUNT = 6;

type ShoppingRowProps = {
  item: ShoppingItem;
  /** Absent on a read-only list. */
  onChange?: (item: ShoppingItem, isChecked: boolean) => void;
};

function describeUse({ dishNames, note }: ShoppingItem): string {
  if (note) return note;
  if (dishNames.length <= MAX_NAMED_DISH_COUNT) return dishNames.join(', ');
  const namedDishes = dishNames.slice(0, MAX_NAMED_DISH_COUNT - 1);
  return `${namedDishes.join(', ')} and ${dishNames.length - namedDishes.length} more`;
}

export function ShoppingRow({ item, onChange }: ShoppingRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const title = formatItemName(item);
  const subtitle = describeUse(item);
  const growthNotice = item.checkedQuantityText && `Need more · have ${item.checkedQuantityText}`;
  const badge = item.quantityText ? (
    <Badge label={item.quantityText} tone={item.isChecked ? 'neutral' : 'heat'} />
  ) : null;
  const rowProps = {
    title,
    subtitle,
    accessibilityLabel: [title, item.quantityText, subtitle, growthNotice].filter(Boolean).join(', '),
    trailing: isCompact ? null : badge,
    children: (
      <>
        {growthNotice ? (
          <Text variant="bodySmall" weight="bold" color="accent">
            {growthNotice}
          </Text>
        ) : null}
        {isCompact && badge && <HStack style={styles.stackedBadge}>{badge}</HStack>}
      </>
    ),
  };
  if (!onChange) return <ListRow {...rowProps} isStruck={item.isChecked} />;
  return <CheckboxRow {...rowProps} value={item.isChecked} onChange={(isChecked) => onChange(item, isChecked)} />;
}

const styles = StyleSheet.create({ stackedBadge: { marginTop: SPACING.xs } });
