import { MAX_DISH_COUNT, MAX_HELPER_COUNT } from '../model';

export type MessageLimits = { maxEncodedLength: number; maxJsonBytes: number };

/** A CloudKit record holds 1 MB, and a stored dinner 1.9 MB. */
export const PLAN_LIMITS: MessageLimits = { maxEncodedLength: 900_000, maxJsonBytes: 1_800_000 };
export const PROGRESS_LIMITS: MessageLimits = { maxEncodedLength: 100_000, maxJsonBytes: 200_000 };

/** A copy with the message around it, after a mail program has wrapped and quoted it. */
export const MAX_INVITE_TEXT_LENGTH = 1_000_000;

/** A plan is 7 levels deep. */
export const MAX_MESSAGE_DEPTH = 10;
export const MAX_ID_LENGTH = 120;

/** Every phone that has ever joined counts, also after it has left. */
export const MAX_PARTICIPANT_COUNT = 8 * MAX_HELPER_COUNT;
export const MAX_STEP_CHANGE_COUNT = 1000;
/** A helper's later steps ring for the host too. */
export const MAX_CONFIRMED_STEP_COUNT = 1000;

// Planning is quadratic in checks and oven steps, and creates one step per repetition.
export const MAX_CHECK_COUNT = 2 * MAX_DISH_COUNT;
export const MAX_OVEN_STEP_COUNT = 5 * MAX_DISH_COUNT;
export const MAX_REPETITION_COUNT = 1000;

/** How far any step or course may lie from the serving time. */
export const MAX_SPAN_DAYS = 366;
