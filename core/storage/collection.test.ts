import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from './layout';
import { createMemoryStore } from './testing/memoryStore';
import { fill, listedIds, note, openNotes } from './testing/notes';
import { MAX_VALUE_LENGTH } from './versioned';

const member = { memberId: 'm1', serverUrl: 'https://one.example' };

function setUp() {
  const store = createMemoryStore();
  return { store, notes: openNotes(store) };
}

describe('a collection', () => {
  it('starts empty', async () => {
    const { notes } = setUp();
    expect(await notes.list(null)).toEqual({ entries: [], damagedCount: 0, newerCount: 0 });
    expect(await notes.latest(null)).toBeNull();
    expect(await notes.get('absent', null)).toBeNull();
  });

  it('lists newest first across pages, and a changed record keeps its place', async () => {
    const { notes } = setUp();
    const ids = await fill(notes, 2 * PAGE_SIZE + 1);
    await notes.save(note('n3', 'changed'), null);
    expect(await listedIds(notes)).toEqual(ids);
    expect((await notes.list(null)).entries.at(-4)?.summary).toEqual({
      id: 'n3',
      title: 'changed',
    });
    expect((await notes.get('n3', null))?.record).toEqual(note('n3', 'changed'));
  });

  it('leaves no trace of a removed record but its id, and finds the latest before it', async () => {
    const { store, notes } = setUp();
    await fill(notes, PAGE_SIZE);
    await notes.save(note('last', 'private'), null);
    await notes.remove('last', null);
    expect((await notes.latest(null))?.id).toBe(`n${PAGE_SIZE - 1}`);
    expect([...store.values.values()].join()).not.toContain('private');
  });

  it('loses none of many saves made at once through two instances', async () => {
    const { store, notes } = setUp();
    const other = openNotes(store);
    const ids = Array.from({ length: 150 }, (_, at) => `n${at}`);
    await Promise.all(ids.map((id, at) => (at % 2 ? notes : other).save(note(id), null)));
    expect(await listedIds(notes)).toEqual(ids.reverse());
  });

  it('refuses an invalid or oversized record and keeps the stored one', async () => {
    const { notes } = setUp();
    await notes.save(note('a'), null);
    await expect(notes.save({ ...note('a'), title: 7 as never }, null)).rejects.toThrow();
    await expect(
      notes.save({ ...note('a'), body: 'x'.repeat(MAX_VALUE_LENGTH) }, null),
    ).rejects.toMatchObject({ problem: 'tooLarge' });
    expect((await notes.get('a', null))?.record).toEqual(note('a'));
    expect(await listedIds(notes)).toEqual(['a']);
  });

  it('applies exactly the changes that resolved, wherever writes are cut off', async () => {
    const step = fc.record({
      id: fc.constantFrom('n0', 'n1', `n${PAGE_SIZE - 3}`, 'a', 'b', 'c', 'd'),
      title: fc.option(fc.string({ unit: 'binary' }), { freq: 3 }),
      writesLeft: fc.constantFrom(0, 1, 2, Infinity, Infinity),
      loseIndex: fc.constantFrom(false, false, false, true),
    });
    const seeded = setUp();
    const ids = await fill(seeded.notes, PAGE_SIZE - 2);
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
        const store = createMemoryStore(new Map(seeded.store.values));
        const expected = new Map([...ids].reverse().map((id) => [id, 'first']));
        for (const { id, title, writesLeft, loseIndex } of steps) {
          if (loseIndex) store.values.delete('records/notes/page/0');
          store.writesLeft = writesLeft;
          const notes = openNotes(store);
          await (title === null ? notes.remove(id, null) : notes.save(note(id, title), null)).then(
            () => (title === null ? expected.delete(id) : expected.set(id, title)),
            (error) => expect(error.message).toBe('disk full'),
          );
          const { entries, damagedCount } = await openNotes(store).list(null);
          const listed = entries.map(({ summary }) => [summary.id, summary.title]);
          expect(listed.reverse()).toEqual([...expected]);
          expect((await notes.get(id, null))?.record.title).toBe(expected.get(id));
          expect(damagedCount).toBe(0);
        }
      }),
      { seed: 20270106, numRuns: 200 },
    );
  });

  it('reads and writes no more for a save or the latest when it holds many more', async () => {
    async function trafficWith(count: number) {
      const { store, notes } = setUp();
      await fill(notes, count);
      const fresh = createMemoryStore(store.values);
      await openNotes(fresh).save(note('more'), null);
      await openNotes(fresh).latest(null);
      return fresh.traffic;
    }
    const few = await trafficWith(10);
    const many = await trafficWith(30 * PAGE_SIZE + 10);
    expect([many.keysRead, many.writes]).toEqual([few.keysRead, few.writes]);
    expect(many.charsRead).toBeLessThan(few.charsRead * 1.2);
    expect(many.charsWritten).toBeLessThan(few.charsWritten * 1.2);
  });
});

describe('a member’s record', () => {
  it('is hidden from, and cannot be changed by, anyone else', async () => {
    const { notes } = setUp();
    await notes.save(note('personal'), null);
    await notes.save(note('work'), member);
    expect(await listedIds(notes, member)).toEqual(['work', 'personal']);
    for (const other of [
      null,
      { ...member, memberId: 'm2' },
      { ...member, serverUrl: 'https://two.example' },
    ]) {
      expect(await listedIds(notes, other)).toEqual(['personal']);
      expect((await notes.latest(other))?.id).toBe('personal');
      expect(await notes.get('work', other)).toBeNull();
      const refusal = { problem: 'otherOwner' };
      await expect(notes.save(note('work'), other)).rejects.toMatchObject(refusal);
      await expect(notes.remove('work', other)).rejects.toMatchObject(refusal);
    }
  });

  it('stays unsynced until its newest revision is acknowledged', async () => {
    const { notes } = setUp();
    const unsynced = async () => (await notes.list(member)).entries[0]?.unsynced;
    await notes.save(note('work'), member);
    await notes.save(note('work', 'changed during the upload'), member);
    await notes.acknowledge('work', 1);
    expect(await unsynced()).toBe(true);
    await notes.acknowledge('work', 2);
    await notes.acknowledge('work', 1);
    expect(await unsynced()).toBe(false);
    await notes.save(note('work', 'changed again'), member);
    expect(await unsynced()).toBe(true);
  });

  it('is never made of a personal one', async () => {
    const { notes } = setUp();
    await notes.save(note('personal'), null);
    await notes.save(note('personal', 'changed'), member);
    expect((await notes.list(null)).entries).toMatchObject([{ owner: null, unsynced: false }]);
  });
});
