import { readRecord, writeRecord } from '../platform/storedRecords';
import type { KeyValueStorage } from '../platform/types';

/** A list of keys that survives a restart. */
export function createStoredKeyList(storage: KeyValueStorage, recordName: string) {
  let cachedKeys: string[] | undefined;

  return {
    async readKeys(): Promise<string[]> {
      // The list only prevents repeated alerts, so an unreadable one must not block an alert.
      cachedKeys ??=
        (await readRecord<string[]>(storage, recordName).catch(() => null))?.data ?? [];
      return cachedKeys;
    },
    async writeKeys(keys: string[]): Promise<void> {
      if (JSON.stringify(keys) !== JSON.stringify(cachedKeys)) {
        cachedKeys = keys;
        await writeRecord(storage, recordName, { data: keys });
      }
    },
  };
}
