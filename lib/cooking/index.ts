export { getAdvanceJobs } from './advance-jobs';
export { getBlockingChecks } from './blocking-checks';
export { completeStep, getLatenessMin, opensCheckEarly, reopenStep } from './complete-step';
export {
  getCookState,
  getCookStateChangeTimes,
  getStepStatuses,
  isCheckDue,
  type CookState,
  type StepStatus,
} from './cook-state';
export { finishDinner, startCooking, stopCooking } from './cooking-status';
export { findEarlyRoast } from './early-roast';
export { editDinner } from './edit-dinner';
export { extendStep } from './extend-step';
export { updateStepProgress } from './pin-steps';
export { getEarliestServeAt, pushBackDinner } from './push-back';
export { getPutAwayDeadline, type PutAwayDeadline } from './put-away';
export { buildShiftPreview, type MovedStep, type ShiftPreview, type WaitingDish } from './shift-preview';
export { getDialSettingAt, getStateLabel, hasRunOut } from './step-display';
export { undoChange } from './undo-change';
