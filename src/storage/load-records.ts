import { createPace } from "@/base/pace";
import type { KeyValueStore } from "@/platform/services";
import {
  copyRecords,
  decodeRecord,
  type Kind,
  kindOfKey,
  type MutableRecords,
  recordKey,
  type Records,
} from "./records";

export interface Loaded {
  records: Records;
  /** The keys of records that are there but could not be read. */
  unreadable: string[];
}

/** Rejects if the store itself cannot be read. */
export async function loadRecords(store: KeyValueStore): Promise<Loaded> {
  const keys = (await store.keys()).filter(kindOfKey);
  const values = await store.read(keys).catch(() => readSingly(store, keys));
  const records = copyRecords();
  const unreadable: string[] = [];
  const pace = createPace();
  for (const [index, key] of keys.entries()) {
    const kind = kindOfKey(key);
    if (!kind || !admit(records, kind, key, values[index] ?? "")) unreadable.push(key);
    if (pace.due()) await pace.rest(index / keys.length);
  }
  return { records, unreadable };
}

/** One after another: AsyncStorage merges reads of the same tick, and one bad row fails them all. */
async function readSingly(
  store: KeyValueStore,
  keys: readonly string[],
): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  for (const key of keys) values.push(...(await store.read([key]).catch(() => [null])));
  return values;
}

function admit<Each extends Kind>(
  records: MutableRecords,
  kind: Each,
  key: string,
  value: string,
): boolean {
  try {
    const item = decodeRecord(kind, value);
    if (recordKey(kind, item.id) !== key) return false;
    records[kind].set(item.id, item);
    return true;
  } catch {
    return false;
  }
}
