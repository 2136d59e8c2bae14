import { z } from 'zod';
import { inParts } from '../inParts';
import { ChunkLog } from '../storage/chunkLog';
import type { KeyValueStore } from '../storage/keyValueStore';
import { isVisible, layoutOf, smallKind, type Owner } from '../storage/layout';
import type { LogKind } from '../storage/logLayout';
import { SAMPLE_LOG, STEP_LOG } from '../storage/sessionKinds';
import { decode, setAsideKey } from '../storage/versioned';

/** Bounds AsyncStorage's key comparison, which is quadratic in the batch. */
const READ_BATCH = 200;

const RECORD_KEY = /^records\/([^/]+)\/item\//;
const LOG_KEY = /^logs\/([^/]+)\//;

const anyRecord = z.looseObject({ id: z.string() });
export type AnyRecord = z.infer<typeof anyRecord>;

const { envelopeSchema } = layoutOf(smallKind('', anyRecord));

/** Stands for a log that this file has not been told of, so that its rows still come out. */
function bareLog(name: string): LogKind<{ row: unknown }, unknown> {
  return {
    name,
    version: 1,
    rowSchema: z.unknown(),
    toRow: ({ row }) => row,
    fromRow: (row, sessionId, position) => ({ sessionId, position, row }),
  };
}

/**
 * What one user may see of the store. It finds the kinds from the keys, so a new kind needs no
 * mention here. What cannot be read has no known owner, and is only counted.
 */
export class StoredRecords {
  leftOutCount = 0;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly keys: string[],
    private readonly viewer: Owner | null,
  ) {}

  static async open(store: KeyValueStore, viewer: Owner | null): Promise<StoredRecords> {
    return new StoredRecords(store, await store.keys(), viewer);
  }

  /** The kinds of which this user, or another, has a record. */
  get kinds(): string[] {
    return this.namesIn(RECORD_KEY);
  }

  get logs(): LogKind<object, unknown>[] {
    const known: LogKind<object, unknown>[] = [SAMPLE_LOG, STEP_LOG];
    return this.namesIn(LOG_KEY).map(
      (name) => known.find((log) => log.name === name) ?? bareLog(name),
    );
  }

  /** In the order of their first save. */
  async read(kind: string): Promise<AnyRecord[]> {
    const prefix = `records/${kind}/item/`;
    const keys = this.keys.filter((key) => key.startsWith(prefix));
    this.leftOutCount += this.keys.filter((key) => key.startsWith(setAsideKey(prefix))).length;
    const envelopes = [];
    for (const batch of inParts(keys, READ_BATCH)) {
      for (const text of await this.store.read(batch)) {
        const stored = decode(text, Infinity, envelopeSchema);
        if (stored.state === 'damaged') this.leftOutCount++;
        if (stored.state === 'ok') envelopes.push(stored.data);
      }
    }
    return envelopes
      .filter(({ owner }) => isVisible(owner, this.viewer))
      .sort((a, b) => a.page - b.page || a.position - b.position)
      .map(({ record, revision, syncedRevision }) =>
        'synced' in record && revision === syncedRevision ? { ...record, synced: true } : record,
      );
  }

  /** A log has no owner of its own, so the session must come from `read`. */
  async readLog<R, Row>(log: LogKind<R, Row>, session: AnyRecord): Promise<R[]> {
    const { records, counts } = await new ChunkLog(this.store, log).readAll(session.id);
    this.leftOutCount += counts.lostCount;
    return records;
  }

  private namesIn(pattern: RegExp): string[] {
    const sound = this.keys.map((key) => key.replace(setAsideKey(''), ''));
    return [...new Set(sound.flatMap((key) => pattern.exec(key)?.[1] ?? []))].sort();
  }
}
