import type { KeyValueStorage } from '../platform/types';

/** A list of keys that survives a restart. A key contains no line break. */
export function createStoredKeyList(storage: KeyValueStorage, storageKey: string) {
  let cachedText: string | undefined;

  return {
    async readKeys(): Promise<string[]> {
      // The list only prevents repeated alerts, so an unreadable one must not block an alert.
      cachedText ??= (await storage.getItem(storageKey).catch(() => null)) ?? '';
      return cachedText === '' ? [] : cachedText.split('\n');
    },
    async writeKeys(keys: string[]): Promise<void> {
      const text = keys.join('\n');
      if (text !== cachedText) {
        cachedText = text;
        await storage.setItem(storageKey, text);
      }
    },
  };
}
