import { Refusal } from '../api/refusal';
import type { Database } from '../database/tables';
import { digest } from './digest';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
/** Well beyond a token's life, so that it is still known when its member must sign in again. */
const FAMILIAR_MINUTES = 90 * DAY_MINUTES;

const LIMITS = {
  // An asker is one client asking for one address, so a stranger uses up only their own codes.
  codesForAsker: { uses: 5, minutes: 15 },
  dailyCodesForAsker: { uses: 10, minutes: DAY_MINUTES },
  // With five tries a code, guessing from any number of clients succeeds on one day in 4,000.
  dailyCodesForAddress: { uses: 50, minutes: DAY_MINUTES },
  // A whole team can share one office's or carrier's address.
  codesFromClient: { uses: 100, minutes: 15 },
  guessesFromClient: { uses: 200, minutes: 15 },
};
type Limit = keyof typeof LIMITS;

const keyOf = (use: Limit | 'familiar', subject: string): string => digest(`${use} ${subject}`);

export interface Asker {
  email: string;
  clientAddress: string;
}

export const nameOf = ({ email, clientAddress }: Asker): string => `${email} ${clientAddress}`;

function describeWait(ms: number): string {
  const minutes = Math.ceil(ms / MINUTE_MS);
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}

/** Counts one use, in the database so that every process sees it, and refuses past the limit. */
export async function spend(db: Database, limit: Limit, subject: string): Promise<void> {
  const nowMs = Date.now();
  const { uses, minutes } = LIMITS[limit];
  await db.deleteFrom('rateWindows').where('expiresAtMs', '<=', nowMs).execute();
  const window = await db
    .insertInto('rateWindows')
    .values({ keyHash: keyOf(limit, subject), uses: 1, expiresAtMs: nowMs + minutes * MINUTE_MS })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet((eb) => ({ uses: eb('rateWindows.uses', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (window.uses <= uses) return;
  const wait = describeWait(window.expiresAtMs - nowMs);
  throw new Refusal(429, `Too many sign-in attempts. Try again in ${wait}`);
}

/** A client from which the address has signed in is not held to what strangers have used up. */
export async function spendCode(db: Database, asker: Asker): Promise<void> {
  await spend(db, 'codesFromClient', asker.clientAddress);
  await spend(db, 'codesForAsker', nameOf(asker));
  await spend(db, 'dailyCodesForAsker', nameOf(asker));
  const familiar = await db
    .selectFrom('rateWindows')
    .select('keyHash')
    .where('keyHash', '=', keyOf('familiar', nameOf(asker)))
    .executeTakeFirst();
  if (!familiar) await spend(db, 'dailyCodesForAddress', asker.email);
}

/** Codes that led their owner to sign in are not held against them. */
export async function noteSignIn(db: Database, asker: Asker): Promise<void> {
  const keys = [
    keyOf('codesForAsker', nameOf(asker)),
    keyOf('dailyCodesForAsker', nameOf(asker)),
    keyOf('dailyCodesForAddress', asker.email),
  ];
  await db.deleteFrom('rateWindows').where('keyHash', 'in', keys).execute();
  const expiresAtMs = Date.now() + FAMILIAR_MINUTES * MINUTE_MS;
  await db
    .insertInto('rateWindows')
    .values({ keyHash: keyOf('familiar', nameOf(asker)), uses: 0, expiresAtMs })
    .onConflict((conflict) => conflict.column('keyHash').doUpdateSet({ expiresAtMs }))
    .execute();
}
