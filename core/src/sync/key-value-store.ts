/** The device's storage. Each call is atomic, also between two browser tabs. */
export interface KeyValueStore {
  keys(prefix: string): Promise<string[]>;
  getMany(keys: string[]): Promise<(string | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  update(key: string, change: (value: string | undefined) => string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Everything that a device keeps for an account is under this prefix. `v1` is the stored format. */
export function accountPrefix(userId: string): string {
  return `v1/${userId}/`;
}

/** The parsed values of those keys that exist. */
export async function readJson<Value>(store: KeyValueStore, keys: string[]): Promise<Map<string, Value>> {
  const values = await store.getMany(keys);
  return new Map(
    keys.flatMap((key, index) => (values[index] ? [[key, JSON.parse(values[index]) as Value]] : [])),
  );
}
