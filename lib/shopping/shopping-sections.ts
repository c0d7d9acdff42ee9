import plur from 'plur';

import type { Dinner } from '../model';
import { capitalizeText } from '../text';
import { formatDate } from '../time';
import { SHOPPING_GROUPS, type ShoppingGroup, type ShoppingItem } from './build-shopping-list';

export type ShoppingSection = { id: ShoppingGroup | 'checked'; title: string; items: ShoppingItem[] };

const GROUP_TITLES: Record<ShoppingGroup, string> = {
  roast: 'The roast',
  weight: 'By the pound',
  count: 'By the piece',
  bundle: 'Cans, cloves and bunches',
  cups: 'By the cup',
  spoons: 'By the spoon',
  unmeasured: 'To taste',
};

/** Unchecked items by unit group, then all checked items. Empty sections are left out. */
export function groupShoppingItems(items: ShoppingItem[]): ShoppingSection[] {
  const uncheckedSections = SHOPPING_GROUPS.map((id) => ({
    id,
    title: GROUP_TITLES[id],
    items: items.filter((item) => item.group === id && !item.isChecked),
  }));
  const checkedSection: ShoppingSection = {
    id: 'checked',
    title: 'Got it',
    items: items.filter((item) => item.isChecked),
  };
  return [...uncheckedSections, checkedSection].filter((section) => section.items.length > 0);
}

export function formatItemName({ name }: ShoppingItem): string {
  return capitalizeText(name);
}

function formatItemLine(item: ShoppingItem): string {
  const quantity = item.quantityText && `: ${item.quantityText}`;
  const note = item.checkedQuantityText ? ` (already have ${item.checkedQuantityText})` : '';
  return `${item.isChecked ? '☑' : '☐'} ${formatItemName(item)}${quantity}${note}`;
}

export function renderShoppingText(dinner: Dinner, items: ShoppingItem[]): string {
  const heading = `Shopping for ${dinner.name}\n${formatDate(dinner.serveAt)} · ${dinner.guests} ${plur('guest', dinner.guests)}`;
  const sections = groupShoppingItems(items).map(({ title, items: sectionItems }) =>
    [title, ...sectionItems.map(formatItemLine)].join('\n')
  );
  return [heading, ...sections].join('\n\n');
}
