import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { CookModeButton } from '@/components/cook/cook-mode-button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { EmptyView } from '@/components/empty-view';
import { IconButton } from '@/components/icon-button';
import { RowGroupItem } from '@/components/row-group';
import { Screen, ScreenList } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { PaidRoute } from '@/components/unlock/paid-route';
import { SPACING } from '@/constants/layout';
import { useShoppingList } from '@/hooks/use-shopping-list';
import type { Dinner } from '@/lib/model';
import { groupShoppingItems, type ShoppingItem, type ShoppingSection } from '@/lib/shopping';

import { ShoppingRow } from './shopping-row';
import { ShoppingSummary } from './shopping-summary';

type ListEntry =
  | { type: 'heading'; key: string; section: ShoppingSection }
  | { type: 'item'; key: string; item: ShoppingItem; isFirst: boolean; isLast: boolean };

function flattenSections(sections: ShoppingSection[]): ListEntry[] {
  return sections.flatMap((section): ListEntry[] => [
    { type: 'heading', key: section.id, section },
    ...section.items.map((item, index): ListEntry => {
      return { type: 'item', key: item.key, item, isFirst: index === 0, isLast: index === section.items.length - 1 };
    }),
  ]);
}

function EmptyShopping({ dinner }: { dinner: Dinner }): ReactElement {
  const router = useRouter();
  const hostMessage =
    dinner.dishes.length === 0
      ? 'Add dishes to the menu and their ingredients add up here.'
      : 'Add ingredients to your dishes and they add up here.';
  const menuAction = { label: 'Open the menu', onPress: () => router.dismissTo(`/dinner/${dinner.id}`) };
  return (
    <Screen title="Shopping" backHref={`/dinner/${dinner.id}`}>
      <EmptyView
        illustration="shopping"
        title="Nothing to buy yet"
        message={dinner.membership ? 'The list fills in as the host adds ingredients.' : hostMessage}
        actions={dinner.membership ? [] : [menuAction]}
      />
    </Screen>
  );
}

function UnlockedShopping({ dinner }: { dinner: Dinner }): ReactElement {
  const { items, setChecked, clearChecks, shareList } = useShoppingList(dinner);
  if (items.length === 0) return <EmptyShopping dinner={dinner} />;
  const isEditable = !dinner.membership;

  function renderEntry({ item: entry }: { item: ListEntry }): ReactElement {
    if (entry.type === 'item') {
      return (
        <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
          <ShoppingRow item={entry.item} onChange={isEditable ? setChecked : undefined} />
        </RowGroupItem>
      );
    }
    const action = entry.section.id === 'checked' && isEditable && (
      <Button label="Uncheck all" icon="undo" variant="outline" size="small" onPress={clearChecks} />
    );
    return <SectionHeading title={entry.section.title} action={action} style={styles.heading} />;
  }

  return (
    <Screen
      title="Shopping"
      backHref={`/dinner/${dinner.id}`}
      actions={
        <>
          <CookModeButton dinner={dinner} />
          <IconButton icon="share" accessibilityLabel="Share the list" onPress={shareList} />
        </>
      }
      hasCustomBody
    >
      <ScreenList
        data={flattenSections(groupShoppingItems(items))}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        ListHeaderComponent={<ShoppingSummary dinner={dinner} items={items} />}
      />
    </Screen>
  );
}

export function ShoppingScreen({ dinner }: DinnerScreenProps): ReactElement {
  return (
    <PaidRoute feature="shoppingList" dinner={dinner}>
      <UnlockedShopping dinner={dinner} />
    </PaidRoute>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.gutter, paddingBottom: SPACING.md } });
