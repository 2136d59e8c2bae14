import { Refusal } from '../api/refusal';
import type { Database } from '../database/tables';
import { digest } from './digest';

const MINUTE_MS = 60_000;

const LIMITS = {
  codesForAddress: { uses: 5, minutes: 15 },
  // With five tries a code, guessing succeeds on one day in 10,000.
  dailyCodesForAddress: { uses: 20, minutes: 24 * 60 },
  // A whole team can share one office's or carrier's address.
  codesFromClient: { uses: 100, minutes: 15 },
  guessesFromClient: { uses: 200, minutes: 15 },
};
type Limit = keyof typeof LIMITS;

const keyOf = (limit: Limit, subject: string): string => digest(`${limit} ${subject}`);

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

/** Codes that led their owner to sign in are not held against the address. */
export async function forgiveAddress(db: Database, email: string): Promise<void> {
  const keys = [keyOf('codesForAddress', email), keyOf('dailyCodesForAddress', email)];
  await db.deleteFrom('rateWindows').where('keyHash', 'in', keys).execute();
}
