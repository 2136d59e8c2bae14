import { describe, expect, it } from 'vitest';
import type { Measurement } from '../records/testResult';
import { textReply, type Reply } from '../testing/replies';
import { StandIn, type StandInRequest, type StandInSettings } from '../testing/standIn';
import { VirtualClock } from '../testing/virtualClock';
import { runSpeedTest, type SpeedTestRequest } from './engine';
import type { FailureCode } from './failure';
import type { Phase, Progress } from './progress';
import { ECHO_HEADER, SPEEDTEST_PATHS } from './protocol';

type Middlebox = StandInSettings['middlebox'];

const HOME = 'https://home.test';
const OTHER = { id: 'other', name: 'Other', url: 'https://other.test' };
const LINK = { downloadMbps: 40, uploadMbps: 20 };
const DIRECTIONS = ['download', 'upload'] as const;

function rig(settings: Partial<StandInSettings> = {}) {
  const clock = new VirtualClock();
  const standIn = new StandIn({ clock, ...LINK, ...settings });
  const run = (request: Partial<SpeedTestRequest> = {}) =>
    clock.run(runSpeedTest({ platform: standIn.platform, homeUrl: HOME, ...request }));
  const expectFailure = async (code: FailureCode, request?: Partial<SpeedTestRequest>) => {
    await expect(run(request)).rejects.toMatchObject({ code });
    expect([...standIn.open].map(({ path }) => path)).toEqual([]);
    expect(clock.pendingTimers).toBe(0);
  };
  return { clock, standIn, run, expectFailure };
}

/** Acts once, when the phase is under way: in a transfer, when its bytes are flowing. */
function during(phase: Phase, act: () => void) {
  let acted = false;
  const onProgress = (progress: Progress) => {
    const flowing = phase === 'connecting' || phase === 'latency' || Boolean(progress.liveMbps);
    if (acted || progress.phase !== phase || !flowing) return;
    acted = true;
    queueMicrotask(act);
  };
  return { onProgress };
}

function only(path: keyof typeof SPEEDTEST_PATHS, middlebox: Middlebox): Middlebox {
  return (request, forward) =>
    request.path === SPEEDTEST_PATHS[path] ? middlebox(request, forward) : forward();
}

function withHeader(name: string, value: string): Middlebox {
  return async (_request, forward) => {
    const reply = await forward();
    return { ...reply, headers: { ...reply.headers, [name]: value } };
  };
}

const never = () => new Promise<Reply>(() => {});
const answering = (status: number) => async () => textReply(status, '<h1>Sign in</h1>');

function expectLinkSpeeds({ downloadMbps, uploadMbps }: Measurement) {
  expect(Math.abs(downloadMbps / LINK.downloadMbps - 1)).toBeLessThan(0.03);
  expect(Math.abs(uploadMbps / LINK.uploadMbps - 1)).toBeLessThan(0.03);
}

describe('a middlebox', () => {
  const FAULTS: [string, FailureCode, Middlebox][] = [
    ['refuses', 'rejected', answering(403)],
    ['redirects', 'redirected', answering(302)],
    ['shows a sign-in page', 'intercepted', answering(200)],
    ['says busy', 'busy', answering(503)],
    ['answers from its cache', 'cached', withHeader(ECHO_HEADER, 'earlier')],
  ];

  describe.each(['servers', 'ping', 'download', 'timeline', 'upload'] as const)('on %s', (path) => {
    it.each(FAULTS)('that %s fails the test as %s', (_name, code, fault) =>
      rig({ middlebox: only(path, fault) }).expectFailure(code, { options: { requestBytes: 1e6 } }),
    );
  });

  it.each<[string, FailureCode, Middlebox]>([
    ['compresses', 'compressed', only('download', withHeader('content-encoding', 'gzip'))],
    [
      'cuts a download short',
      'truncated',
      only('download', async (_request, forward) => ({
        ...(await forward()),
        body: textReply(200, 'short').body,
      })),
    ],
    ['never forwards an upload', 'buffered', only('upload', never)],
  ])('that %s fails the test as %s', (_name, code, middlebox) =>
    rig({ middlebox }).expectFailure(code),
  );
});

