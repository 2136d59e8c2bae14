import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LIFETIME_MINUTES } from '@gaugelark/core/api/signIn';
import type { Handler } from '../api/handler';
import { Refusal } from '../api/refusal';
import type { Database, Tables } from '../database/tables';
import { activeMembers } from '../organisations/members';
import { accountOf } from './account';
import { digest } from './digest';
import { nameOf, noteSignIn, spend, spendCode, type Asker } from './rateLimits';
import { issueToken } from './tokens';

const MAX_TRIES = 5;
/** Enough for a phone whose IP address changed, and too few for a stranger to spoil the code. */
const MAX_TRIES_ELSEWHERE = 2;

type LiveCode = Pick<Tables['signInCodes'], 'requestHash' | 'salt'>;

/** A fast hash of one code in a million could be undone before the code expires. */
async function slowHash(code: string, salt: string): Promise<string> {
  return ((await promisify(scrypt)(code, salt, 32)) as Buffer).toString('base64url');
}

/** Replaces the same asker's earlier code, and never one that another client waits for. */
async function storeCode(db: Database, asker: Asker, code: string): Promise<void> {
  const salt = randomBytes(16).toString('base64url');
  const expiresAtMs = Date.now() + CODE_LIFETIME_MINUTES * 60_000;
  const hash = await slowHash(code, salt);
  const fresh = { salt, hash, tries: 0, triesElsewhere: 0, expiresAtMs };
  await db.deleteFrom('signInCodes').where('expiresAtMs', '<=', Date.now()).execute();
  await db
    .insertInto('signInCodes')
    .values({ requestHash: digest(nameOf(asker)), addressHash: digest(asker.email), ...fresh })
    .onConflict((conflict) => conflict.column('requestHash').doUpdateSet(fresh))
    .execute();
}

/** Takes one try of the asker's own code, or without one, of the address's newest. */
async function takeTry(db: Database, asker: Asker): Promise<LiveCode | undefined> {
  const codes = await db
    .selectFrom('signInCodes')
    .select('requestHash')
    .where('addressHash', '=', digest(asker.email))
    .where('expiresAtMs', '>', Date.now())
    .orderBy('expiresAtMs', 'desc')
    .execute();
  const own = codes.find(({ requestHash }) => requestHash === digest(nameOf(asker)));
  const chosen = own ?? codes[0];
  if (!chosen) return undefined;
  return db
    .updateTable('signInCodes')
    .set((eb) => ({
      tries: eb('tries', '+', 1),
      triesElsewhere: eb('triesElsewhere', '+', own ? 0 : 1),
    }))
    .where('requestHash', '=', chosen.requestHash)
    .where('tries', '<', MAX_TRIES)
    .$if(!own, (query) => query.where('triesElsewhere', '<', MAX_TRIES_ELSEWHERE))
    .returning(['requestHash', 'salt'])
    .executeTakeFirst();
}

/** A try and a use are one statement each, so racing requests get no extra try and no second use. */
async function redeemCode(db: Database, asker: Asker, code: string): Promise<boolean> {
  const live = await takeTry(db, asker);
  if (!live) return false;
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('requestHash', '=', live.requestHash)
    .where('hash', '=', await slowHash(code, live.salt))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** A stranger's address takes the same steps, so neither reply nor time tells who is a member. */
export const requestCode: Handler<'requestCode'> = async ({ db, courier, clientAddress, body }) => {
  if (!courier) {
    throw new Refusal(503, 'This server cannot send sign-in codes. Its operator must set SMTP_URL');
  }
  const asker = { email: body.email, clientAddress };
  await spendCode(db, asker);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await storeCode(db, asker, code);
  const member = await activeMembers(db).where('email', '=', body.email).executeTakeFirst();
  setImmediate(() => courier.send(body.email, member ? code : null));
  return { delivery: courier.delivery };
};

export const verifyCode: Handler<'verifyCode'> = async ({ db, clientAddress, body }) => {
  await spend(db, 'guessesFromClient', clientAddress);
  const asker = { email: body.email, clientAddress };
  const redeemed = await redeemCode(db, asker, body.code);
  const member =
    redeemed && (await activeMembers(db).where('email', '=', body.email).executeTakeFirst());
  if (!member) {
    throw new Refusal(400, 'That code is wrong or has expired. Check it, or ask for a new one');
  }
  await noteSignIn(db, asker);
  return { token: await issueToken(db, member.userId), ...(await accountOf(db, member)) };
};
