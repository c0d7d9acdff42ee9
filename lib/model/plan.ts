import type { OvenAction } from './progress';
import type { Hold, StepLocation, StepPhase } from './step';

/** `recipe` is a stored step of a dish, with the same id. The scheduler generates every other kind. */
export type PlanStepKind = 'recipe' | 'wait' | 'repeat' | 'takeOut' | OvenAction['kind'] | 'warmPlates' | 'serveUp';

export type PlanStep = {
  id: string;
  kind: PlanStepKind;
  /** `null` on dial changes, plate warming and the serve-up. */
  dishId: string | null;
  dishName: string | null;
  /** `null` on dial changes. */
  courseId: string | null;
  title: string;
  instruction: string | null;
  tip: string | null;
  plannedStart: number;
  /** Exclusive. Equals `plannedStart` on `repeat`, `takeOut` and `turnOff` steps. */
  plannedEnd: number;
  durationMin: number;
  phase: StepPhase;
  location: StepLocation;
  /** `null` on the counter and in the refrigerator. */
  applianceId: string | null;
  applianceName: string | null;
  /** Recipe temperature. */
  tempF: number | null;
  /** The dial setting for this step's own `tempF`, after convection and offset. */
  dialTempF: number | null;
  /** The dial setting of a shared oven when the step starts, if it differs from `dialTempF`. */
  sharedDialTempF: number | null;
  /** Space taken on the appliance: rack slots in an oven, otherwise 1. 0 when the step occupies nothing. */
  slotCount: number;
  passive: boolean;
  /** `false` on a wait in which the food stays as it is. Such a step has no alarm and never interrupts the cook. */
  needsAction: boolean;
  isThermometerCheck: boolean;
  targetTempF: number | null;
  probeLocation: string | null;
  isRest: boolean;
  /** The thermometer check of another dish that must pass before this step starts. */
  dependsOnStepId: string | null;
  /** Set on `wait` steps. `durationMin` exceeds `maxWaitMin` only after a live change. */
  hold: Hold | null;
  assigneeId: string | null;
  recheckAt: number | null;
  doneAt: number | null;
};

/** A period at one dial setting. */
export type OvenBand = { applianceId: string; start: number; end: number; tempF: number; dialTempF: number };

export type ClashKind = 'temperature' | 'rack' | 'burner' | 'hands';

export type Clash = {
  /** Stays the same while the clash's steps do, also when the serving time moves. */
  id: string;
  kind: ClashKind;
  dinnerId: string;
  /** `null` on a `hands` clash. */
  applianceId: string | null;
  /** The helper of a `hands` clash; `null` for the host and for other kinds. */
  assigneeId: string | null;
  stepIds: string[];
  windowStart: number;
  windowEnd: number;
};

export type Plan = {
  /** Ordered by `plannedStart`, then in the order in which a cook does steps of the same minute. */
  steps: PlanStep[];
  /** The dial changes among `steps`, in the form that `Progress` records. */
  ovenActions: OvenAction[];
  ovenBands: OvenBand[];
  /** Open clashes, temperature first, then by time. */
  clashes: Clash[];
  ignoredClashes: Clash[];
};

/** The setting that the cook must dial for `step`. Cook Mode, alarms and exports show only this one. */
export function getDialSetting(step: PlanStep): number | null {
  return step.sharedDialTempF ?? step.dialTempF;
}
