import { sessionStore, type OwnedSession } from '@/repositories/sessions';

/** Leaves a session as its recorder does on Stop. */
export function endSession({ session, owner }: OwnedSession) {
  const endedAt = new Date().toISOString();
  return sessionStore.save({ ...session, state: 'stopped', endedAt }, owner);
}
