export { buildSnapshot, type SnapshotOptions } from './build-snapshot';
export {
  applyCompleteStep,
  selectNewCommands,
  START_COOKING_TIMEOUT_MS,
  type Command,
  type CompleteStepCommand,
} from './command';
export { getStartCookingPath } from './dinner-window';
export { getUrlPath, NEXT_URL } from './links';
export { getLiveActivityContent, getWidgetEntries, type DisplayCard, type LiveActivityContent } from './projections';
export type { Snapshot } from './snapshot';
