import type { EnginePlatform, UploadBody } from '@gaugelark/core/speedtest/platform';
import {
  ECHO_HEADER,
  MAX_REQUEST_BYTES,
  serverListSchema,
  SPEEDTEST_PATHS,
  timelineReportSchema,
  uploadReplySchema,
} from '@gaugelark/core/speedtest/protocol';
import { readChunks, readCheckedReply } from '@gaugelark/core/speedtest/request';
import { StandIn } from '@gaugelark/core/testing/standIn';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../testing/testServer';
import { nodePlatform } from './nodePlatform';

const { servers, ping, download, upload, timeline } = SPEEDTEST_PATHS;

function clientOf(platform: EnginePlatform, url: string) {
  const ended = new AbortController();
  onTestFinished(() => ended.abort());
  const ask = (path: string, body?: UploadBody) =>
    platform.fetch(url + path, {
      method: body ? 'POST' : 'GET',
      body,
      signal: ended.signal,
      redirect: 'manual',
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      cache: 'no-store',
    });
  return { url, ask };
}

const BACKENDS = {
  'the stand-in': async () =>
    clientOf(new StandIn({ roundTripMs: 2, uploadMbps: 50 }).platform, 'https://home.test'),
  'the real server': async () => clientOf(nodePlatform, (await startTestServer()).url),
};

describe.each(Object.entries(BACKENDS))('%s', (_name, connect) => {
  it('lists itself at the address that was asked', async () => {
    const { ask, url } = await connect();
    expect(await readCheckedReply(await ask(servers), serverListSchema)).toMatchObject([
      { url, self: true },
    ]);
  });

  it('echoes the token of a ping', async () => {
    const { ask } = await connect();
    const { status, headers } = await ask(`${ping}?n=abc-1`);
    expect(status).toBe(204);
    expect(headers.get(ECHO_HEADER)).toBe('abc-1');
    expect(headers.get('cache-control')).toContain('no-store');
  });

  it.each([0, 1, 600_001])('sends exactly %i bytes that no cache may keep', async (bytes) => {
    const { ask } = await connect();
    const response = await ask(`${download}?bytes=${bytes}&n=abc`);
    let received = 0;
    await readChunks(response, (chunk) => (received += chunk.length));
    expect(response.status).toBe(200);
    expect(received).toBe(bytes);
    expect(response.headers.get('content-length')).toBe(String(bytes));
    expect(response.headers.get('cache-control')).toContain('no-store');
    expect(response.headers.get(ECHO_HEADER)).toBe('abc');
  });

  it.each(['', 'many', '-1', '1.5', '1e3', String(MAX_REQUEST_BYTES + 1)])(
    'refuses a download of "%s" bytes',
    async (bytes) => {
      const { ask } = await connect();
      expect((await ask(`${download}?bytes=${bytes}`)).status).toBe(400);
    },
  );

  it('answers an upload with its byte count', async () => {
    const { ask } = await connect();
    const response = await ask(upload, new Uint8Array(123_456));
    expect(await readCheckedReply(response, uploadReplySchema)).toMatchObject({ bytes: 123_456 });
  });

  it("reports each stream's uploaded bytes on the timeline", async () => {
    const { ask } = await connect();
    const reader = (await ask(`${timeline}?test=one`)).body!.getReader();
    await ask(`${upload}?test=one&stream=0`, new Uint8Array(100_000));
    await ask(`${upload}?test=one&stream=1`, new Uint8Array(7));

    const received = [0, 0];
    let partial = '';
    while (received[0]! < 100_000 || received[1]! < 7) {
      const { done, value } = await reader.read();
      if (done) break;
      const lines = (partial + new TextDecoder().decode(value)).split('\n');
      partial = lines.pop()!;
      const arrivals = lines.flatMap((line) => timelineReportSchema.parse(JSON.parse(line))[2]);
      for (const [stream, , bytes] of arrivals) received[stream]! += bytes;
    }
    expect(received).toEqual([100_000, 7]);
  });

  it('refuses an upload to an unknown test', async () => {
    const { ask } = await connect();
    expect((await ask(`${upload}?test=unknown`, new Uint8Array(10))).status).toBe(404);
  });
});
