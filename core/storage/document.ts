import type { z } from 'zod';
import type { KeyValueStore } from './keyValueStore';
import { decode, encode, setAsideKey, StorageError, type Decoded } from './versioned';

export interface DocumentKind<T> {
  name: string;
  version: number;
  schema: z.ZodType<T>;
  /** The value before the first write, and in place of a damaged one. */
  initial: T;
}

export interface StoredDocument<T> {
  read(): Promise<{ value: T; damaged: boolean }>;
  /** Changes the value as it is stored now, so that another tab's change is kept. */
  update(change: (current: T) => T): Promise<T>;
}

/** One small versioned value, such as the preferences or a cached list. */
export function openDocument<T>(store: KeyValueStore, kind: DocumentKind<T>): StoredDocument<T> {
  const key = `documents/${kind.name}`;

  async function load(): Promise<Decoded<T>> {
    const [text] = await store.read([key]);
    const stored = decode(text, kind.version, kind.schema);
    if (stored.state === 'newer') throw new StorageError('newer');
    return stored;
  }

  const valueOf = (stored: Decoded<T>): T => (stored.state === 'ok' ? stored.data : kind.initial);

  return {
    read: () =>
      store.exclusive(async () => {
        const stored = await load();
        return { value: valueOf(stored), damaged: stored.state === 'damaged' };
      }),
    update: (change) =>
      store.exclusive(async () => {
        const stored = await load();
        const next = kind.schema.parse(change(valueOf(stored)));
        if (stored.state === 'damaged') await store.write(setAsideKey(key), stored.text);
        await store.write(key, encode(kind.version, next));
        return next;
      }),
  };
}
