import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { openDocument } from './document';
import { createMemoryStore } from './testing/memoryStore';

const KEY = 'documents/counter';

function setUp(text?: string) {
  const store = createMemoryStore(new Map(text === undefined ? [] : [[KEY, text]]));
  const kind = { name: 'counter', version: 1, schema: z.int(), initial: 0 };
  return { store, counter: openDocument(store, kind) };
}

describe('a document', () => {
  it('applies changes made at once one after another', async () => {
    const { counter } = setUp();
    await Promise.all([1, 2, 3].map((step) => counter.update((count) => count + step)));
    expect(await counter.read()).toEqual({ value: 6, damaged: false });
  });

  it('keeps its value when a change is invalid or cannot be written', async () => {
    const { store, counter } = setUp('{"version":1,"data":5}');
    await expect(counter.update(() => 0.5)).rejects.toThrow();
    store.writesLeft = 0;
    await expect(counter.update(() => 6)).rejects.toThrow('disk full');
    expect((await counter.read()).value).toBe(5);
  });

  it('reports damage, and sets the text aside before replacing it', async () => {
    const { store, counter } = setUp('garbage');
    expect(await counter.read()).toEqual({ value: 0, damaged: true });
    await counter.update(() => 1);
    expect(await counter.read()).toEqual({ value: 1, damaged: false });
    expect(store.values.get(`damaged/${KEY}`)).toBe('garbage');
  });

  it('never replaces a newer version', async () => {
    const { store, counter } = setUp('{"version":2}');
    await expect(counter.read()).rejects.toMatchObject({ problem: 'newer' });
    await expect(counter.update(() => 1)).rejects.toMatchObject({ problem: 'newer' });
    expect(store.values.get(KEY)).toBe('{"version":2}');
  });
});