describe('a failing link', () => {
  it('is unreachable when every request fails', () =>
    rig({ reachable: false }).expectFailure('unreachable'));

  it('is unreachable when nothing answers', () =>
    rig({ middlebox: never }).expectFailure('unreachable'));

  it.each<[Phase, FailureCode]>([
    ['latency', 'unreachable'],
    ['download', 'stalled'],
    ['upload', 'stalled'],
  ])('that goes silent in %s fails as %s', async (phase, code) => {
    const { standIn, expectFailure } = rig();
    const silence = () => {
      Object.assign(standIn.settings, { downloadMbps: 0, uploadMbps: 0, middlebox: never });
      if (phase === 'latency') standIn.open.forEach((request) => request.drop());
    };
    await expectFailure(code, during(phase, silence));
  });

  it.each<[Phase, FailureCode]>([
    ['latency', 'unreachable'],
    ['download', 'dropped'],
    ['upload', 'dropped'],
  ])('that drops in %s fails as %s', async (phase, code) => {
    const { standIn, expectFailure } = rig();
    const cut = () => {
      standIn.settings.reachable = false;
      standIn.open.forEach((request) => request.drop());
    };
    await expectFailure(code, during(phase, cut));
  });

  it.each(DIRECTIONS)('still measures right when one %s stream drops', async (direction) => {
    const { standIn, run } = rig();
    let dropped: StandInRequest | undefined;
    const dropOne = () => {
      dropped = [...standIn.open].findLast(({ path }) => path === SPEEDTEST_PATHS[direction]);
      dropped?.drop();
    };
    expectLinkSpeeds(await run(during(direction, dropOne)));
    expect(dropped).toBeDefined();
  });
});

it.each(DIRECTIONS)('leaves the gap out when the only %s stream drops', async (direction) => {
  const { standIn, run } = rig({ downloadMbps: 4, uploadMbps: 4, roundTripMs: 140 });
  let dropped: StandInRequest | undefined;
  const onProgress = ({ phase, fraction }: Progress) => {
    if (dropped || phase !== direction || fraction < 0.5) return;
    dropped = [...standIn.open].find(({ path }) => path === SPEEDTEST_PATHS[direction]);
    queueMicrotask(dropped!.drop);
  };
  const result = await run({ onProgress });
  expect(dropped).toBeDefined();
  expect(result[direction].streams).toBe(1);
  expect(result[`${direction}Mbps`]).toBeCloseTo(4, 1);
});

describe('falling back', () => {
  it('turns to the next server when the quickest is busy', async () => {
    const { standIn, run } = rig({ otherServers: [OTHER] });
    standIn.settings.middlebox = async (request, forward) => {
      if (request.origin === OTHER.url) await standIn.delay(request, 20);
      else if (request.path === SPEEDTEST_PATHS.download) return { status: 503 };
      return forward();
    };
    const result = await run();
    expect(standIn.seen.find(({ path }) => path === SPEEDTEST_PATHS.download)?.origin).toBe(HOME);
    expect(result.serverId).toBe(OTHER.id);
    expectLinkSpeeds(result);
  });

  it('uses the known list when the home server is down', async () => {
    const { run } = rig({
      middlebox: ({ origin }, forward) => (origin === HOME ? never() : forward()),
    });
    const result = await run({ knownServers: [OTHER] });
    expect(result.serverId).toBe(OTHER.id);
    expectLinkSpeeds(result);
  });
});

describe('on the device', () => {
  it.each(['connecting', 'latency', ...DIRECTIONS] as const)(
    'cancelling in %s leaves nothing running',
    async (phase) => {
      const user = new AbortController();
      await rig().expectFailure('cancelled', {
        signal: user.signal,
        ...during(phase, () => user.abort()),
      });
    },
  );

  it.each(DIRECTIONS)('a suspension in %s gives no figure', async (direction) => {
    const { clock, expectFailure } = rig();
    await expectFailure(
      'interrupted',
      during(direction, () => clock.block(10_000)),
    );
  });

  it('stays within a data limit and still measures right', async () => {
    const result = await rig().run({ options: { dataLimitBytes: 40e6, durationS: 30 } });
    expect(result.bytesUsed).toBeLessThanOrEqual(40e6);
    expect([result.download.limitedBy, result.upload.limitedBy]).toEqual([
      'dataLimit',
      'dataLimit',
    ]);
    expectLinkSpeeds(result);
  });

  it('gives no figure when the data limit is too low for the link', () =>
    rig().expectFailure('dataLimit', { options: { dataLimitBytes: 1e6 } }));
});
