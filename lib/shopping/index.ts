export { buildShoppingList, getScaledQty, type ShoppingItem } from './build-shopping-list';
export { formatFraction, formatQuantity } from './format-quantity';
export { clearShoppingChecks, setItemChecked } from './shopping-checks';
export { formatItemName, groupShoppingItems, renderShoppingText, type ShoppingSection } from './shopping-sections';
export { normalizeUnit, type Quantity } from './units';
