import type { CallInput, CallReply } from '@gaugelark/core/api/calls';
import { sum } from '@gaugelark/core/statistics';
import { distinctOwners, type Owner } from '@gaugelark/core/storage/layout';
import { surveyOutbox } from '@gaugelark/core/sync/survey';
import { eraseToken, keepToken } from '@/services/token';
import { changeIdentity, currentOwner, isSameOwner, ownerOf } from '@/stores/identity';
import { callServer } from './api';
import { failedAs } from './callFailure';
import { readCredentials, type Credentials } from './credentials';
import { ownersOfMoves, readStatusMoves } from './statusMoves';
import { outbox } from './syncOutbox';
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

/** How much of the signed-in member's work their server lacks, refused work included. */
export async function countUnsent(): Promise<number> {
  const owner = await currentOwner();
  return owner === null ? 0 : countUnsentOf(owner);
}

/** The same for every member who has used this device, which is what erasing it would lose. */
export async function countAllUnsent(): Promise<number> {
  const owners = distinctOwners([...(await outbox.owners()), ...(await ownersOfMoves())]);
  return sum(await Promise.all(owners.map(countUnsentOf)));
}

async function countUnsentOf(owner: Owner): Promise<number> {
  const { waiting } = await readStatusMoves(owner);
  return waiting.length + (await surveyOutbox(outbox, owner)).lackingCount;
}
