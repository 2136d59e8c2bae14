/** What storage needs from a device. Only a write to a single key is taken to be atomic. */
export interface KeyValueStore {
  /** One value for each key, in order; null where there is none. */
  read(keys: string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
  /** Runs the task while no other one runs, in any tab of the app. Tasks must not nest. */
  exclusive<T>(task: () => Promise<T>): Promise<T>;
}

/** `exclusive` for a store that only one JavaScript runtime can reach. */
export function createTaskQueue(): KeyValueStore['exclusive'] {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
