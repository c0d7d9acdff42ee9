import * as z from 'zod/mini';

import type { Range } from '../model';
import { MAX_ID_LENGTH } from './limits';

const TIME_RANGE: Range = { min: Date.UTC(2000, 0), max: Date.UTC(2200, 0) };

export function limitNumber({ min, max }: Range): z.ZodMiniNumber<number> {
  return z.number().check(z.minimum(min), z.maximum(max));
}

export function limitText(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(maxLength));
}

/** Checks the count first, because zod would otherwise collect an issue for each element of an oversized array. */
export function limitArray<Item>(item: z.ZodMiniType<Item>, maxCount: number): z.ZodMiniType<Item[]> {
  return z.pipe(z.array(z.unknown()).check(z.maxLength(maxCount)), z.array(item));
}

/** Ids become object keys and route segments, so names such as `constructor` are refused. */
export const idSchema = limitText(MAX_ID_LENGTH).check(
  z.regex(/^[\w.:-]+$/),
  z.refine((id) => !(id in Object.prototype))
);

export function limitRecord<Value>(
  value: z.ZodMiniType<Value>,
  maxCount: number
): z.ZodMiniType<Record<string, Value>> {
  const anyRecord = z
    .record(z.string(), z.unknown())
    .check(z.refine((record) => Object.keys(record).length <= maxCount));
  return z.pipe(anyRecord, z.record(idSchema, value));
}

export const timeSchema = limitNumber(TIME_RANGE);
export const counterSchema = z.int().check(z.minimum(0), z.maximum(TIME_RANGE.max));
