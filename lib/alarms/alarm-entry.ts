import type { AlarmKind } from './alarm';

/** One job that is due. The entries of one dinner in one minute become one alarm. */
export type AlarmEntry = {
  fireAt: number;
  kind: AlarmKind;
  critical: boolean;
  dishName: string | null;
  action: string;
  /** `action` already says which dish it is about. */
  namesDish: boolean;
  /** The step that opening the alarm leads to is first. */
  stepIds: string[];
  isCompletable: boolean;
};
