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

type SessionFacts = Pick<SessionOverview, 'session' | 'owner'> & { unsynced: boolean };

function factsOf({ record, owner, revision, syncedRevision }: Envelope<Session>): SessionFacts {
  return { session: record, owner, unsynced: revision !== syncedRevision };
}

/** A point in a building can be undone until the end, and nothing sent can be taken back. */
function maySend({ session, owner }: SessionFacts): boolean {
  return owner !== null && (session.kind !== 'inbuilding' || hasEnded(session));
}

function overviewOf(facts: SessionFacts, samples: LogCounts, steps: LogCounts): SessionOverview {
  const { session, owner, unsynced } = facts;
  const waiting = Number(unsynced) + samples.unsentCount + steps.unsentCount;
  const uploaded = owner !== null && hasEnded(session) && waiting === 0;
  return {
    session: uploaded ? { ...session, state: 'uploaded' } : session,
    owner,
    sampleCount: samples.storedCount,
    stepCount: steps.storedCount,
    lostCount: samples.lostCount + steps.lostCount,
    unsentCount: maySend(facts) ? waiting : 0,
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
    const allFacts = entries.map(({ summary, ...entry }) => ({ session: summary, ...entry }));
    return { sessions: await Promise.all(allFacts.map((one) => this.count(one))), ...counts };
  }

  async overview(id: string, viewer: Owner | null): Promise<SessionOverview | null> {
    const envelope = await this.sessions.get(id, viewer);
    return envelope && this.count(factsOf(envelope));
  }

  async read(id: string, viewer: Owner | null): Promise<StoredSession | null> {
    const envelope = await this.sessions.get(id, viewer);
    if (!envelope) return null;
    const [samples, steps] = await Promise.all([this.samples.readAll(id), this.steps.readAll(id)]);
    const overview = overviewOf(factsOf(envelope), samples.counts, steps.counts);
    return { ...overview, samples: samples.records, steps: steps.records };
  }

  /** The session and up to `limit` of its oldest unsent samples and steps. Null if nothing waits. */
  async readUnsent(id: string, viewer: Owner, limit: number): Promise<UnsentBatch | null> {
    const envelope = await this.sessions.get(id, viewer);
    if (!envelope) return null;
    const facts = factsOf(envelope);
    if (!maySend(facts)) return null;
    const steps = await this.steps.readUnsent(id, limit);
    const samples = await this.samples.readUnsent(id, limit - steps.records.length);
    if (!facts.unsynced && steps.records.length + samples.records.length === 0) return null;
    return {
      session: facts.session,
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

  private async count(facts: SessionFacts): Promise<SessionOverview> {
    const { id } = facts.session;
    return overviewOf(facts, await this.samples.counts(id), await this.steps.counts(id));
  }
}
