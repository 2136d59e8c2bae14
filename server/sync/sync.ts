import { syncEntrySchema, type SyncEntry, type SyncOutcome } from '@gaugelark/core/api/sync';
import type { Member } from '@gaugelark/core/records/member';
import { sum } from '@gaugelark/core/statistics';
import type { Handler } from '../api/handler';
import { describeProblem } from '../api/refusal';
import { inTurn } from '../database/inTurn';
import type { Database } from '../database/tables';
import { charge, rowBytes, type Payer } from '../organisations/storageLimit';
import { DELETED_REVISION, findHeld, isAnothers, type Held } from './held';
import { factsRow, parentOf, recordRow } from './rows';
import { writeFacts, writeRecords } from './write';

const refused = (message: string): SyncOutcome => ({ status: 'refused', message });
const keyOf = (kind: string, id: string | null): string => `${kind} ${id ?? ''}`;

/** What the server holds of these entries and of the sessions that they name, by `keyOf`. */
async function lookUp(
  db: Database,
  orgId: string,
  entries: SyncEntry[],
): Promise<Map<string, Held>> {
  const wanted = new Map<SyncEntry['kind'], Set<string>>();
  const want = (kind: SyncEntry['kind'], id: string): unknown =>
    wanted.set(kind, (wanted.get(kind) ?? new Set<string>()).add(id));
  for (const entry of entries) {
    want(entry.kind, entry.record.id);
    const sessionId = sessionOf(entry);
    if (sessionId !== null) want('session', sessionId);
  }
  const known = new Map<string, Held>();
  for (const [kind, ids] of wanted) {
    for (const [id, held] of await findHeld(db, orgId, kind, [...ids])) {
      known.set(keyOf(kind, id), held);
    }
  }
  return known;
}

function sessionOf(entry: SyncEntry): string | null {
  return entry.kind === 'session' ? null : parentOf(entry);
}

/** Decides a batch entry by entry, and gathers what must be written. */
class Ledger {
  readonly newest = new Map<string, SyncEntry>();
  replacedBytes = 0;

  constructor(
    private readonly known: Map<string, Held>,
    private readonly userId: string,
  ) {}

  enter(entry: SyncEntry): SyncOutcome {
    const { known, userId } = this;
    const key = keyOf(entry.kind, entry.record.id);
    const held = known.get(key);
    if (isAnothers(held, userId)) return refused('This record belongs to another member');
    if (held?.revision === DELETED_REVISION) return { status: 'deleted' };
    if (isAnothers(known.get(keyOf('session', sessionOf(entry))), userId)) {
      return refused('Its session belongs to another member');
    }
    if (entry.revision > (held?.revision ?? 0)) {
      this.replacedBytes += held?.bytes ?? 0;
      known.set(key, { userId, revision: entry.revision, bytes: 0 });
      this.newest.set(key, entry);
    }
    return { status: 'stored' };
  }
}

async function store(
  db: Database,
  call: Payer & { caller: Member },
  ledger: Ledger,
): Promise<void> {
  const owner = call.caller;
  const entries = [...ledger.newest.values()];
  const rows = entries.map((entry) => recordRow(entry, owner));
  const feedback = entries.flatMap(({ kind, record }) => (kind === 'feedback' ? record : []));
  const bytes = sum(rows.map(({ json }) => rowBytes(json)));
  await charge(db, call, bytes - ledger.replacedBytes);
  await writeRecords(db, rows);
  await writeFacts(
    db,
    feedback.map((record) => factsRow(record, owner.orgId)),
  );
}

/** The reply leaves only after the commit, so whatever it acknowledges is on disk. */
export const sync: Handler<'sync'> = (call) => {
  const { db, caller, body } = call;
  const parsed = body.records.map((entry) => syncEntrySchema.safeParse(entry));
  const valid = parsed.flatMap(({ data }) => data ?? []);
  return inTurn(db, caller.orgId, async (turn) => {
    const ledger = new Ledger(await lookUp(turn, caller.orgId, valid), caller.userId);
    const outcomes = parsed.map(({ data, error }) =>
      error ? refused(describeProblem(error)) : ledger.enter(data),
    );
    await store(turn, call, ledger);
    return { outcomes };
  });
};
