import { createTaskQueue, type KeyValueStore } from '../keyValueStore';

export interface MemoryStore extends KeyValueStore {
  values: Map<string, string>;
  /** How many more writes and removals succeed before each one fails, as at a crash or full disk. */
  writesLeft: number;
  traffic: { keysRead: number; charsRead: number; writes: number; charsWritten: number };
}

export function createMemoryStore(values = new Map<string, string>()): MemoryStore {
  function spendWrite() {
    if (store.writesLeft-- <= 0) throw new Error('disk full');
    store.traffic.writes++;
  }
  const store: MemoryStore = {
    values,
    writesLeft: Infinity,
    traffic: { keysRead: 0, charsRead: 0, writes: 0, charsWritten: 0 },
    async read(keys) {
      const texts = keys.map((key) => values.get(key) ?? null);
      store.traffic.keysRead += keys.length;
      store.traffic.charsRead += texts.join('').length;
      return texts;
    },
    async write(key, value) {
      spendWrite();
      store.traffic.charsWritten += value.length;
      values.set(key, value);
    },
    async remove(keys) {
      for (const key of keys) {
        spendWrite();
        values.delete(key);
      }
    },
    async keys() {
      store.traffic.keysRead += values.size;
      // Real stores promise no order.
      return [...values.keys()].sort().reverse();
    },
    exclusive: createTaskQueue(),
  };
  return store;
}
