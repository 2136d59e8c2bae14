import { describe, expect, it } from 'vitest';
import type { Session } from '../records/session';
import { sampleAt, sessionOf, stepAt } from '../sessions/testing/sampleRecords';
import type { Owner } from './layout';
import { SessionStore } from './sessionStore';
import { createMemoryStore } from './testing/memoryStore';

const OWNER = { memberId: 'm1', serverUrl: 'https://org.example' };
const { id } = sessionOf();

async function storeWith(change: Partial<Session>, owner: Owner | null = OWNER) {
  const values = createMemoryStore();
  const store = new SessionStore(values);
  await store.save(sessionOf(change), owner);
  await store.samples.append(id, [sampleAt(0), sampleAt(1), sampleAt(2)]);
  await store.steps.append(id, [stepAt(0)]);
  return { store, values };
}

describe('stored sessions', () => {
  it('reads uploaded only when stopped and wholly acknowledged', async () => {
    const { store } = await storeWith({});
    const state = async () => (await store.overview(id, OWNER))?.session.state;
    const batch = await store.readUnsent(id, OWNER, 3);
    expect([batch?.steps.length, batch?.samples.length]).toEqual([1, 2]);
    await store.save(sessionOf({ state: 'stopped' }), OWNER);
    await store.acknowledge(batch!.receipt);
    expect(await store.overview(id, OWNER)).toMatchObject({ unsentCount: 2, sampleCount: 3 });
    expect(await state()).toBe('stopped');
    await store.acknowledge((await store.readUnsent(id, OWNER, 3))!.receipt);
    expect(await state()).toBe('uploaded');
    expect(await store.readUnsent(id, OWNER, 3)).toBeNull();
  });

  it('holds back an in-building session until it has stopped', async () => {
    const { store } = await storeWith({ kind: 'inbuilding' });
    expect(await store.readUnsent(id, OWNER, 10)).toBeNull();
    await store.save(sessionOf({ kind: 'inbuilding', state: 'stopped' }), OWNER);
    expect((await store.readUnsent(id, OWNER, 10))?.samples).toHaveLength(3);
  });

  it('never sends a personal session', async () => {
    const { store } = await storeWith({ state: 'stopped' }, null);
    expect(await store.readUnsent(id, OWNER, 10)).toBeNull();
    expect((await store.list(OWNER)).sessions).toMatchObject([
      { unsentCount: 0, session: { state: 'stopped' } },
    ]);
  });

  it("hides a member's session from others, and removes its logs with it", async () => {
    const { store, values } = await storeWith({});
    expect(await store.read(id, null)).toBeNull();
    await store.remove(id, null);
    expect((await store.read(id, OWNER))?.samples).toHaveLength(3);
    await store.remove(id, OWNER);
    expect([...values.values.keys()].filter((key) => key.includes(id))).toEqual([]);
  });
});
