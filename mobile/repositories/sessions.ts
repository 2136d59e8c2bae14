import type { Session } from '@gaugelark/core/records/session';
import type { Owner } from '@gaugelark/core/storage/layout';
import {
  SessionStore,
  type SessionList,
  type SessionOverview,
  type StoredSession,
} from '@gaugelark/core/storage/sessionStore';
import { newId } from '@/services/ids';
import { keyValueStore } from '@/services/keyValueStore';
import { currentOwner } from '@/stores/identity';

/** For what names its owner itself: a recording that outlives a screen, and sync. */
export const sessionStore = new SessionStore(keyValueStore);

export interface OwnedSession {
  session: Session;
  owner: Owner | null;
}

/** Stores a running session, which belongs from now on to whoever is signed in, or to nobody. */
export async function beginSession(
  details: Pick<Session, 'kind' | 'workOrderId'> & Partial<Pick<Session, 'id' | 'floorPlan'>>,
): Promise<OwnedSession> {
  const owner = await currentOwner();
  const session: Session = {
    id: newId(),
    state: 'running',
    startedAt: new Date().toISOString(),
    endedAt: null,
    distanceM: details.kind === 'drive' ? 0 : null,
    floorPlan: null,
    ...details,
  };
  await sessionStore.save(session, owner);
  return { session, owner };
}

/** Every session that the present user may see, with its counts but not its records. */
export async function listSessions(): Promise<SessionList> {
  return sessionStore.list(await currentOwner());
}

export async function readSession(id: string): Promise<StoredSession | null> {
  return sessionStore.read(id, await currentOwner());
}

export async function readSessionOverview(id: string): Promise<SessionOverview | null> {
  return sessionStore.overview(id, await currentOwner());
}

export async function deleteSession(id: string): Promise<void> {
  return sessionStore.remove(id, await currentOwner());
}
