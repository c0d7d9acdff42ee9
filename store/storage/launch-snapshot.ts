import { atom } from 'jotai';

import type { KeyValueStorage } from '@/services/key-value-storage';

import { decodeRecord, type RecordFormat, type UnreadableReason } from './record';

/** Every stored key at launch, with its text, or `null` where the read failed. */
type LaunchSnapshot = ReadonlyMap<string, string | null>;

export type UnreadableRecord = { key: string; reason: UnreadableReason };

type OpenedRecord<T> = {
  value: T | undefined;
  /** The key that changes are written to. */
  writableKey: string;
  unreadableRecords: UnreadableRecord[];
};

const REPLACEMENT_SUFFIX = '~';

export const launchSnapshotAtom = atom<LaunchSnapshot>(new Map());

/** Reads each key separately, because one unreadable row fails a whole `multiGet` on Android. */
export async function readLaunchSnapshot(storage: KeyValueStorage): Promise<LaunchSnapshot> {
  const keys = await storage.getAllKeys();
  const entries = keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const);
  return new Map(await Promise.all(entries));
}

/** Whether `key` holds the replacement of an unreadable record. */
export function isReplacementKey(key: string): boolean {
  return key.endsWith(REPLACEMENT_SUFFIX);
}

/** An unreadable record is never overwritten: its replacement is read from and written to `key~`. */
export function openRecord<T>(snapshot: LaunchSnapshot, key: string, format: RecordFormat<T>): OpenedRecord<T> {
  const text = snapshot.get(key);
  if (text === undefined) return { value: undefined, writableKey: key, unreadableRecords: [] };

  const result = decodeRecord(format, text ?? '');
  if (result.status === 'decoded') return { value: result.value, writableKey: key, unreadableRecords: [] };

  const replacement = openRecord(snapshot, key + REPLACEMENT_SUFFIX, format);
  return { ...replacement, unreadableRecords: [{ key, reason: result.reason }, ...replacement.unreadableRecords] };
}
