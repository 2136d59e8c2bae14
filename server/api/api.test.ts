import { gunzipSync } from 'node:zlib';
import { httpCall, type EndpointName } from '@gaugelark/core/api/calls';
import { ENDPOINTS } from '@gaugelark/core/api/endpoints';
import { MAX_SYNC_BYTES } from '@gaugelark/core/api/sync';
import { RUN_PATH } from '@gaugelark/core/ipTools/protocol';
import { spoil, spoiling } from '@gaugelark/core/testing/spoil';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { apiClient } from '../testing/apiClient';
import { describeBackend, type TestOrganisation } from '../testing/backend';
import { entryOf, samplesOf } from '../testing/entries';
import { rawConnection, rawRequest } from '../testing/rawClient';
import { TEST_PAGE } from '../testing/testServer';
import { validCalls } from '../testing/validCalls';

const NAMES = Object.keys(ENDPOINTS) as EndpointName[];

/** Nobody, another organisation's manager, another engineer, a manager, the engineer. */
const ACCESS: Record<EndpointName, number[]> = {
  requestCode: [200, 200, 200, 200, 200],
  verifyCode: [400, 400, 400, 400, 400],
  signOut: [401, 200, 200, 200, 200],
  whoAmI: [401, 200, 200, 200, 200],
  listMembers: [401, 200, 403, 200, 403],
  addMember: [401, 200, 403, 200, 403],
  removeMember: [401, 404, 403, 200, 403],
  listCampaigns: [401, 200, 200, 200, 200],
  createCampaign: [401, 200, 403, 200, 403],
  deleteCampaign: [401, 404, 403, 200, 403],
  listWorkOrders: [401, 200, 200, 200, 200],
  createWorkOrder: [401, 404, 403, 200, 403],
  assignWorkOrder: [401, 404, 403, 200, 403],
  moveWorkOrder: [401, 404, 403, 403, 200],
  sync: [401, 200, 200, 200, 200],
  // Ids are an organisation's own, so an outsider's 200 here is about a record of theirs.
  deleteResult: [401, 200, 403, 403, 200],
  uploadFloorPlan: [401, 200, 403, 403, 200],
  readFloorPlan: [401, 404, 200, 200, 200],
  listSessions: [401, 200, 200, 200, 200],
  readSession: [401, 404, 403, 200, 200],
  listSamples: [401, 404, 403, 200, 200],
  feedbackSummary: [401, 200, 403, 200, 403],
};

