import type { SyncEntry } from '../api/sync';
import { hasEnded } from '../sessions/sessionRecords';
import type { SessionOverview, SessionReceipt, UnsentBatch } from '../storage/sessionStore';
import { refusalId } from './kinds';
import { refusalOf } from './link';
import type { SyncRig } from './rig';

/** Acknowledging this revision leaves the session itself unsent, and so not `uploaded`. */
const NO_REVISION = 0;

function entriesOf({ session, samples, steps, receipt }: UnsentBatch): SyncEntry[] {
  return [
    { kind: 'session', revision: receipt.revision, record: session },
    ...samples.map((record) => ({ kind: 'sample' as const, revision: 1, record })),
    ...steps.map((record) => ({ kind: 'step' as const, revision: 1, record })),
  ];
}

/**
 * An ended session travels as a paused one, a revision earlier, until its last rows go. Otherwise a
 * manager would take a part of the track for the whole.
 */
function asUnfinished(batch: UnsentBatch): UnsentBatch {
  const { session, receipt } = batch;
  if (!hasEnded(session) || receipt.revision === 1) return batch;
  return {
    ...batch,
    session: { ...session, state: 'paused', endedAt: null },
    receipt: { ...receipt, revision: receipt.revision - 1 },
  };
}

function refusePart(
  { outbox, owner }: SyncRig,
  sessionId: string,
  message: string | null,
): Promise<void> {
  return outbox.refuse({ id: refusalId('part', sessionId), sessionId, message }, owner);
}

async function sendBatch(rig: SyncRig, batch: UnsentBatch): Promise<void> {
  const { session, receipt } = batch;
  const outcomes = await rig.sender.send(entriesOf(batch), rig);
  const refused = outcomes.find((outcome) => outcome.status === 'refused');
  if (refused) await refusePart(rig, session.id, refused.message);
  const revision = hasEnded(session) ? NO_REVISION : receipt.revision;
  await rig.outbox.sessions.acknowledge({ ...receipt, revision });
}

/**
 * Sends a session with the rows that waited when it was surveyed, so that one which is still
 * recording cannot keep the others waiting. Gives the receipt of its last batch.
 */
export async function sendRows(
  rig: SyncRig,
  { session, unsentCount }: SessionOverview,
): Promise<SessionReceipt | null> {
  let last: SessionReceipt | null = null;
  for (let left = unsentCount; left > 0;) {
    const batch = await rig.outbox.sessions.readUnsent(session.id, rig.owner, rig.sender.limit);
    if (!batch) break;
    const rowCount = batch.samples.length + batch.steps.length;
    if (rowCount === 0 && batch.receipt.revision === last?.revision) break;
    left -= Math.max(1, rowCount);
    // The session itself is one of the count.
    const sent = rowCount > 0 && left > 1 ? asUnfinished(batch) : batch;
    await sendBatch(rig, sent);
    last = sent.receipt;
  }
  return last;
}

async function sendPlan(rig: SyncRig, id: string): Promise<void> {
  const jpegBase64 = await rig.readPlan(id);
  if (jpegBase64 === null) return refusePart(rig, id, null);
  const upload = rig.link.call('uploadFloorPlan', { params: { id }, body: { jpegBase64 } }, rig);
  const message = await refusalOf(rig.link, upload);
  if (message !== null) await refusePart(rig, id, message);
}

/**
 * The last step for an ended session whose rows, results and events have been answered: its plan,
 * and then the mark `uploaded`, which a session with a refused part never gets.
 */
export async function finishSession(
  rig: SyncRig,
  { session }: SessionOverview,
  receipt: SessionReceipt,
): Promise<void> {
  const { outbox, owner } = rig;
  if (session.floorPlan && rig.plansWait()) return;
  if (session.floorPlan) await sendPlan(rig, session.id);
  const refusal = (await outbox.listRefusals(owner)).find((one) => one.sessionId === session.id);
  if (refusal) await outbox.refuse({ ...refusal, id: refusalId('session', session.id) }, owner);
  else await outbox.sessions.acknowledge(receipt);
}
