import type { SyncEntry } from '../api/sync';
import { refusalId, type LooseKind, type ResultMark } from './kinds';
import { refusalOf } from './link';
import type { SyncRig } from './rig';

interface Parcel {
  id: string;
  entry: SyncEntry;
  acknowledge(): Promise<void>;
}

/** Null for a record that has gone, or that cannot go yet. */
type Packer = (rig: SyncRig, id: string) => Promise<Parcel | null>;

const packResult: Packer = async ({ outbox, owner }, id) => {
  const stored = await outbox.results.get(id, owner);
  if (!stored) return null;
  const { record, revision } = stored;
  const acknowledge = (): Promise<void> => outbox.results.acknowledge(id, revision);
  return { id, entry: { kind: 'result', revision, record }, acknowledge };
};

const PACKERS: Record<LooseKind, Packer> = {
  result: packResult,
  async attachment(rig, id) {
    const { attachments } = rig.outbox;
    const mark = await attachments.get(id, rig.owner);
    if (!mark) return null;
    const result = await packResult(rig, mark.record.resultId);
    const done = (): Promise<void> => attachments.acknowledge(id, mark.revision);
    if (result)
      return { id, entry: result.entry, acknowledge: () => result.acknowledge().then(done) };
    await done();
    return null;
  },
  async feedback({ outbox, owner }, id) {
    const stored = await outbox.feedback.get(id, owner);
    if (!stored) return null;
    const { record, revision } = stored;
    const acknowledge = (): Promise<void> => outbox.feedback.acknowledge(id, revision);
    return { id, entry: { kind: 'feedback', revision, record }, acknowledge };
  },
  async diagnosticRun({ outbox, owner }, id) {
    const stored = await outbox.runs.get(id, owner);
    if (!stored || stored.record.status === 'running') return null;
    const { record, revision } = stored;
    const acknowledge = (): Promise<void> => outbox.runs.acknowledge(id, revision);
    return { id, entry: { kind: 'diagnosticRun', revision, record }, acknowledge };
  },
};

async function sendParcels(rig: SyncRig, kind: LooseKind, parcels: Parcel[]): Promise<void> {
  if (parcels.length === 0) return;
  const outcomes = await rig.sender.send(
    parcels.map(({ entry }) => entry),
    rig,
  );
  for (const [at, { id, entry, acknowledge }] of parcels.entries()) {
    // Hundreds of writes must not run on into a speed test. What is left is sent again.
    if (rig.signal.aborted) throw new Error('The upload was paused');
    const outcome = outcomes[at]!;
    if (outcome.status !== 'refused') {
      await acknowledge();
      continue;
    }
    const sessionId = 'sessionId' in entry.record ? entry.record.sessionId : null;
    await rig.outbox.refuse(
      { id: refusalId(kind, id), sessionId, message: outcome.message },
      rig.owner,
    );
  }
}

/** Each record costs a read and a write, so fewer go together than a session's rows do. */
const LARGEST_BATCH = 100;

export async function sendLoose(rig: SyncRig, kind: LooseKind, ids: string[]): Promise<void> {
  for (let at = 0; at < ids.length;) {
    const batch = ids.slice(at, at + Math.min(LARGEST_BATCH, rig.sender.limit));
    const parcels = await Promise.all(batch.map((id) => PACKERS[kind](rig, id)));
    await sendParcels(
      rig,
      kind,
      parcels.filter((parcel) => parcel !== null),
    );
    at += batch.length;
  }
}

/** Marks the personal results that these reports name, and gives the marks that are new. */
export async function attachResults(
  { outbox, owner }: SyncRig,
  reportIds: string[],
): Promise<string[]> {
  const marks: string[] = [];
  for (const id of reportIds) {
    const resultId = (await outbox.feedback.get(id, owner))?.record.resultId;
    const mark = resultId && (await outbox.attach(resultId, owner));
    if (mark) marks.push(mark);
  }
  return marks;
}

export async function sendDeletion(rig: SyncRig, { id, resultId }: ResultMark): Promise<void> {
  const { outbox, owner, link } = rig;
  // Finishes a deletion that a crash cut short.
  await outbox.results.remove(resultId, owner);
  const message = await refusalOf(
    link,
    link.call('deleteResult', { params: { id: resultId } }, rig),
  );
  if (message !== null) {
    await outbox.refuse({ id: refusalId('deletion', id), sessionId: null, message }, owner);
  }
  await outbox.attachments.remove(id, owner);
  await outbox.deletions.remove(id, owner);
}
