import fc from 'fast-check';
import { expect, it } from 'vitest';
import { spoil, spoiling } from '../testing/spoil';
import { createMemoryStore } from './testing/memoryStore';
import { fill, listedIds, note, openNotes } from './testing/notes';

it('opens a collection with any part of any stored value replaced, and loses no other record', async () => {
  const seeded = createMemoryStore();
  const ids = await fill(openNotes(seeded), 3);
  const keys = fc.constantFrom(...seeded.values.keys());
  await fc.assert(
    fc.asyncProperty(keys, spoiling, async (key, [path, odd]) => {
      const store = createMemoryStore(new Map(seeded.values));
      const stored = JSON.parse(store.values.get(key)!);
      store.values.set(key, JSON.stringify({ ...stored, data: spoil(stored.data, path, odd) }));
      const notes = openNotes(store);
      await notes.save(note('next'), null);
      expect(await listedIds(notes)).toContain('next');
      for (const id of ids.filter((other) => !key.endsWith(`/item/${other}`))) {
        expect(await notes.get(id, null)).not.toBeNull();
      }
    }),
    { seed: 5, numRuns: 500 },
  );
});
