import { describe, expect, it } from 'vitest';
import { StandIn, type StandInSettings } from '../testing/standIn';
import { VirtualClock } from '../testing/virtualClock';
import { runSpeedTest } from './engine';
import type { TestOptions } from './options';

async function measure(link: Partial<StandInSettings>, options: Partial<TestOptions> = {}) {
  const clock = new VirtualClock();
  const { platform, settings, open } = new StandIn({ clock, ...link });
  const result = await clock.run(runSpeedTest({ platform, homeUrl: 'https://home.test', options }));
  expect(Math.abs(result.downloadMbps / settings.downloadMbps - 1)).toBeLessThan(0.02);
  expect(Math.abs(result.uploadMbps / settings.uploadMbps - 1)).toBeLessThan(0.02);
  expect(result.latencyMs).toBe(settings.roundTripMs);
  expect(open.size).toBe(0);
  return result;
}

describe('the automatic plan', () => {
  it.each([
    ['slow', { downloadMbps: 0.4, uploadMbps: 0.2, roundTripMs: 300 }, [1, 1]],
    ['ordinary', { downloadMbps: 50, uploadMbps: 4 }, [2, 1]],
    ['very fast', { downloadMbps: 300, uploadMbps: 50, roundTripMs: 20 }, [5, 2]],
    ['far', { downloadMbps: 40, uploadMbps: 40, roundTripMs: 200 }, [2, 2]],
    ['distant', { downloadMbps: 50, uploadMbps: 10, roundTripMs: 600 }, [5, 1]],
    ['per-stream limited', { downloadMbps: 30, uploadMbps: 20, streamMbps: 4 }, [8, 8]],
  ])('reads a steady %s link right in 5 s a direction', async (_name, link, streams) => {
    const { download, upload } = await measure(link);
    expect([download.streams, upload.streams]).toEqual(streams);
    expect([download.durationMs, upload.durationMs]).toEqual([5000, 5000]);
    expect([download.limitedBy, upload.limitedBy]).toEqual([null, null]);
  });

  it('times anew, without waiting out a pause, when streams that join late raise the rate', async () => {
    const clock = new VirtualClock();
    const standIn = new StandIn({ clock, downloadMbps: 10 });
    const { download, downloadMbps } = await clock.run(
      runSpeedTest({
        platform: standIn.platform,
        homeUrl: 'https://home.test',
        onProgress: () => {
          if (clock.nowMs() < 4000) return;
          Object.assign(standIn.settings, { downloadMbps: 20, streamMbps: 5 });
        },
      }),
    );
    expect(Math.abs(downloadMbps / 20 - 1)).toBeLessThan(0.02);
    expect(download.streams).toBe(8);
    expect(download.leadInMs).toBeGreaterThan(4000);
    expect(download.leadInMs).toBeLessThan(6000);
  });

  it('counts the data of a false start', async () => {
    const link = { downloadMbps: 50, uploadMbps: 10, roundTripMs: 600 };
    const [automatic, fixed] = [await measure(link), await measure(link, { streams: 5 })];
    expect(automatic.bytesUsed).toBeGreaterThan(fixed.bytesUsed + 1_000_000);
  });
});

it("covers the rests between the user's small files with more streams", async () => {
  const link = { downloadMbps: 50, uploadMbps: 4 };
  const { download, upload } = await measure(link, { requestBytes: 1_000_000 });
  expect([download.streams, upload.streams]).toEqual([5, 2]);
});

it("opens each upload stream's connection with an empty file, so that the server keeps it", async () => {
  const clock = new VirtualClock();
  const { platform, seen } = new StandIn({ clock });
  const options = { streams: 4 };
  await clock.run(runSpeedTest({ platform, homeUrl: 'https://home.test', options }));
  expect(seen.filter(({ query }) => query.bytes === '0').length).toBeGreaterThanOrEqual(4);
});

it("obeys the user's duration and streams", async () => {
  const result = await measure(
    { downloadMbps: 0.4, uploadMbps: 0.2 },
    { durationS: 7, streams: 3 },
  );
  expect(result.download).toMatchObject({ durationMs: 7000, streams: 3 });
  expect(result.upload).toMatchObject({ durationMs: 7000, streams: 3 });
});
