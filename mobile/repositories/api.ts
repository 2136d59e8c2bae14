import {
  checkedReply,
  httpCall,
  type CallInput,
  type CallReply,
  type EndpointName,
} from '@gaugelark/core/api/calls';
import { errorReplySchema } from '@gaugelark/core/api/endpoints';
import type { Owner } from '@gaugelark/core/storage/layout';
import { readConnectivity } from '@/services/connectivity';
import { exchange } from '@/services/http';
import { isSameOwner } from '@/stores/identity';
import { CallFailure, failedAs } from './callFailure';
import { readCredentials, reportRefusedToken } from './credentials';

interface Reply {
  status: number;
  data: unknown;
}

interface Destination {
  serverUrl: string;
  token?: string;
  signal?: AbortSignal;
}

async function silenceOf(signal: AbortSignal | undefined): Promise<CallFailure> {
  if (signal?.aborted) return new CallFailure('cancelled');
  return new CallFailure((await readConnectivity()).connected ? 'unreachable' : 'offline');
}

function failureOf({ status, data }: Reply): CallFailure {
  if (status === 401) return new CallFailure('signedOut');
  const message = errorReplySchema.safeParse(data).data?.message;
  if (status >= 400 && message) return new CallFailure('refused', { status, message });
  // A proxy answers for a server that is down with a page of its own.
  return new CallFailure(status >= 500 ? 'unreachable' : 'foreign');
}

/** Calls a named server, as signing in must. Everything else goes through `callApi`. */
export async function callServer<Name extends EndpointName>(
  name: Name,
  input: CallInput<Name>,
  { serverUrl, token, signal }: Destination,
): Promise<CallReply<Name>> {
  const { method, url, body } = httpCall(name, input);
  const headers = {
    Authorization: token && `Bearer ${token}`,
    // Left to itself, axios calls a POST without a body a form.
    'Content-Type': body === undefined ? false : 'application/json',
  };
  // A batch that times out is sent again in parts, which a plan cannot be.
  const indivisibleBytes = name === 'uploadFloorPlan' ? JSON.stringify(body).length : 0;
  const request = { method, url: `${serverUrl}${url}`, data: body, headers, signal };
  const reply: Reply = await exchange({ ...request, indivisibleBytes }).catch(async () =>
    Promise.reject(await silenceOf(signal)),
  );
  if (reply.status !== 200) throw failureOf(reply);
  try {
    return checkedReply(name, reply.data);
  } catch {
    throw new CallFailure('foreign');
  }
}

export interface CallOptions {
  /** The call is made as this member or not at all, whoever has signed in meanwhile. */
  owner?: Owner;
  signal?: AbortSignal;
}

/**
 * Calls an endpoint of `core/api` as the signed-in member, on the server that signed them in.
 * Rejects with a `CallFailure`. A 401 also marks the identity as expired.
 */
export async function callApi<Name extends EndpointName>(
  name: Name,
  input: CallInput<Name>,
  { owner, signal }: CallOptions = {},
): Promise<CallReply<Name>> {
  const credentials = await readCredentials();
  if (!credentials || (owner && !isSameOwner(owner, credentials))) {
    throw new CallFailure('signedOut');
  }
  try {
    return await callServer(name, input, { ...credentials, signal });
  } catch (error) {
    if (failedAs(error, 'signedOut')) await reportRefusedToken(credentials);
    throw error;
  }
}
