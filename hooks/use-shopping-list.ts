import type { Dinner } from '@/lib/model';
import {
  buildShoppingList,
  clearShoppingChecks,
  formatItemName,
  renderShoppingText,
  setItemChecked,
  type ShoppingItem,
} from '@/lib/shopping';

import { useDinnerActions } from './use-dinner-actions';
import { useServices } from './use-services';
import { useToast } from './use-toast';

type ShoppingList = {
  items: ShoppingItem[];
  setChecked(item: ShoppingItem, isChecked: boolean): void;
  clearChecks(): void;
  shareList(): Promise<void>;
};

export function useShoppingList(dinner: Dinner): ShoppingList {
  const { editDinner } = useDinnerActions();
  const { shareSheet } = useServices();
  const { showToast } = useToast();
  const items = buildShoppingList(dinner);

  /** A checked row leaves its section, so a mistaken tap needs Undo. */
  function editChecks(edit: (latest: Dinner) => Dinner, message: string): void {
    const { shoppingChecks } = dinner;
    if (editDinner(dinner.id, edit).status !== 'saved') return;
    showToast({ message, onUndo: () => editDinner(dinner.id, (latest) => ({ ...latest, shoppingChecks })) });
  }

  function setChecked(item: ShoppingItem, isChecked: boolean): void {
    const message = `${isChecked ? 'Checked off' : 'Back on the list'}: ${formatItemName(item)}`;
    editChecks((latest) => setItemChecked(latest, item, isChecked), message);
  }

  async function shareList(): Promise<void> {
    const title = `Shopping for ${dinner.name}`;
    const result = await shareSheet.shareText({ title, text: renderShoppingText(dinner, items) });
    if (result.status === 'failed') showToast({ message: 'Couldn’t share the list. Please try again.' });
  }

  return {
    items,
    setChecked,
    clearChecks: () => editChecks(clearShoppingChecks, 'Everything is back on the list'),
    shareList,
  };
}
