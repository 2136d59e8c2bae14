import type { z } from 'zod';
import type { EndpointName } from '../api/calls';
import { ENDPOINTS, SIGN_IN_AGAIN, type Endpoint } from '../api/endpoints';
import { systemClock, type Clock } from '../clock';
import { EnterpriseData, refuse, StandInRefusal } from './enterpriseData';
import { PLANNING, type StandInHandlers } from './enterprisePlanning';
import { RECORDS } from './enterpriseRecords';

const HANDLERS: StandInHandlers = { ...PLANNING, ...RECORDS };

/** `networkError` never reaches the server. With `lostReply`, the server has done the work. */
export type Trouble =
  'networkError' | 'lostReply' | { delayMs: number } | { status: number; message: string };

interface Request {
  method?: string;
  headers?: object;
  body?: unknown;
  signal?: AbortSignal | null;
}

interface Received {
  name: EndpointName;
  params: { id?: string };
  query: Record<string, string>;
  body: unknown;
  token: string;
}

function read(url: string, { method = 'GET', headers = {}, body }: Request): Received {
  const { pathname, searchParams } = new URL(url);
  const [, bearer] = Object.entries(headers).find(([key]) => /^authorization$/i.test(key)) ?? [];
  for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
    const match = new RegExp(`^${endpoint.path.replace(':id', '([^/]*)')}$`).exec(pathname);
    if (!match || endpoint.method !== method) continue;
    return {
      name: name as EndpointName,
      params: { id: match[1] && decodeURIComponent(match[1]) },
      query: Object.fromEntries(searchParams),
      body: typeof body === 'string' ? JSON.parse(body) : undefined,
      token: String(bearer).replace('Bearer ', ''),
    };
  }
  throw new Error(`The stand-in has no ${method} ${pathname}`);
}

function checked(schema: z.ZodType | undefined, value: unknown): unknown {
  const [issue] = schema?.safeParse(value).error?.issues ?? [];
  return issue ? refuse(400, `${issue.path.join('.')}: ${issue.message}`) : schema?.parse(value);
}

/** The enterprise endpoints in memory. It has no rate limits, storage limit, paging or expiry. */
export class EnterpriseStandIn extends EnterpriseData {
  /** What befalls every call, or the calls that the function picks. */
  trouble: Trouble | ((name: EndpointName) => Trouble | null) | null = null;
  clock: Clock = systemClock;
  private readonly received: Received[] = [];

  /** The bodies that reached an endpoint, oldest first. */
  sentTo(name: EndpointName): unknown[] {
    return this.received.filter((call) => call.name === name).map(({ body }) => body);
  }

  /** Takes the place of `fetch`, as far as axios and the tests' client use it. */
  fetch = async (url: unknown, request: Request = {}) => {
    const call = read(String(url), request);
    const trouble = typeof this.trouble === 'function' ? this.trouble(call.name) : this.trouble;
    const { delayMs, ...forced } = { delayMs: 0, ...(typeof trouble === 'object' ? trouble : {}) };
    if (delayMs > 0) await this.wait(delayMs, request.signal);
    if (trouble === 'networkError') throw new TypeError('Network request failed');
    this.received.push(call);
    const [status, json] =
      'status' in forced ? [forced.status, { message: forced.message }] : this.answer(call);
    if (trouble === 'lostReply') throw new TypeError('Network request failed');
    const text = JSON.stringify(json);
    return { status, headers: new Map(), text: async () => text };
  };

  private wait(delayMs: number, signal: Request['signal']): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancel = this.clock.after(delayMs, resolve);
      const abort = () => (cancel(), reject(new Error('Aborted')));
      if (signal?.aborted) abort();
      signal?.addEventListener('abort', abort);
    });
  }

  private answer({ name, token, ...sent }: Received): [number, unknown] {
    const { access, params, query, body }: Endpoint = ENDPOINTS[name];
    const caller = this.members.find(({ userId }) => userId === this.tokens.get(token));
    const handler = HANDLERS[name] as (data: EnterpriseData, call: object) => unknown;
    try {
      if (access !== 'anyone' && !caller) refuse(401, SIGN_IN_AGAIN);
      if (access === 'manager' && caller?.role !== 'manager') {
        refuse(403, 'Only a manager can do this');
      }
      const input = {
        params: checked(params, sent.params),
        query: checked(query, sent.query),
        body: checked(body, sent.body),
      };
      return [200, handler(this, { ...input, caller, token })];
    } catch (error) {
      if (error instanceof StandInRefusal) return [error.status, { message: error.message }];
      throw error;
    }
  }
}
