import type { Owner } from '@gaugelark/core/storage/layout';
import { tokenOf } from '@/services/token';
import { changeIdentity, isSameOwner, loadIdentity, ownerOf } from '@/stores/identity';

/** A token, and the only server that it may be sent to. */
export interface Credentials extends Owner {
  token: string;
}

function expire(owner: Owner): Promise<void> {
  return changeIdentity((identity) =>
    identity && isSameOwner(ownerOf(identity), owner) ? { ...identity, expired: true } : identity,
  );
}

/** Null when nobody is signed in, or the sign-in has expired. */
export async function readCredentials(): Promise<Credentials | null> {
  const identity = await loadIdentity();
  if (identity === null || identity.expired) return null;
  const owner = ownerOf(identity);
  const token = await tokenOf(owner);
  if (token !== null) return { ...owner, token };
  await expire(owner);
  return null;
}

/** Reports a 401. A late one, for a token that has since been replaced, changes nothing. */
export async function reportRefusedToken({ token, ...owner }: Credentials): Promise<void> {
  if ((await tokenOf(owner)) === token) await expire(owner);
}
