import type { KeyValueStorage } from '@/device';

/** A release that changes a stored type raises this and converts the older values in `read`. */
const SCHEMA_VERSION = 1;

export interface StoredValue<Value> {
  read: () => Value | null;
  write: (value: Value) => void;
  remove: () => void;
}

/** A JSON value under one key, so that each write is atomic, with its schema version. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
): StoredValue<Value> {
  return {
    read() {
      const json = storage.getItem(key);
      if (json === null) return null;
      const { version, value } = JSON.parse(json) as { version: number; value: Value };
      if (version !== SCHEMA_VERSION) {
        throw new Error(`"${key}" has schema version ${version}, expected ${SCHEMA_VERSION}.`);
      }
      return value;
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version: SCHEMA_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}
