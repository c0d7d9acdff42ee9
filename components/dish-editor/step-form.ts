import * as z from 'zod/mini';

import { DEFAULT_STEP_TEMP_F, hasTemperature, normalizeName, type StepValues } from '@/lib/editing';
import { createTextSchema, parseNumber } from '@/lib/input';
import { clampToRange, MAX_INSTRUCTION_LENGTH, MAX_TITLE_LENGTH, type Range, type StepPhase } from '@/lib/model';
import { DAY_MIN } from '@/lib/time';

/** A new or imported step may have no time or temperature yet. */
export type InitialStepValues = Omit<StepValues, 'durationMin'> & { durationMin?: number };

type StepFormValues = Pick<StepValues, 'title' | 'phase' | 'location' | 'passive' | 'pausePoint'> & {
  instruction: string;
  duration: string;
  temperature: string;
  /** Empty for the host. */
  assigneeId: string;
};

const titleSchema = createTextSchema({ maxLength: MAX_TITLE_LENGTH, requiredMessage: 'Say what to do in this step.' });

export const FIELD_VALIDATORS = {
  title: { onDynamic: titleSchema },
  instruction: {
    onDynamic: z
      .string()
      .check(z.maxLength(MAX_INSTRUCTION_LENGTH, `Use ${MAX_INSTRUCTION_LENGTH} characters or fewer.`)),
  },
  /** Any number is valid, because one outside its range is clamped. */
  number: { onDynamic: z.string().check(z.refine((text) => parseNumber(text) !== null, 'Enter a number.')) },
};

/** A refrigerator thaw is edited in days. */
function getDurationUnitMin(phase: StepPhase): number {
  return phase === 'thaw' ? DAY_MIN : 1;
}

export function toFormValues({ durationMin, tempF, ...step }: InitialStepValues): StepFormValues {
  return {
    title: step.title,
    instruction: step.instruction ?? '',
    duration:
      durationMin === undefined ? '' : String(Number((durationMin / getDurationUnitMin(step.phase)).toFixed(2))),
    temperature: String(tempF ?? (hasTemperature(step.location) ? '' : DEFAULT_STEP_TEMP_F)),
    phase: step.phase,
    location: step.location,
    passive: step.passive,
    pausePoint: step.pausePoint,
    assigneeId: step.assigneeId ?? '',
  };
}

export function toStepValues({ duration, temperature, ...values }: StepFormValues): StepValues {
  return {
    ...values,
    title: normalizeName(values.title),
    instruction: values.instruction.trim() || undefined,
    durationMin: (parseNumber(duration) ?? 0) * getDurationUnitMin(values.phase),
    tempF: hasTemperature(values.location) ? (parseNumber(temperature) ?? undefined) : undefined,
    assigneeId: values.assigneeId || undefined,
  };
}

/** The entries of `values` that differ from `initialValues`. */
export function getChanges(initialValues: StepValues, values: StepValues): Partial<StepValues> {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== initialValues[field as keyof StepValues])
  );
}

/** States the range of a field, or what a number outside it will become. */
export function describeRange(text: string, range: Range, unit: string): string {
  const value = parseNumber(text) ?? range.min;
  const clampedValue = clampToRange(value, range);
  if (clampedValue === value) return `${range.min} to ${range.max}${unit}`;
  return `The ${value > range.max ? 'maximum' : 'minimum'} is ${clampedValue}${unit}, so that will be saved.`;
}
