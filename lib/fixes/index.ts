export { suggestClashFix, type ClashFix, type ClashSuggestion } from './clash-fix';
export { describeChanges, type DishChange } from './describe-changes';
export { describeClash, summarizeClashes } from './describe-clash';
export { describeHelp, describeSuggestion, describeUnplacedDishes } from './describe-suggestion';
export { findHelp, type Help } from './help';
export { ignoreClash, restoreClash } from './ignore-clash';
export { findLateStart, suggestServingTimes, suggestThawRescues } from './late-start';
export type { LateStart, LateStartOption, ThawRescue } from './late-start';
export { formatDishes } from './wording';
