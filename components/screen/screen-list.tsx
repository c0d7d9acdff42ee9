import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { useScreenPadding } from './screen-padding';

type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A `FlashList` as the body of a `Screen` with `hasCustomBody`. */
export function ScreenList<Item>(listProps: ScreenListProps<Item>): ReactElement {
  const padding = useScreenPadding();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      {...listProps}
    />
  );
}
