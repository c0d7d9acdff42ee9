import type { KeyValueStorage } from '@/services/key-value-storage';

type FakeStorage = KeyValueStorage & {
  records: Map<string, string>;
  /** The key of every successful write or removal, in order. */
  writtenKeys: string[];
  /** While set, writes and removals reject, as on a full disk. */
  isFailing: boolean;
};

export function createFakeStorage(): FakeStorage {
  function recordWrite(key: string) {
    if (storage.isFailing) throw new Error(`Write of key "${key}" failed: isFailing is set.`);
    storage.writtenKeys.push(key);
  }

  const storage: FakeStorage = {
    records: new Map(),
    writtenKeys: [],
    isFailing: false,
    getAllKeys: async () => [...storage.records.keys()],
    getItem: async (key) => storage.records.get(key) ?? null,
    async setItem(key, value) {
      recordWrite(key);
      storage.records.set(key, value);
    },
    async removeItem(key) {
      recordWrite(key);
      storage.records.delete(key);
    },
  };
  return storage;
}
