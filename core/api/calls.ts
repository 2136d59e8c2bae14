import type { z } from 'zod';
import { ENDPOINTS, type Endpoint } from './endpoints';

type Table = typeof ENDPOINTS;
type Part = 'params' | 'query' | 'body';

export type EndpointName = keyof Table;

/** Those of `params`, `query` and `body` that an endpoint takes. */
export type CallInput<Name extends EndpointName> = {
  -readonly [P in Part & keyof Table[Name]]: z.output<Table[Name][P]>;
};
export type CallReply<Name extends EndpointName> = z.output<Table[Name]['reply']>;

export interface HttpCall {
  method: Endpoint['method'];
  /** The path and query. */
  url: string;
  body: unknown;
}

/** The HTTP request that makes this call. */
export function httpCall<Name extends EndpointName>(name: Name, input: CallInput<Name>): HttpCall {
  const { method, path } = ENDPOINTS[name];
  const { params, query, body } = input as {
    params?: { id: string };
    query?: Record<string, string | undefined>;
    body?: unknown;
  };
  const search = Object.entries(query ?? {})
    .flatMap(([key, value]) => (value === undefined ? [] : `${key}=${encodeURIComponent(value)}`))
    .join('&');
  const url = params ? path.replace(':id', encodeURIComponent(params.id)) : path;
  return { method, url: search ? `${url}?${search}` : url, body };
}

/** The JSON of a 200, checked. Throws zod's error if it is not what the endpoint promises. */
export function checkedReply<Name extends EndpointName>(
  name: Name,
  json: unknown,
): CallReply<Name> {
  return ENDPOINTS[name].reply.parse(json) as CallReply<Name>;
}
