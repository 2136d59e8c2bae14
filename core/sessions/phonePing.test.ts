import { describe, expect, it } from 'vitest';
import type { EnginePlatform } from '../speedtest/platform';
import { ECHO_HEADER, SPEEDTEST_PATHS } from '../speedtest/protocol';
import { VirtualClock } from '../testing/virtualClock';
import { pingSpeedServer } from './phonePing';
import { figuresOf } from './sessionFigures';
import { coverageLatencyMs } from './signalValues';
import { sessionOf, stepAt } from './testing/sampleRecords';

const homeUrl = 'https://speed.test';

/** Pings a server that answers with this status after 30 ms, or never. */
function pingWith(status: number | null) {
  const clock = new VirtualClock();
  const fetch: EnginePlatform['fetch'] = async (address) => {
    await new Promise<void>((done) => status && clock.after(30, done));
    const { pathname, searchParams } = new URL(address);
    const list = JSON.stringify([{ id: 'one', name: 'One', url: homeUrl }]);
    const headers = { [ECHO_HEADER]: searchParams.get('n')! };
    return new Response(pathname === SPEEDTEST_PATHS.servers ? list : '', {
      status: status!,
      headers,
    });
  };
  return clock.run(pingSpeedServer({ platform: { fetch, clock, connectionLimit: 6 }, homeUrl }));
}

describe('a ping from the phone', () => {
  it('gives the median round trip', async () => {
    expect(await pingWith(200)).toMatchObject({ outcome: 'done', latencyMs: 30, lossPct: 0 });
  });

  it('neither colours nor counts as lost coverage when nothing answers', async () => {
    const figures = await pingWith(null);
    expect(figures).toMatchObject({ outcome: 'failed', reason: 'unreachable', lossPct: null });
    const step = { ...stepAt(0, figures), id: 's', sessionId: 'd' };
    expect(coverageLatencyMs(step)).toBeNull();
    expect(figuresOf({ session: sessionOf(), samples: [], steps: [step] })).toMatchObject({
      failedCount: 0,
      unansweredCount: 1,
    });
  });

  it.each([403, 429, 500, 502, 503])(
    'does not blame the coverage for status %i',
    async (status) => {
      expect(await pingWith(status)).toMatchObject({ outcome: 'refused', lossPct: null });
    },
  );
});
