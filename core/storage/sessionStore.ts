import type { Session } from '../records/session';
import { hasEnded, type SessionRecords } from '../sessions/sessionRecords';
import { ChunkLog } from './chunkLog';
import { Collection } from './collection';
import type { KeyValueStore } from './keyValueStore';
import type { Envelope, Owner } from './layout';
import type { LogCounts } from './logLayout';
import { SAMPLE_LOG, SESSION_KIND, STEP_LOG } from './sessionKinds';

export interface SessionOverview {
  /** Its state reads `uploaded` once it is stopped and its server has acknowledged all of it. */
  session: Session;
  owner: Owner | null;
  sampleCount: number;
  stepCount: number;
  /** Samples and steps that could not be read and were set aside. */
  lostCount: number;
  /** Records that wait to be sent, the session's own included. */
  unsentCount: number;
}

export type StoredSession = SessionOverview & SessionRecords;

export interface SessionList {
  /** Newest first. */
  sessions: SessionOverview[];
  damagedCount: number;
  newerCount: number;
}

/** Names what a batch held, so that records added during its upload stay unsent. */
export interface SessionReceipt {
  sessionId: string;
  revision: number;
  sampleCursor: number;
  stepCursor: number;
}

export interface UnsentBatch extends SessionRecords {
  receipt: SessionReceipt;
}

type Header = Pick<SessionOverview, 'session' | 'owner'> & { unsynced: boolean };

function headerOf({ record, owner, revision, syncedRevision }: Envelope<Session>): Header {
  return { session: record, owner, unsynced: revision !== syncedRevision };
}

/** A point in a building can be undone until the end, and nothing sent can be taken back. */
function maySend({ session, owner }: Header): boolean {
  return owner !== null && (session.kind !== 'inbuilding' || hasEnded(session));
}

function overviewOf(header: Header, samples: LogCounts, steps: LogCounts): SessionOverview {
  const { session, owner, unsynced } = header;
  const waiting = Number(unsynced) + samples.unsentCount + steps.unsentCount;
  const uploaded = owner !== null && hasEnded(session) && waiting === 0;
  return {
    session: uploaded ? { ...session, state: 'uploaded' } : session,
    owner,
    sampleCount: samples.storedCount,
    stepCount: steps.storedCount,
    lostCount: samples.lostCount + steps.lostCount,
    unsentCount: maySend(header) ? waiting : 0,
  };
}

/** Sessions with their samples and steps. `viewer` is the signed-in member, or null. */
export class SessionStore {
  readonly samples;
  readonly steps;
  private readonly sessions: Collection<Session, Session>;

  constructor(store: KeyValueStore) {
    this.sessions = new Collection(store, SESSION_KIND);
    this.samples = new ChunkLog(store, SAMPLE_LOG);
    this.steps = new ChunkLog(store, STEP_LOG);
  }

  /** The session keeps the owner of its first save. `uploaded` is derived, so it is never stored. */
  save(session: Session, owner: Owner | null): Promise<void> {
    const state = hasEnded(session) ? 'stopped' : session.state;
    return this.sessions.save({ ...session, state }, owner);
  }

  async list(viewer: Owner | null): Promise<SessionList> {
    const { entries, ...counts } = await this.sessions.list(viewer);
    const headers = entries.map(({ summary, ...entry }) => ({ session: summary, ...entry }));
    return { sessions: await Promise.all(headers.map((one) => this.count(one))), ...counts };
  }

  async overview(id: string, viewer: Owner | null): Promise<SessionOverview | null> {
    const envelope = await this.sessions.get(id, viewer);
    return envelope && this.count(headerOf(envelope));
  }

  async read(id: string, viewer: Owner | null): Promise<StoredSession | null> {
    const envelope = await this.sessions.get(id, viewer);
    if (!envelope) return null;
    const [samples, steps] = await Promise.all([this.samples.readAll(id), this.steps.readAll(id)]);
    const overview = overviewOf(headerOf(envelope), samples.counts, steps.counts);
    return { ...overview, samples: samples.records, steps: steps.records };
  }

  /** The session and up to `limit` of its oldest unsent samples and steps. Null if nothing waits. */
  async readUnsent(id: string, viewer: Owner, limit: number): Promise<UnsentBatch | null> {
    const envelope = await this.sessions.get(id, viewer);
    if (!envelope) return null;
    const header = headerOf(envelope);
    if (!maySend(header)) return null;
    const steps = await this.steps.readUnsent(id, limit);
    const samples = await this.samples.readUnsent(id, limit - steps.records.length);
    if (!header.unsynced && steps.records.length + samples.records.length === 0) return null;
    return {
      session: header.session,
      samples: samples.records,
      steps: steps.records,
      receipt: {
        sessionId: id,
        revision: envelope.revision,
        sampleCursor: samples.cursor,
        stepCursor: steps.cursor,
      },
    };
  }

  async acknowledge({ sessionId, ...receipt }: SessionReceipt): Promise<void> {
    await this.samples.acknowledge(sessionId, receipt.sampleCursor);
    await this.steps.acknowledge(sessionId, receipt.stepCursor);
    await this.sessions.acknowledge(sessionId, receipt.revision);
  }

  /** The session goes last, so that a removal cut short can be repeated from the list. */
  async remove(id: string, viewer: Owner | null): Promise<void> {
    if (!(await this.sessions.get(id, viewer))) return;
    await this.samples.remove(id);
    await this.steps.remove(id);
    await this.sessions.remove(id, viewer);
  }

  private async count(header: Header): Promise<SessionOverview> {
    const { id } = header.session;
    return overviewOf(header, await this.samples.counts(id), await this.steps.counts(id));
  }
}
