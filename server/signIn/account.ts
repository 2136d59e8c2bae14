import type { Account } from '@gaugelark/core/api/signIn';
import type { Member } from '@gaugelark/core/records/member';
import type { Handler } from '../api/handler';
import type { Database } from '../database/tables';

export async function accountOf(
  db: Database,
  { userId, orgId, role, email }: Member,
): Promise<Account> {
  const { name } = await db
    .selectFrom('organisations')
    .select('name')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return { member: { userId, orgId, role, email }, orgName: name };
}

export const whoAmI: Handler<'whoAmI'> = ({ db, caller }) => accountOf(db, caller);

export const signOut: Handler<'signOut'> = async ({ db, caller }) => {
  await db.deleteFrom('tokens').where('hash', '=', caller.tokenHash).execute();
  return {};
};
