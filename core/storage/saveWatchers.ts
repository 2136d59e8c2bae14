import type { KeyValueStore } from './keyValueStore';

type Listener = (kindName: string) => void;

const listenersOf = new WeakMap<KeyValueStore, Set<Listener>>();

/**
 * Reports each save of a member's record through any `Collection` on this store, in this tab.
 * Returns a function that stops watching.
 */
export function watchOwnedSaves(store: KeyValueStore, listener: Listener): () => void {
  const listeners = listenersOf.get(store) ?? new Set();
  listenersOf.set(store, listeners.add(listener));
  return () => void listeners.delete(listener);
}

export function announceOwnedSave(store: KeyValueStore, kindName: string): void {
  listenersOf.get(store)?.forEach((listener) => listener(kindName));
}
