export { DishIcon } from './dish-icon';
export type { IconName } from './glyph';
export { Icon } from './icon';
export { InlineIcon } from './inline-icon';
export { APPLIANCE_ICONS, LOCATION_ICONS } from './model-icons';
