import { atom, type WritableAtom } from 'jotai';
import type * as z from 'zod/mini';

import { launchSnapshotAtom, openRecord } from './launch-snapshot';
import { reportUnreadableAtom, SAVED, type SaveResult, writeRecordAtom } from './persistence';
import { encodeRecord, type Migration, type RecordFormat } from './record';

export type StoredAtom<T> = WritableAtom<T, [update: T | ((previous: T) => T)], SaveResult>;

/**
 * Declares a value that is validated when read and saved on every change. It reads as `defaultValue` while the
 * record at `key` is absent or unreadable.
 */
export function createStoredAtom<T>(
  key: string,
  schema: z.ZodMiniType<T>,
  defaultValue: T,
  migrations: readonly Migration[] = []
): StoredAtom<T> {
  const format: RecordFormat<T> = { schema, migrations };
  const changeAtom = atom<{ value: T } | null>(null);

  // The record is decoded on first use, so it is reported when it is first subscribed to or written.
  const recordAtom = atom(
    (get) => openRecord(get(launchSnapshotAtom), key, format),
    (get, set): void => set(reportUnreadableAtom, get(recordAtom).unreadableRecords)
  );
  recordAtom.onMount = (reportUnreadable) => reportUnreadable();

  const storedAtom: StoredAtom<T> = atom(
    (get) => {
      const { value } = get(changeAtom) ?? get(recordAtom);
      return value === undefined ? defaultValue : value;
    },
    (get, set, update) => {
      const previousValue = get(storedAtom);
      const value = typeof update === 'function' ? (update as (previous: T) => T)(previousValue) : update;
      if (value === previousValue) return SAVED;

      set(recordAtom);
      const result = set(writeRecordAtom, get(recordAtom).writableKey, encodeRecord(format, value));
      if (result.status === 'saved') set(changeAtom, { value });
      return result;
    }
  );
  return storedAtom;
}