describeBackend((backend) => {
  async function everythingOf({ manager }: TestOrganisation, params: { id: string }) {
    const reads = ['listMembers', 'listCampaigns', 'listWorkOrders', 'feedbackSummary'] as const;
    return Promise.all([
      ...reads.map((name) => manager.call(name)),
      manager.call('readSession', { params }),
      manager.call('readFloorPlan', { params }),
    ]);
  }

  it.each(NAMES)('lets only the right people call %s', async (name) => {
    const org = await backend.newOrganisation();
    const calls = await validCalls(org);
    const before = await everythingOf(org, calls.readSession.params);
    const [nobody, outsider, colleague, manager, engineer] = ACCESS[name];
    const attempt = (client: Pick<typeof org.manager, 'attempt'>) =>
      client.attempt(name, calls[name]);

    expect((await attempt(apiClient(backend.url))).status).toBe(nobody);
    if (nobody === 401) expect((await attempt(apiClient(backend.url, 'made-up'))).status).toBe(401);
    const outside = await attempt((await backend.newOrganisation()).manager);
    expect(outside.status).toBe(outsider);
    const secrets = [org.manager.orgId, org.engineer.userId, org.campaign.id, org.order.id];
    for (const secret of secrets) expect(JSON.stringify(outside.json)).not.toContain(secret);
    expect(await everythingOf(org, calls.readSession.params)).toEqual(before);

    if (name === 'addMember') calls.addMember.body.email = `new-${calls.addMember.body.email}`;
    expect((await attempt(await org.newMember('engineer'))).status).toBe(colleague);
    expect((await attempt(org.engineer)).status).toBe(engineer);
    expect((await attempt(org.manager)).status).toBe(manager);
  });

  it('answers seeded bad input at every endpoint without a fault, and stays readable', async () => {
    const org = await backend.newOrganisation();
    const calls = await validCalls(org);
    for (const name of NAMES) {
      const client = ENDPOINTS[name].access === 'manager' ? org.manager : org.engineer;
      for (const [part, value] of Object.entries(calls[name])) {
        const numRuns = name === 'sync' ? 400 : part === 'body' ? 40 : 15;
        for (const [path, odd] of fc.sample(spoiling, { seed: 5, numRuns })) {
          const spoilt = spoil(value, part === 'body' ? path : [0], odd);
          // Half a surrogate pair cannot be put in a URL.
          if (part !== 'body' && odd === '\ud800') continue;
          const { status, json } = await client.attempt(name, { ...calls[name], [part]: spoilt });
          const context = `${name} ${JSON.stringify(spoilt)}`;
          expect(status, context).toBeLessThan(500);
          if (status !== 200) expect(json, context).toEqual({ message: expect.any(String) });
        }
      }
    }
    await org.manager.call('listSessions', { query: {} });
    expect((await org.manager.call('feedbackSummary')).total).toBeGreaterThan(0);
  }, 180_000);

  it.each([
    ['nothing', ''],
    ['broken JSON', '{"records": ['],
    ['bytes that are not UTF-8', Buffer.from('{"records":[],"a":"\xff"}', 'latin1')],
    ['deep nesting', '['.repeat(16_000) + ']'.repeat(16_000)],
  ])('refuses a body of %s at every endpoint', async (_, body) => {
    const { headers } = (await backend.newOrganisation()).manager;
    for (const { method, path } of Object.values(ENDPOINTS).filter((one) => 'body' in one)) {
      const response = await fetch(backend.url + path.replace(':id', 'a'), {
        method,
        headers,
        body,
      });
      const reply = [response.status, await response.json()];
      expect(reply, path).toEqual([400, { message: expect.any(String) }]);
    }
  });

  /** Sends a request's head alone, so any answer comes before the body. */
  async function announce(route: { method: string; path: string }, bytes: number, token = '') {
    const head = [
      `${route.method} ${route.path.replace(':id', 'a')} HTTP/1.1`,
      ...['Host: localhost', 'Content-Type: application/json', 'Connection: close'],
      ...[`Content-Length: ${bytes}`, `Authorization: ${token}`],
    ];
    const { closed } = await rawConnection(backend.url, `${head.join('\r\n')}\r\n\r\n`);
    return Number((await closed).split(' ')[1]);
  }

  it('refuses an oversized body or address at every endpoint, before the body arrives', async () => {
    const { authorization } = (await backend.newOrganisation()).manager.headers;
    for (const route of [...Object.values(ENDPOINTS), { method: 'POST', path: RUN_PATH }]) {
      const long = { ...route, path: `${route.path}?after=${'x'.repeat(20_000)}` };
      expect(await announce(long, 0, authorization), route.path).toBe(431);
      if (route.method === 'GET') continue;
      expect(await announce(route, 9_000_000, authorization), route.path).toBe(413);
    }
    expect(await announce(ENDPOINTS.sync, MAX_SYNC_BYTES + 1, authorization)).toBe(413);
  });

  it.each(['sync', 'uploadFloorPlan'] as const)(
    'waits for no large %s from a stranger',
    async (name) => {
      expect(await announce(ENDPOINTS[name], MAX_SYNC_BYTES)).toBe(401);
    },
  );

  it('lets only members reach the IP tools', async () => {
    const { engineer } = await backend.newOrganisation();
    const sendNothing = async (authorization: Record<string, string>) => {
      const headers = { ...authorization, 'content-type': 'application/json' };
      return (await fetch(backend.url + RUN_PATH, { method: 'POST', headers, body: '{}' })).status;
    };
    expect([await sendNothing({}), await sendNothing(engineer.headers)]).toEqual([401, 400]);
    await engineer.call('signOut');
    expect(await sendNothing(engineer.headers)).toBe(401);
  });

  describe('over HTTP', () => {
    it('gives the app to a browser that navigates to a path that the API shares', async () => {
      const headers = { accept: 'text/html' };
      for (const path of ['/campaigns', '/sessions/a']) {
        expect((await rawRequest(backend.url + path, { headers })).text).toBe(TEST_PAGE);
      }
    });

    it('lets a web app on another origin send a token, and read a refusal', async () => {
      const origin = 'https://app.example';
      const { headers } = await rawRequest(`${backend.url}/work-orders/a/status`, {
        method: 'OPTIONS',
        headers: {
          origin,
          'access-control-request-method': 'PATCH',
          'access-control-request-headers': 'authorization',
        },
      });
      expect(headers['access-control-allow-methods']).toContain('PATCH');
      expect(headers['access-control-allow-headers']).toBe('authorization');
      expect(headers['access-control-allow-credentials']).toBeUndefined();
      expect(await rawRequest(`${backend.url}/campaigns`, { headers: { origin } })).toMatchObject({
        status: 401,
        headers: { 'access-control-allow-origin': '*', 'cache-control': 'no-store' },
      });
    });

    it('compresses a large reply for a client that accepts it', async () => {
      const { engineer } = await backend.newOrganisation();
      await engineer.send(entryOf('session', { id: 's' }), ...samplesOf('s', 100));
      const { url } = httpCall('listSamples', { params: { id: 's' }, query: {} });
      const read = (encoding: string) =>
        rawRequest(backend.url + url, {
          headers: { ...engineer.headers, 'accept-encoding': encoding },
        });
      const [plain, packed] = [await read('gzip;q=0'), await read('br, gzip')];
      expect(gunzipSync(packed.body).toString()).toBe(plain.text);
      expect(packed.body.length).toBeLessThan(plain.body.length / 5);
    });

    it('describes every endpoint in OpenAPI', async () => {
      const { paths } = await (await fetch(`${backend.url}/openapi.json`)).json();
      for (const [name, { method, path, access }] of Object.entries(ENDPOINTS)) {
        expect(paths[path.replace(':id', '{id}')][method.toLowerCase()]).toMatchObject({
          operationId: name,
          security: access === 'anyone' ? [] : [{ token: [] }],
          responses: { 200: { content: { 'application/json': { schema: {} } } } },
        });
      }
      expect(paths).toHaveProperty([RUN_PATH, 'post']);
      expect(JSON.stringify(paths['/sync'].post.requestBody)).toContain('"rsrp"');
    });
  });
});
