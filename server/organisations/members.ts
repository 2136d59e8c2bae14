import { randomUUID } from 'node:crypto';
import type { Member, MemberDraft } from '@gaugelark/core/records/member';
import type { SelectQueryBuilder } from 'kysely';
import type { Handler } from '../api/handler';
import { notFound, Refusal } from '../api/refusal';
import { inTurn } from '../database/inTurn';
import type { Database, Tables } from '../database/tables';
import { charge, rowBytes } from './storageLimit';

const FIELDS = ['userId', 'orgId', 'role', 'email'] as const;
const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

export function activeMembers(db: Database): SelectQueryBuilder<Tables, 'members', Member> {
  return db.selectFrom('members').select(FIELDS).where('removed', '=', 0);
}

/** One who was removed gets their old id back, so that their phone's waiting records still sync. */
export async function enrol(db: Database, orgId: string, draft: MemberDraft): Promise<Member> {
  try {
    return await db
      .insertInto('members')
      .values({ ...draft, orgId, userId: randomUUID(), removed: 0 })
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'email'])
          .doUpdateSet({ role: draft.role, removed: 0 })
          .where('members.removed', '=', 1),
      )
      .returning(FIELDS)
      .executeTakeFirstOrThrow(() => new Refusal(409, `${draft.email} is already a member`));
  } catch (error) {
    if (!UNIQUE_VIOLATIONS.includes((error as { code?: string }).code ?? '')) throw error;
    throw new Refusal(409, `${draft.email} already belongs to an organisation on this server`);
  }
}

export const listMembers: Handler<'listMembers'> = ({ db, caller }) =>
  activeMembers(db).where('orgId', '=', caller.orgId).orderBy('email').execute();

export const addMember: Handler<'addMember'> = (call) =>
  inTurn(call.db, call.caller.orgId, async (turn) => {
    await charge(turn, call, rowBytes(call.body.email));
    return enrol(turn, call.caller.orgId, call.body);
  });

export const removeMember: Handler<'removeMember'> = ({ db, caller, params }) =>
  inTurn(db, caller.orgId, async (turn) => {
    const members = activeMembers(turn).where('orgId', '=', caller.orgId);
    await members.where('userId', '=', params.id).executeTakeFirstOrThrow(notFound('member'));
    await members
      .where('role', '=', 'manager')
      .where('userId', '!=', params.id)
      .executeTakeFirstOrThrow(() => new Refusal(409, 'The last manager cannot be removed'));
    await turn.updateTable('members').set({ removed: 1 }).where('userId', '=', params.id).execute();
    await turn.deleteFrom('tokens').where('userId', '=', params.id).execute();
    return {};
  });
