import * as z from 'zod/mini';

import type { Range } from '../model';
import { parseNumber } from './parse-number';

type NumberRule = {
  range: Range;
  /** Follows the range in the message, such as "lb". */
  unit?: string;
  isInteger?: boolean;
};

/** Validates the text of a number field and parses it to a number. */
export function createNumberSchema({ range, unit, isInteger = false }: NumberRule): z.ZodMiniType<number, string> {
  const rangeText = [`${range.min} to ${range.max}`, unit].filter(Boolean).join(unit?.startsWith('°') ? '' : ' ');
  const message = `Enter a ${isInteger ? 'whole number' : 'number'} from ${rangeText}.`;

  function isAllowed(value: number): boolean {
    return value >= range.min && value <= range.max && (!isInteger || Number.isInteger(value));
  }

  return z.pipe(z.pipe(z.string(), z.transform(parseNumber)), z.number(message).check(z.refine(isAllowed, message)));
}

type TextRule = {
  maxLength: number;
  /** The error for blank text, such as "Give the dinner a name." */
  requiredMessage: string;
};

/** Validates a required one-line text, trims it and collapses its whitespace. */
export function createTextSchema({ maxLength, requiredMessage }: TextRule): z.ZodMiniType<string, string> {
  return z.string().check(
    z.overwrite((text) => text.trim().replace(/\s+/g, ' ')),
    z.minLength(1, requiredMessage),
    z.maxLength(maxLength, `Use ${maxLength} characters or fewer.`)
  );
}
