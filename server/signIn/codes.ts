import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LIFETIME_MINUTES } from '@gaugelark/core/api/signIn';
import type { Handler } from '../api/handler';
import { Refusal } from '../api/refusal';
import type { Database } from '../database/tables';
import { activeMembers } from '../organisations/members';
import { accountOf } from './account';
import { digest } from './digest';
import { forgiveAddress, spend } from './rateLimits';
import { issueToken } from './tokens';

const MAX_TRIES = 5;

/** A fast hash of one code in a million could be undone before the code expires. */
async function slowHash(code: string, salt: string): Promise<string> {
  return ((await promisify(scrypt)(code, salt, 32)) as Buffer).toString('base64url');
}

/** Replaces the address's earlier code. */
async function storeCode(db: Database, email: string, code: string): Promise<void> {
  const salt = randomBytes(16).toString('base64url');
  const expiresAtMs = Date.now() + CODE_LIFETIME_MINUTES * 60_000;
  const fresh = { salt, hash: await slowHash(code, salt), tries: 0, expiresAtMs };
  await db.deleteFrom('signInCodes').where('expiresAtMs', '<=', Date.now()).execute();
  await db
    .insertInto('signInCodes')
    .values({ addressHash: digest(email), ...fresh })
    .onConflict((conflict) => conflict.column('addressHash').doUpdateSet(fresh))
    .execute();
}

/** Each of the two steps is one statement, so racing requests get no extra try and no second use. */
async function redeemCode(db: Database, email: string, code: string): Promise<boolean> {
  const addressHash = digest(email);
  const live = await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('addressHash', '=', addressHash)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAtMs', '>', Date.now())
    .returning('salt')
    .executeTakeFirst();
  if (!live) return false;
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('addressHash', '=', addressHash)
    .where('hash', '=', await slowHash(code, live.salt))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** A stranger's address takes the same steps, so neither reply nor time tells who is a member. */
export const requestCode: Handler<'requestCode'> = async ({ db, courier, clientAddress, body }) => {
  if (!courier) {
    throw new Refusal(503, 'This server cannot send sign-in codes. Its operator must set SMTP_URL');
  }
  await spend(db, 'codesFromClient', clientAddress);
  await spend(db, 'codesForAddress', body.email);
  await spend(db, 'dailyCodesForAddress', body.email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await storeCode(db, body.email, code);
  const member = await activeMembers(db).where('email', '=', body.email).executeTakeFirst();
  setImmediate(() => courier.send(body.email, member ? code : null));
  return { delivery: courier.delivery };
};

export const verifyCode: Handler<'verifyCode'> = async ({ db, clientAddress, body }) => {
  await spend(db, 'guessesFromClient', clientAddress);
  const redeemed = await redeemCode(db, body.email, body.code);
  const member =
    redeemed && (await activeMembers(db).where('email', '=', body.email).executeTakeFirst());
  if (!member) {
    throw new Refusal(400, 'That code is wrong or has expired. Check it, or ask for a new one');
  }
  await forgiveAddress(db, body.email);
  return { token: await issueToken(db, member.userId), ...(await accountOf(db, member)) };
};
