import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/list-row';
import { Text } from '@/components/text';
import { CheckboxRow } from '@/components/toggle-rows';
import { formatItemName, type ShoppingItem } from '@/lib/shopping';
import { joinWords } from '@/lib/text';

const MAX_NAMED_DISH_COUNT = 6;

type ShoppingRowProps = {
  item: ShoppingItem;
  /** Absent on a read-only list. */
  onChange?: (item: ShoppingItem, isChecked: boolean) => void;
};

function describeUse({ dishNames, note }: ShoppingItem): string {
  if (note) return note;
  if (dishNames.length <= MAX_NAMED_DISH_COUNT) return dishNames.join(', ');
  return joinWords(dishNames, MAX_NAMED_DISH_COUNT);
}

export function ShoppingRow({ item, onChange }: ShoppingRowProps): ReactElement {
  const title = formatItemName(item);
  const subtitle = describeUse(item);
  const growthNotice = item.checkedQuantityText && `Need more · have ${item.checkedQuantityText}`;
  const rowProps: ListRowProps = {
    title,
    subtitle,
    accessibilityLabel: [title, item.quantityText, subtitle, growthNotice].filter(Boolean).join(', '),
    badge: item.quantityText ? { label: item.quantityText, tone: item.isChecked ? 'neutral' : 'primary' } : undefined,
    children: growthNotice ? (
      <Text variant="bodySmall" weight="bold" color="accent">
        {growthNotice}
      </Text>
    ) : null,
  };
  if (!onChange) return <ListRow {...rowProps} isStruck={item.isChecked} />;
  return <CheckboxRow {...rowProps} value={item.isChecked} onChange={(isChecked) => onChange(item, isChecked)} />;
}
