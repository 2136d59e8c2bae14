import type { Owner } from '@gaugelark/core/storage/layout';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { storedIdentity, type Identity } from '@/repositories/identity';

export interface IdentityState {
  /** Null while loading, and when nobody is signed in. */
  identity: Identity | null;
  status: 'loading' | 'ready' | 'failed';
  error: Error | null;
}

const useStore = create<IdentityState>(() => ({ identity: null, status: 'loading', error: null }));

/** An unchanged identity stays the same object, so that reading it again disturbs nobody. */
function publish(identity: Identity | null): Identity | null {
  const next: IdentityState = { identity, status: 'ready', error: null };
  useStore.setState((state) => replaceEqualDeep(state, next), true);
  return useStore.getState().identity;
}

/** Reads the identity as it is stored now, another tab's changes included. */
export async function loadIdentity(): Promise<Identity | null> {
  try {
    return publish((await storedIdentity.read()).value);
  } catch (error) {
    useStore.setState({ status: 'failed', error: error as Error });
    throw error;
  }
}

/** Loads for display, where a failure shows through `status`. */
export function refreshIdentity(): void {
  loadIdentity().catch(() => undefined);
}

/** Takes effect only once it is stored, and rejects if it could not be. */
export async function changeIdentity(
  change: (current: Identity | null) => Identity | null,
): Promise<void> {
  publish(await storedIdentity.update(change));
}

export function ownerOf({ member, serverUrl }: Identity): Owner {
  return { memberId: member.userId, serverUrl };
}

export function isSameOwner(one: Owner | null, other: Owner | null): boolean {
  return one?.memberId === other?.memberId && one?.serverUrl === other?.serverUrl;
}

/**
 * Whom to stamp a record with, and whose records to show; null when nobody is signed in. It takes
 * the storage lock, so it cannot be called inside `exclusive`.
 */
export async function currentOwner(): Promise<Owner | null> {
  const identity = await loadIdentity();
  return identity && ownerOf(identity);
}

/** Reports a sign-in, an expiry and a sign-out. Returns a function that stops watching. */
export function watchIdentity(
  listener: (identity: Identity | null, previous: Identity | null) => void,
): () => void {
  return useStore.subscribe(({ identity }, previous) => {
    if (identity !== previous.identity) listener(identity, previous.identity);
  });
}

export function useIdentityState(): IdentityState {
  const state = useStore();
  useEffect(() => {
    if (state.status === 'loading') refreshIdentity();
  }, [state.status]);
  return state;
}

export function useIdentity(): Identity | null {
  return useIdentityState().identity;
}

export function useOwner(): Owner | null {
  const identity = useIdentity();
  return useMemo(() => identity && ownerOf(identity), [identity]);
}
