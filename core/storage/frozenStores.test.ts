import { describe, expect, it } from 'vitest';
import { DIAGNOSTIC_RUN_KIND } from '../ipTools/runKind';
import { ATTACHMENT_KIND, DELETION_KIND, REFUSAL_KIND } from '../sync/kinds';
import { Collection } from './collection';
import { DEVICE_SNAPSHOT_KIND } from './deviceSnapshotKind';
import { FEEDBACK_KIND } from './feedbackKind';
import { RESULT_KIND } from './resultKind';
import { SESSION_KIND } from './sessionKinds';
import { SessionStore } from './sessionStore';
import { FROZEN_STORES, readFrozenStore, type FrozenStore } from './testing/frozenStores';
import { createMemoryStore } from './testing/memoryStore';

const KINDS = [
  DEVICE_SNAPSHOT_KIND,
  DIAGNOSTIC_RUN_KIND,
  FEEDBACK_KIND,
  ATTACHMENT_KIND,
  DELETION_KIND,
  RESULT_KIND,
  SESSION_KIND,
  REFUSAL_KIND,
];

function recordsIn({ values }: FrozenStore) {
  return Object.entries(values).flatMap(([key, text]) => {
    const kindName = /^records\/([^/]+)\/item\//.exec(key)?.[1];
    return kindName ? { kindName, envelope: JSON.parse(text).data } : [];
  });
}

describe.each(FROZEN_STORES)('the frozen %s', (name) => {
  const frozen = readFrozenStore(name);
  const thaw = () => createMemoryStore(new Map(Object.entries(frozen.values)));

  it('lists and opens every record as it was saved, and sets nothing aside', async () => {
    const store = thaw();
    for (const { kindName, envelope } of recordsIn(frozen)) {
      const collection = new Collection(
        store,
        KINDS.find((kind) => kind.name === kindName),
      );
      const { entries } = await collection.list(envelope.owner);
      expect(entries.map(({ summary }) => summary.id)).toContain(envelope.record.id);
      expect(await collection.get(envelope.record.id, envelope.owner)).toMatchObject(envelope);
    }
    expect((await store.keys()).sort()).toEqual(Object.keys(frozen.values).sort());
  });

  it('gives every sample and step as that release read it', async () => {
    const sessions = new SessionStore(thaw());
    expect(frozen.logs['with-cells'].samples).toHaveLength(70);
    for (const [id, logs] of Object.entries(frozen.logs)) {
      expect(await sessions.read(id, null)).toMatchObject({ ...logs, lostCount: 0 });
    }
  });
});

it('has frozen a record of every kind', () => {
  const frozenKinds = recordsIn(readFrozenStore('store-2')).map(({ kindName }) => kindName);
  expect(new Set(frozenKinds)).toEqual(new Set(KINDS.map(({ name }) => name)));
});
