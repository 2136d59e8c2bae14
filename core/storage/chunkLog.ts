import type { KeyValueStore } from './keyValueStore';
import { LogChunks } from './logChunks';
import {
  CHUNK_SIZE,
  chunkOf,
  countsOf,
  type LogCounts,
  type LogKind,
  type Unlogged,
} from './logLayout';

export interface LogSlice<R> {
  records: R[];
  /** The position after the last record read. `acknowledge` takes it. */
  cursor: number;
}

/**
 * The records of one kind that a session gathers, in the order they came. Each change takes effect
 * with one write, that of the log's head, so it is whole or absent and safe to try again.
 */
export class ChunkLog<R, Row> {
  constructor(
    private readonly store: KeyValueStore,
    private readonly kind: LogKind<R, Row>,
  ) {}

  counts(sessionId: string): Promise<LogCounts> {
    return this.using(sessionId, async (log) => countsOf(log.head));
  }

  /** Rewrites the open chunk and no earlier one. */
  append(sessionId: string, records: readonly Unlogged<R>[]): Promise<LogCounts> {
    return this.using(sessionId, async (log) => {
      if (records.length === 0) return countsOf(log.head);
      const added = records.map((record) => this.kind.rowSchema.parse(this.kind.toRow(record)));
      const [open = []] = await log.read([chunkOf(log.head.end)]);
      const rows = [...open, ...added];
      const first = chunkOf(log.head.end);
      for (let at = 0; at < rows.length; at += CHUNK_SIZE) {
        await log.writeChunk(first + chunkOf(at), rows.slice(at, at + CHUNK_SIZE));
      }
      await log.commit({ ...log.head, end: log.head.end + added.length });
      return countsOf(log.head);
    });
  }

  /** Takes back the last record, unless it was sent or lost. The next one gets its id. */
  removeLast(sessionId: string): Promise<LogCounts> {
    return this.using(sessionId, async (log) => {
      const last = log.head.end - 1;
      if (last >= log.head.sent && !log.head.lostChunks.includes(chunkOf(last))) {
        await log.commit({ ...log.head, end: last });
      }
      return countsOf(log.head);
    });
  }

  readAll(sessionId: string): Promise<{ records: R[]; counts: LogCounts }> {
    return this.using(sessionId, async (log) => {
      const { records } = await this.slice(log, sessionId, 0, Infinity);
      return { records, counts: countsOf(log.head) };
    });
  }

  /** The oldest records that the server has not acknowledged, `limit` at most. */
  readUnsent(sessionId: string, limit: number): Promise<LogSlice<R>> {
    return this.using(sessionId, (log) => this.slice(log, sessionId, log.head.sent, limit));
  }

  acknowledge(sessionId: string, cursor: number): Promise<void> {
    return this.using(sessionId, async (log) => {
      const sent = Math.min(cursor, log.head.end);
      if (sent > log.head.sent) await log.commit({ ...log.head, sent });
    });
  }

  remove(sessionId: string): Promise<void> {
    return this.store.exclusive(() => new LogChunks(this.store, this.kind, sessionId).removeAll());
  }

  private async slice(
    log: LogChunks<Row>,
    sessionId: string,
    from: number,
    limit: number,
  ): Promise<LogSlice<R>> {
    const cursor = Math.min(log.head.end, from + limit);
    if (cursor <= from) return { records: [], cursor: from };
    const first = chunkOf(from);
    const chunks = Array.from({ length: chunkOf(cursor - 1) - first + 1 }, (_, at) => first + at);
    const records: R[] = [];
    for (const [at, rows] of (await log.read(chunks)).entries()) {
      rows.forEach((row, offset) => {
        const position = (first + at) * CHUNK_SIZE + offset;
        if (position >= from && position < cursor) {
          records.push(this.kind.fromRow(row, sessionId, position));
        }
      });
    }
    // A stretch that was all lost must not pass for the end of the log.
    if (records.length === 0) return this.slice(log, sessionId, cursor, limit);
    return { records, cursor };
  }

  private using<T>(sessionId: string, task: (log: LogChunks<Row>) => Promise<T>): Promise<T> {
    return this.store.exclusive(async () => {
      const log = new LogChunks(this.store, this.kind, sessionId);
      await log.open();
      return task(log);
    });
  }
}
