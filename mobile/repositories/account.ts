import type { CallInput, CallReply } from '@gaugelark/core/api/calls';
import { eraseToken, keepToken } from '@/services/token';
import { changeIdentity, currentOwner, isSameOwner, ownerOf } from '@/stores/identity';
import { callServer } from './api';
import { failedAs } from './callFailure';
import { readCredentials, type Credentials } from './credentials';
import { diagnosticRuns } from './diagnosticRuns';
import { sessionStore } from './sessions';
import { readStatusMoves } from './statusMoves';
import { forgetPlan } from './workPlan';

export function requestCode(serverUrl: string, email: string): Promise<CallReply<'requestCode'>> {
  return callServer('requestCode', { body: { email } }, { serverUrl });
}

export async function signIn(
  serverUrl: string,
  body: CallInput<'verifyCode'>['body'],
): Promise<void> {
  const { token, ...account } = await callServer('verifyCode', { body }, { serverUrl });
  const identity = { ...account, serverUrl, expired: false };
  const owner = ownerOf(identity);
  if (!isSameOwner(await currentOwner(), owner)) await forgetPlan();
  await keepToken(owner, token);
  await changeIdentity(() => identity);
}

function revoke(credentials: Credentials): Promise<boolean> {
  return callServer('signOut', {}, credentials).then(
    () => true,
    (error: unknown) => failedAs(error, 'signedOut'),
  );
}

/**
 * Ends the identity on this device, with or without a connection, and then tells the server.
 * `revoked` is false if the server could not be told, so that the erased token lives out its time.
 */
export async function signOut(): Promise<{ revoked: boolean }> {
  const credentials = await readCredentials();
  await changeIdentity(() => null);
  await eraseToken();
  await forgetPlan();
  return { revoked: credentials === null || (await revoke(credentials)) };
}

/** How much of the member's work their server still lacks. */
export async function countUnsent(): Promise<number> {
  const owner = await currentOwner();
  if (owner === null) return 0;
  const { waiting } = await readStatusMoves(owner);
  const { sessions } = await sessionStore.list(owner);
  const { entries: runs } = await diagnosticRuns.list(owner);
  const inSessions = sessions.reduce((sum, { unsentCount }) => sum + unsentCount, 0);
  return waiting.length + inSessions + runs.filter(({ unsynced }) => unsynced).length;
}
