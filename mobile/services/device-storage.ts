import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@tracker/core/sync/key-value-store';
import { oneAtATime } from '@tracker/core/sync/one-at-a-time';

const updates = oneAtATime();

export const deviceStorage: KeyValueStore = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  getMany: async (keys) => {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? undefined);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  update: (key, change) =>
    updates(async () => AsyncStorage.setItem(key, change((await AsyncStorage.getItem(key)) ?? undefined))),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
