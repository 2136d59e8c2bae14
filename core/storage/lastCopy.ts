import { z } from 'zod';
import type { DocumentKind } from './document';
import type { KeyValueStore } from './keyValueStore';
import { isVisible, type Owner } from './layout';
import { decode, encode, MAX_VALUE_LENGTH } from './versioned';

/** Storing a slice as a JSON string can double its length. */
const SLICE_LENGTH = MAX_VALUE_LENGTH / 2 - 100;

const headSchema = z.object({
  owner: z.object({ memberId: z.string(), serverUrl: z.string() }),
  side: z.enum(['a', 'b']),
  slices: z.int().positive(),
});
type Head = z.infer<typeof headSchema>;

export interface LastCopy<T> {
  /** Null if this member has no copy. An unreadable one counts as none: the server has the data. */
  read(owner: Owner): Promise<T | null>;
  write(owner: Owner, value: T): Promise<void>;
  /** Does nothing if this member has no copy. */
  edit(owner: Owner, edit: (value: T) => T): Promise<void>;
  erase(): Promise<void>;
}

/**
 * One member's copy of something that the server holds, of any size. It is written in slices beside
 * the previous copy, and the head switches over last, so a crash leaves one of the two whole.
 */
export function openLastCopy<T>(
  store: KeyValueStore,
  { name, version, schema }: Omit<DocumentKind<T>, 'initial'>,
): LastCopy<T> {
  const prefix = `copies/${name}/`;
  const headKey = `${prefix}head`;
  const sliceKeys = ({ side, slices }: Head): string[] =>
    Array.from({ length: slices }, (_, index) => `${prefix}${side}/${index}`);

  function dataOf<Data>(text: string | null | undefined, shape: z.ZodType<Data>): Data | null {
    const stored = decode(text, version, shape);
    return stored.state === 'ok' ? stored.data : null;
  }

  const readHead = async (): Promise<Head | null> =>
    dataOf((await store.read([headKey]))[0], headSchema);

  async function read(owner: Owner): Promise<T | null> {
    const head = await readHead();
    if (!head || !isVisible(head.owner, owner)) return null;
    const slices = (await store.read(sliceKeys(head))).map((text) => dataOf(text, z.string()));
    return slices.includes(null) ? null : dataOf(slices.join(''), schema);
  }

  async function write({ memberId, serverUrl }: Owner, data: T): Promise<void> {
    const text = JSON.stringify({ version, data });
    const previous = await readHead();
    const head: Head = {
      owner: { memberId, serverUrl },
      side: previous?.side === 'a' ? 'b' : 'a',
      slices: Math.ceil(text.length / SLICE_LENGTH),
    };
    for (const [index, key] of sliceKeys(head).entries()) {
      const start = index * SLICE_LENGTH;
      await store.write(key, encode(version, text.slice(start, start + SLICE_LENGTH)));
    }
    await store.write(headKey, encode(version, head));
    if (previous) await store.remove(sliceKeys(previous));
  }

  return {
    read: (owner) => store.exclusive(() => read(owner)),
    write: (owner, value) => store.exclusive(() => write(owner, value)),
    edit: (owner, edit) =>
      store.exclusive(async () => {
        const value = await read(owner);
        if (value !== null) await write(owner, edit(value));
      }),
    erase: () =>
      store.exclusive(async () =>
        store.remove((await store.keys()).filter((key) => key.startsWith(prefix))),
      ),
  };
}
