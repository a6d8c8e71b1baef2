import type { KeyValueStorage } from './types';

const FORMAT_VERSION = 1;

export interface StoredRecord<Data = unknown> {
  /** The user who was signed in at the write. Absent from a record that belongs to the device. */
  userId?: string | null;
  data: Data;
}

function getStorageKey(name: string): string {
  return `yardlight.${name}`;
}

/** Resolves with null for a missing or corrupt record, or an unknown version. Rejects when storage does. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  name: string,
): Promise<StoredRecord<Data> | null> {
  const text = await storage.getItem(getStorageKey(name));
  try {
    const record = text === null ? null : JSON.parse(text);
    return record?.version === FORMAT_VERSION ? record : null;
  } catch {
    return null;
  }
}

export function writeRecord(
  storage: KeyValueStorage,
  name: string,
  record: StoredRecord,
): Promise<void> {
  return storage.setItem(
    getStorageKey(name),
    JSON.stringify({ version: FORMAT_VERSION, ...record }),
  );
}

export function removeRecord(storage: KeyValueStorage, name: string): Promise<void> {
  return storage.removeItem(getStorageKey(name));
}
