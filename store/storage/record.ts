import * as z from 'zod/mini';

/** Converts the data of one format version to the next. */
export type Migration = (data: unknown) => unknown;

export type RecordFormat<T> = {
  schema: z.ZodMiniType<T>;
  /** `migrations[0]` converts version 1 to version 2, and so on. The current version is one more than the length. */
  migrations: readonly Migration[];
};

export type UnreadableReason = 'damaged' | 'newerVersion';
type DecodeResult<T> = { status: 'decoded'; value: T } | { status: 'unreadable'; reason: UnreadableReason };
export type EncodeResult = { status: 'encoded'; text: string } | { status: 'invalid' | 'tooLarge' };

/** Android reads a row through a 2 MB cursor window, so it accepts a larger value but can never read it back. */
export const MAX_RECORD_BYTES = 1_900_000;

const envelopeSchema = z.object({ version: z.int().check(z.minimum(1)), data: z.unknown() });

function getVersion(format: RecordFormat<unknown>): number {
  return format.migrations.length + 1;
}

/** Returns only text that `decodeRecord` can read again. */
export function encodeRecord<T>(format: RecordFormat<T>, value: T): EncodeResult {
  if (!format.schema.safeParse(value).success) return { status: 'invalid' };
  const text = JSON.stringify({ version: getVersion(format), data: value });
  if (new TextEncoder().encode(text).length > MAX_RECORD_BYTES) return { status: 'tooLarge' };
  return { status: 'encoded', text };
}

export function decodeRecord<T>(format: RecordFormat<T>, text: string): DecodeResult<T> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > getVersion(format)) return { status: 'unreadable', reason: 'newerVersion' };
    const migratedData = format.migrations.slice(version - 1).reduce((result, migrate) => migrate(result), data);
    return { status: 'decoded', value: format.schema.parse(migratedData) };
  } catch {
    return { status: 'unreadable', reason: 'damaged' };
  }
}
