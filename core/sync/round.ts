import { hasEnded } from '../sessions/sessionRecords';
import type { SessionOverview, SessionReceipt } from '../storage/sessionStore';
import { attachResults, sendDeletion, sendLoose } from './looseRecords';
import type { SyncRig } from './rig';
import { finishSession, sendRows } from './sessionUpload';
import { surveyOutbox } from './survey';

/** Tries one piece of work after another. One that fails stops the rest only if the link is to blame. */
class Attempts {
  readonly failures: unknown[] = [];

  constructor(private readonly rig: SyncRig) {}

  async succeeds(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      const trouble = this.rig.link.troubleOf(error);
      if (this.rig.signal.aborted || trouble === 'cut' || trouble === 'silent') throw error;
      this.failures.push(error);
      return false;
    }
  }
}

/** Plans are the largest uploads, so on a weak link everything else gets through first. */
const planLast = ([one]: Sent, [other]: Sent): number =>
  Number(one.session.floorPlan !== null) - Number(other.session.floorPlan !== null);

type Sent = [SessionOverview, SessionReceipt];

/**
 * Sends what waits for one member's server, smallest first, after any `errands` of the caller's.
 * It rejects if something is left that a later round could send.
 */
export async function runRound(
  rig: SyncRig,
  errands: (() => Promise<unknown>)[] = [],
): Promise<void> {
  const attempts = new Attempts(rig);
  for (const errand of errands) await attempts.succeeds(errand);

  const { sessions, loose, deletions } = await surveyOutbox(rig.outbox, rig.owner);
  for (const mark of deletions) await attempts.succeeds(() => sendDeletion(rig, mark));
  const eventsSent = await attempts.succeeds(async () => {
    loose.attachment.push(...(await attachResults(rig, loose.feedback)));
    await sendLoose(rig, 'feedback', loose.feedback);
  });
  const resultsSent = await attempts.succeeds(() => sendLoose(rig, 'result', loose.result));
  await attempts.succeeds(() => sendLoose(rig, 'attachment', loose.attachment));
  await attempts.succeeds(() => sendLoose(rig, 'diagnosticRun', loose.diagnosticRun));

  const ended: Sent[] = [];
  for (const overview of sessions) {
    await attempts.succeeds(async () => {
      const receipt = await sendRows(rig, overview);
      if (receipt && hasEnded(overview.session)) ended.push([overview, receipt]);
    });
  }
  if (eventsSent && resultsSent) {
    for (const sent of ended.sort(planLast))
      await attempts.succeeds(() => finishSession(rig, ...sent));
  }
  if (attempts.failures.length > 0) throw attempts.failures[0];
}
