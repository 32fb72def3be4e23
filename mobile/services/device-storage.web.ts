import type { KeyValueStore } from '@tracker/core/sync/key-value-store';
import { createStore, delMany, getMany, promisifyRequest, set, update } from 'idb-keyval';

// IndexedDB, because AsyncStorage's localStorage holds only about 5 MB.
const database = createStore('food-training-tracker', 'values');

export const deviceStorage: KeyValueStore = {
  keys: (prefix) =>
    database('readonly', async (values) =>
      (await promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)))).map(String),
    ),
  getMany: (keys) => getMany<string>(keys, database),
  set: (key, value) => set(key, value, database),
  update: (key, change) => update<string>(key, change, database),
  removeMany: (keys) => delMany(keys, database),
};
