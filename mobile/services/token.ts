import type { Owner } from '@gaugelark/core/storage/layout';
import { decode, encode } from '@gaugelark/core/storage/versioned';
import { z } from 'zod';
import { eraseSecret, readSecret, writeSecret } from './secretStore';

const NAME = 'gaugelark.token';
const VERSION = 1;
const keptSchema = z.object({ memberId: z.string(), serverUrl: z.string(), token: z.string() });

export function keepToken(owner: Owner, token: string): Promise<void> {
  return writeSecret(NAME, encode(VERSION, { ...owner, token }));
}

/** The token, only if that very server issued it to that very member. */
export async function tokenOf({ memberId, serverUrl }: Owner): Promise<string | null> {
  const kept = decode(await readSecret(NAME), VERSION, keptSchema);
  if (kept.state !== 'ok') return null;
  const { data } = kept;
  return data.memberId === memberId && data.serverUrl === serverUrl ? data.token : null;
}

export function eraseToken(): Promise<void> {
  return eraseSecret(NAME);
}
