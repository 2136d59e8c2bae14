import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { EndpointName } from '@gaugelark/core/api/calls';
import { ENDPOINTS, SIGN_IN_AGAIN, type Endpoint } from '@gaugelark/core/api/endpoints';
import type { z } from 'zod';
import { findCaller, type Caller } from '../signIn/tokens';
import type { Services } from './handler';
import { HANDLERS } from './handlers';
import { describeProblem, Refusal } from './refusal';

/** A request as it came, with nothing in it checked or parsed. */
export interface RawCall {
  name: EndpointName;
  authorization: string | undefined;
  clientAddress: string;
  params: unknown;
  query: unknown;
  body: Uint8Array | undefined;
  acceptsGzip: boolean;
}

export interface RawReply {
  status: number;
  json: Uint8Array;
  gzipped: boolean;
}

/** Smaller replies fit in one packet anyway. */
const GZIP_FROM_BYTES = 1400;

async function admit(services: Services, call: RawCall): Promise<Caller | null> {
  const { access } = ENDPOINTS[call.name];
  if (access === 'anyone') return null;
  const caller = await findCaller(services.db, call.authorization);
  if (!caller) throw new Refusal(401, SIGN_IN_AGAIN);
  if (access === 'manager' && caller.role !== 'manager') {
    throw new Refusal(403, 'Only a manager can do this');
  }
  return caller;
}

function parseJson(bytes: Uint8Array | undefined): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new Refusal(400, 'The body must be JSON, in UTF-8');
  }
}

function checked(schema: z.ZodType, value: unknown): unknown {
  const { data, error } = schema.safeParse(value);
  if (error) throw new Refusal(400, describeProblem(error));
  return data;
}

async function handle(services: Services, call: RawCall): Promise<unknown> {
  const { params, query, body }: Endpoint = ENDPOINTS[call.name];
  const handler = HANDLERS[call.name] as (input: object) => Promise<unknown>;
  return handler({
    ...services,
    caller: await admit(services, call),
    clientAddress: call.clientAddress,
    params: params && checked(params, call.params),
    query: query && checked(query, call.query),
    body: body && checked(body, parseJson(call.body)),
  });
}

async function encode(status: number, value: unknown, mayGzip: boolean): Promise<RawReply> {
  const json = new TextEncoder().encode(JSON.stringify(value));
  const gzipped = mayGzip && json.length >= GZIP_FROM_BYTES;
  return { status, gzipped, json: gzipped ? await promisify(gzip)(json, { level: 3 }) : json };
}

/** Rejects only for a fault of the server's own. */
export async function answer(services: Services, call: RawCall): Promise<RawReply> {
  try {
    return await encode(200, await handle(services, call), call.acceptsGzip);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return encode(error.statusCode, { message: error.message }, false);
  }
}
