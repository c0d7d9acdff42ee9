export { ActionMenuSheet, type MenuAction } from './action-menu-sheet';
export { ConfirmSheet, DiscardEditsSheet } from './confirm-sheet';
export { DateTimeSheet } from './date-time-sheet';
export { Sheet } from './sheet';
