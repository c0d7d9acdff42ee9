export * from './alarm';
export * from './capability';
export { diffAlarms } from './diff-alarms';
export { buildDinnerAlarms, createTestAlarm, isDinnerExpired } from './dinner-alarms';
export { getDayBeforeReminderAt } from './reminder-entries';
export { describeAction, isCheckWarning } from './step-entries';
