import { hasEnded } from '../sessions/sessionRecords';
import { sum } from '../statistics';
import type { Listing } from '../storage/collection';
import type { Identified, Owner } from '../storage/layout';
import type { SessionOverview } from '../storage/sessionStore';
import { LOOSE_KINDS, refusalId, type LooseKind, type Refusal, type ResultMark } from './kinds';
import type { Outbox } from './outbox';

/** What one member's server lacks at one moment. Lists are oldest first, and hold only what waits. */
export interface Survey {
  sessions: SessionOverview[];
  loose: Record<LooseKind, string[]>;
  deletions: ResultMark[];
  refusals: Refusal[];
  waitingCount: number;
  /** Also counts what was refused, and the points of a building that is not finished. */
  lackingCount: number;
}

function unsentIn<S extends Identified>({ entries }: Listing<S>): S[] {
  return entries.flatMap(({ summary, unsynced }) => (unsynced ? summary : [])).reverse();
}

function lackingIn({ session, unsentCount, sampleCount, stepCount }: SessionOverview): number {
  const heldBack = session.kind === 'inbuilding' && !hasEnded(session);
  return heldBack ? 1 + sampleCount + stepCount : unsentCount;
}

export async function surveyOutbox(outbox: Outbox, owner: Owner): Promise<Survey> {
  // Sessions first: the results and events of one that has ended by now are then in the lists below.
  const sessions = (await outbox.sessions.list(owner)).sessions.filter((one) => one.owner !== null);
  const unsent: Record<LooseKind, Identified[]> = {
    result: unsentIn(await outbox.results.list(owner)),
    attachment: unsentIn(await outbox.attachments.list(owner)),
    feedback: unsentIn(await outbox.feedback.list(owner)),
    diagnosticRun: unsentIn(await outbox.runs.list(owner)),
  };
  const deletions = unsentIn(await outbox.deletions.list(owner));
  const refusals = await outbox.listRefusals(owner);

  const refused = new Set(refusals.map(({ id }) => id));
  const waitingOf = (kind: LooseKind): string[] =>
    unsent[kind].map(({ id }) => id).filter((id) => !refused.has(refusalId(kind, id)));
  const loose = Object.fromEntries(LOOSE_KINDS.map((kind) => [kind, waitingOf(kind)]));
  const waitingSessions = sessions
    .filter((one) => one.unsentCount > 0 && !refused.has(refusalId('session', one.session.id)))
    .reverse();
  const total = (lists: Record<string, unknown[]>, inSessions: number[]): number =>
    sum([deletions, ...Object.values(lists)].map(({ length }) => length)) + sum(inSessions);
  return {
    sessions: waitingSessions,
    loose: loose as Survey['loose'],
    deletions,
    refusals,
    waitingCount: total(
      loose,
      waitingSessions.map(({ unsentCount }) => unsentCount),
    ),
    lackingCount: total(unsent, sessions.map(lackingIn)),
  };
}
