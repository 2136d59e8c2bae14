import { randomBytes } from 'node:crypto';
import type { Member } from '@gaugelark/core/records/member';
import type { Database } from '../database/tables';
import { digest } from './digest';

const TOKEN_LIFETIME_MS = 30 * 24 * 3_600_000;

export interface Caller extends Member {
  tokenHash: string;
}

export async function issueToken(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.deleteFrom('tokens').where('expiresAtMs', '<=', Date.now()).execute();
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), userId, expiresAtMs: Date.now() + TOKEN_LIFETIME_MS })
    .execute();
  return token;
}

/** The member whose live token is in this Authorization header. */
export async function findCaller(
  db: Database,
  authorization: string | undefined,
): Promise<Caller | null> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (token === undefined) return null;
  const caller = await db
    .selectFrom('tokens')
    .innerJoin('members', 'members.userId', 'tokens.userId')
    .select(['members.userId', 'orgId', 'role', 'email', 'hash as tokenHash'])
    .where('hash', '=', digest(token))
    .where('expiresAtMs', '>', Date.now())
    .where('removed', '=', 0)
    .executeTakeFirst();
  return caller ?? null;
}
