import {
  checkedReply,
  httpCall,
  type CallInput,
  type EndpointName,
} from '@gaugelark/core/api/calls';

type Fetch = (url: string, init: RequestInit) => Promise<Pick<Response, 'status' | 'text'>>;

/** Calls the enterprise API with this token, or with none. */
export function apiClient(url: string, token?: string, request: Fetch = fetch) {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  /** Gives whatever comes back. */
  async function attempt(name: EndpointName, input: object = {}) {
    const { method, url: path, body } = httpCall(name, input as never);
    const response = await request(url + path, {
      method,
      headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return { status: response.status, json: JSON.parse(await response.text()) };
  }

  /** Throws unless the call succeeds with the reply that the contract promises. */
  async function call<Name extends EndpointName>(name: Name, input = {} as CallInput<Name>) {
    const { status, json } = await attempt(name, input);
    if (status !== 200) throw new Error(`${name} answered ${status}: ${json.message}`);
    return checkedReply(name, json);
  }

  const send = async (...records: unknown[]) =>
    (await call('sync', { body: { records } })).outcomes;

  async function allSamples(id: string) {
    let page = await call('listSamples', { params: { id }, query: {} });
    const samples = [...page.items];
    while (page.next !== null) {
      page = await call('listSamples', { params: { id }, query: { after: page.next } });
      samples.push(...page.items);
    }
    return samples;
  }

  return { attempt, call, send, allSamples, headers };
}
