import { DIAGNOSTIC_RUN_KIND } from '../ipTools/runKind';
import { Collection } from '../storage/collection';
import { FEEDBACK_KIND } from '../storage/feedbackKind';
import { createTaskQueue, type KeyValueStore } from '../storage/keyValueStore';
import { distinctOwners, type Owner } from '../storage/layout';
import { RESULT_KIND } from '../storage/resultKind';
import { SESSION_KIND } from '../storage/sessionKinds';
import { SessionStore } from '../storage/sessionStore';
import {
  ATTACHMENT_KIND,
  DELETION_KIND,
  MAX_REFUSAL_LENGTH,
  REFUSAL_KIND,
  type Refusal,
  type ResultMark,
} from './kinds';

/** One personal result can be attached by several members, so each has a mark of their own. */
function markOf(resultId: string, { memberId }: Owner): ResultMark {
  return { id: `${resultId}/${memberId}`, resultId };
}

/** Everything on a device that may have to reach a member's server. */
export class Outbox {
  readonly sessions;
  readonly results;
  readonly feedback;
  readonly runs;
  readonly attachments;
  readonly deletions;
  readonly refusals;
  /** A result must not be attached between the two halves of its deletion. */
  private readonly inTurn = createTaskQueue();

  constructor(private readonly store: KeyValueStore) {
    this.sessions = new SessionStore(store);
    this.results = new Collection(store, RESULT_KIND);
    this.feedback = new Collection(store, FEEDBACK_KIND);
    this.runs = new Collection(store, DIAGNOSTIC_RUN_KIND);
    this.attachments = new Collection(store, ATTACHMENT_KIND);
    this.deletions = new Collection(store, DELETION_KIND);
    this.refusals = new Collection(store, REFUSAL_KIND);
  }

  async owners(): Promise<Owner[]> {
    const sessions = new Collection(this.store, SESSION_KIND);
    const all = [
      sessions,
      this.results,
      this.feedback,
      this.runs,
      this.attachments,
      this.deletions,
    ];
    return distinctOwners((await Promise.all(all.map((one) => one.owners()))).flat());
  }

  /**
   * Lets a personal result go with this member's report, and gives the id of its mark if that is
   * new. A member's own result goes anyway.
   */
  attach(resultId: string, owner: Owner): Promise<string | null> {
    return this.inTurn(async () => {
      const mark = markOf(resultId, owner);
      if (!(await this.results.get(resultId, null))) return null;
      if (await this.attachments.get(mark.id, owner)) return null;
      await this.attachments.save(mark, owner);
      return mark.id;
    });
  }

  /**
   * The server is told even about a result that it never acknowledged, since only the reply may have
   * been lost. The note is written first, so that a crash cannot leave the result on the server.
   */
  deleteResult(id: string, viewer: Owner | null): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.results.get(id, viewer);
      if (!stored) return;
      for (const owner of stored.owner ? [stored.owner] : await this.whoAttached(id)) {
        await this.deletions.save(markOf(id, owner), owner);
      }
      await this.results.remove(id, viewer);
    });
  }

  refuse({ message, ...refusal }: Omit<Refusal, 'dismissed'>, owner: Owner): Promise<void> {
    const short = message?.slice(0, MAX_REFUSAL_LENGTH) ?? null;
    return this.refusals.save({ ...refusal, message: short, dismissed: false }, owner);
  }

  async listRefusals(owner: Owner): Promise<Refusal[]> {
    return (await this.refusals.list(owner)).entries.map(({ summary }) => summary);
  }

  /** They are still remembered, or their records would be sent again. */
  async dismissRefusals(owner: Owner): Promise<void> {
    for (const refusal of await this.listRefusals(owner)) {
      if (!refusal.dismissed) await this.refusals.save({ ...refusal, dismissed: true }, owner);
    }
  }

  private async whoAttached(resultId: string): Promise<Owner[]> {
    const found: Owner[] = [];
    for (const owner of await this.attachments.owners()) {
      if (await this.attachments.get(markOf(resultId, owner).id, owner)) found.push(owner);
    }
    return found;
  }
}
