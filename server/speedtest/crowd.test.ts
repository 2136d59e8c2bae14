import { MAX_REQUEST_BYTES, SPEEDTEST_PATHS } from '@gaugelark/core/speedtest/protocol';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer, TEST_SETTINGS } from '../testing/testServer';
import { Crowd, CROWD_LIMITS, type CrowdLimits } from './crowd';

const LIMITS: CrowdLimits = {
  perAddress: { streams: 2, bytes: 100 },
  total: { streams: 3, bytes: 150 },
  periodMs: 1000,
};
const [FIRST, SECOND, THIRD] = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

function smallCrowd() {
  const time = { nowMs: 0 };
  const crowd = new Crowd(LIMITS, () => time.nowMs);
  const admit = (address: string) => {
    expect(crowd.hasRoomFor(address)).toBe(true);
    return crowd.seat(address);
  };
  return { crowd, admit, time };
}

describe('Crowd', () => {
  it("bounds one address's streams until one leaves", () => {
    const { crowd, admit } = smallCrowd();
    const seat = admit(FIRST);
    admit(FIRST);
    expect([crowd.hasRoomFor(FIRST), crowd.hasRoomFor(SECOND)]).toEqual([false, true]);
    seat.release();
    expect(crowd.hasRoomFor(FIRST)).toBe(true);
  });

  it('bounds the streams of all addresses together', () => {
    const { crowd, admit } = smallCrowd();
    const [seat] = [FIRST, FIRST, SECOND].map(admit);
    expect(crowd.hasRoomFor(THIRD)).toBe(false);
    seat!.release();
    expect(crowd.hasRoomFor(THIRD)).toBe(true);
  });

  it('counts bytes, for one and for all, until the period ends', () => {
    const { crowd, admit, time } = smallCrowd();
    const seat = admit(FIRST);
    seat.count(100);
    seat.release();
    expect(crowd.hasRoomFor(FIRST)).toBe(false);
    admit(SECOND).count(50);
    time.nowMs = LIMITS.periodMs - 1;
    expect(crowd.hasRoomFor(THIRD)).toBe(false);
    time.nowMs = LIMITS.periodMs;
    expect([crowd.hasRoomFor(FIRST), crowd.hasRoomFor(THIRD)]).toEqual([true, true]);
  });

  it('keeps open streams seated in a new period', () => {
    const { crowd, admit, time } = smallCrowd();
    [FIRST, FIRST].forEach(admit);
    time.nowMs = LIMITS.periodMs;
    expect(crowd.hasRoomFor(FIRST)).toBe(false);
  });

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', '2001:db8:0:2::1'],
    [FIRST, `::ffff:${FIRST}`, `::ffff:${SECOND}`],
  ])('counts %s with %s, and apart from %s', (address, same, other) => {
    const { crowd, admit } = smallCrowd();
    admit(address).count(100);
    expect([crowd.hasRoomFor(same), crowd.hasRoomFor(other)]).toEqual([false, true]);
  });
});

describe('a full server', () => {
  it.each([
    `${SPEEDTEST_PATHS.download}?bytes=${MAX_REQUEST_BYTES}`,
    `${SPEEDTEST_PATHS.timeline}?test=held`,
  ])('says busy until the client of %s leaves', async (path) => {
    const limits = { ...CROWD_LIMITS, perAddress: { ...CROWD_LIMITS.perAddress, streams: 1 } };
    const { url } = await startTestServer({ speedtest: { ...TEST_SETTINGS.speedtest, limits } });
    const smallDownload = () => fetch(`${url}${SPEEDTEST_PATHS.download}?bytes=1`);
    const client = new AbortController();
    onTestFinished(() => client.abort());
    const held = await fetch(url + path, { signal: client.signal });

    const refusals = [
      await smallDownload(),
      await fetch(`${url}${SPEEDTEST_PATHS.timeline}?test=late`),
      await fetch(url + SPEEDTEST_PATHS.upload, { method: 'POST', body: 'x' }),
    ];
    for (const { status, headers } of refusals) {
      expect(status).toBe(503);
      expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    }
    expect((await fetch(url + SPEEDTEST_PATHS.ping)).status).toBe(204);
    // Checked last, since collecting an unused response would end its connection.
    expect(held.status).toBe(200);

    client.abort();
    await expect.poll(async () => (await smallDownload()).status, { timeout: 20_000 }).toBe(200);
  });
});
