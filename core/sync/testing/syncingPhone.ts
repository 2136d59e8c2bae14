import type { SyncEntry } from '../../api/sync';
import type { Owner } from '../../storage/layout';
import { createMemoryStore } from '../../storage/testing/memoryStore';
import { VirtualClock } from '../../testing/virtualClock';
import { BatchSender } from '../batchSender';
import type { SyncLink, Trouble } from '../link';
import { Outbox } from '../outbox';
import { runRound } from '../round';
import { surveyOutbox } from '../survey';

export const MEMBER: Owner = { memberId: 'member', serverUrl: 'https://org.example' };

export class LinkError extends Error {
  constructor(readonly trouble: Trouble) {
    super(`The link says ${trouble}`);
  }
}

export const troubleOf = (error: unknown) => (error instanceof LinkError ? error.trouble : 'other');

/** The real sync rules on a store in memory, with a link that keeps what it is sent. */
export class SyncingPhone {
  readonly store = createMemoryStore();
  readonly outbox = new Outbox(this.store);
  readonly clock = new VirtualClock();
  readonly plans = new Map<string, string>();
  /** What the server holds, by `KIND ID`. */
  readonly held = new Map<string, unknown>();
  readonly deleted = new Set<string>();
  readonly calls: { name: string; memberId: string; records: SyncEntry[] }[] = [];
  /** Each may throw: before the server sees a call, and after it has stored it. */
  before = (_name: string, _records: SyncEntry[]): unknown => undefined;
  after = (): unknown => undefined;
  plansWait = false;
  refuses = (_entry: SyncEntry) => false;

  private readonly link: SyncLink = {
    troubleOf,
    call: async (name, input, { owner }) => {
      const { params, body } = input as {
        params: { id: string };
        body?: { records?: SyncEntry[] };
      };
      const records = body?.records ?? [];
      await this.before(name, records);
      this.calls.push({ name, memberId: owner.memberId, records });
      if (name === 'uploadFloorPlan') this.held.set(`plan ${params.id}`, body);
      if (name === 'deleteResult') {
        this.held.delete(`result ${params.id}`);
        this.deleted.add(params.id);
      }
      const outcomes = records.map((entry) => this.take(entry));
      await this.after();
      return { outcomes } as never;
    },
  };
  private readonly sender = new BatchSender(this.link, this.clock);

  round(owner = MEMBER, signal = new AbortController().signal) {
    const { outbox, link, sender } = this;
    const readPlan = async (id: string) => this.plans.get(id) ?? null;
    const plansWait = () => this.plansWait;
    return runRound({ owner, signal, outbox, link, sender, readPlan, plansWait });
  }

  survey(owner = MEMBER) {
    return surveyOutbox(this.outbox, owner);
  }

  heldCount(kind: string) {
    return [...this.held.keys()].filter((key) => key.startsWith(`${kind} `)).length;
  }

  private take(entry: SyncEntry) {
    if (this.refuses(entry)) return { status: 'refused', message: 'Not this one' };
    if (this.deleted.has(entry.record.id)) return { status: 'deleted' };
    this.held.set(`${entry.kind} ${entry.record.id}`, entry.record);
    return { status: 'stored' };
  }
}
