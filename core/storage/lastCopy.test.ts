import { expect, it } from 'vitest';
import { z } from 'zod';
import { openLastCopy } from './lastCopy';
import { createMemoryStore } from './testing/memoryStore';
import { MAX_VALUE_LENGTH } from './versioned';

const OWNER = { memberId: 'one', serverUrl: 'https://org.example' };
/** Several slices long, and full of what JSON has to escape or a slice could cut in two. */
const large = (mark: string) => Array.from({ length: 30_000 }, (_, n) => `"\\${mark}📶${n}`);

function open() {
  const store = createMemoryStore();
  const copy = openLastCopy(store, { name: 'list', version: 1, schema: z.array(z.string()) });
  return { store, copy };
}

it('holds more than one value can, and frees what a shorter copy does not need', async () => {
  const { store, copy } = open();
  await copy.write(OWNER, large('a'));
  expect(await copy.read(OWNER)).toEqual(large('a'));
  expect([...store.values.values()].join('').length).toBeGreaterThan(MAX_VALUE_LENGTH);

  await copy.edit(OWNER, (list) => list.slice(0, 1));
  expect(await copy.read(OWNER)).toHaveLength(1);
  expect(store.values.size).toBe(2);
});

it('is neither shown to nor edited by another member or server', async () => {
  const { copy } = open();
  await copy.write(OWNER, ['mine']);
  for (const other of [{ memberId: 'two' }, { serverUrl: 'https://other.example' }]) {
    await copy.edit({ ...OWNER, ...other }, () => ['theirs']);
    expect(await copy.read({ ...OWNER, ...other })).toBeNull();
  }
  expect(await copy.read(OWNER)).toEqual(['mine']);
});

it('leaves the old copy or the new one whole, wherever a write is cut off', async () => {
  const survivors = new Set<string>();
  for (let writes = 0; writes < 12; writes++) {
    const { store, copy } = open();
    await copy.write(OWNER, large('a'));
    store.writesLeft = writes;
    await copy.write(OWNER, large('b')).catch(() => undefined);
    survivors.add(JSON.stringify(await copy.read(OWNER)));

    store.writesLeft = Infinity;
    await copy.erase();
    expect(store.values.size).toBe(0);
  }
  expect([...survivors]).toEqual([large('a'), large('b')].map((list) => JSON.stringify(list)));
});

it('gives no part of a copy that has lost a slice', async () => {
  const { store, copy } = open();
  await copy.write(OWNER, large('a'));
  store.values.delete('copies/list/a/1');
  expect(await copy.read(OWNER)).toBeNull();
});
