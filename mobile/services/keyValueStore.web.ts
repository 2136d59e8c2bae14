import type { KeyValueStore } from '@gaugelark/core/storage/keyValueStore';
import { createStore, delMany, getMany, keys as allKeys, set } from 'idb-keyval';

// AsyncStorage uses localStorage in a browser, which holds only about 5 MB.
const database = createStore('gaugelark', 'values');

export const keyValueStore: KeyValueStore = {
  read: async (keys) => (await getMany<string | undefined>(keys, database)).map((v) => v ?? null),
  write: (key, value) => set(key, value, database),
  remove: (keys) => delMany(keys, database),
  keys: () => allKeys<string>(database),
  exclusive: async (task) => await navigator.locks.request('gaugelark-storage', task),
};
