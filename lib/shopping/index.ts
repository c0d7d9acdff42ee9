export { buildShoppingList, getScaledQty, type ShoppingItem } from './build-shopping-list';
export { formatQuantity } from './format-quantity';
export { clearShoppingChecks, setItemChecked } from './shopping-checks';
export { formatItemName, groupShoppingItems, renderShoppingText, type ShoppingSection } from './shopping-sections';
export { normalizeUnit } from './units';
