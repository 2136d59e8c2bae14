import { systemClock } from '@gaugelark/core/clock';
import { randomBlock } from '@gaugelark/core/speedtest/payload';
import { BROWSER_CONNECTIONS } from '@gaugelark/core/speedtest/plan';
import type { ChunkReader, EnginePlatform } from '@gaugelark/core/speedtest/platform';

const READ_BYTES = 512 * 1024;

// A full buffer records nothing more, and a single test can fill it.
performance.addEventListener('resourcetimingbufferfull', () => performance.clearResourceTimings());

function roundTripMsOf(url: string): number | null {
  const entry = performance.getEntriesByName(url, 'resource').at(-1);
  // Both times read zero when another origin does not allow its timings to be seen.
  if (!(entry instanceof PerformanceResourceTiming) || entry.requestStart === 0) return null;
  const roundTripMs = entry.responseStart - entry.requestStart;
  return roundTripMs > 0 ? roundTripMs : null;
}

/** A Blob holds its parts by reference, and reaches the network process that way too. */
function makeUploadBody(length: number): Blob {
  const block = new Blob([randomBlock()]);
  return new Blob(Array<Blob>(Math.ceil(length / block.size)).fill(block));
}

/** Reads into one buffer again and again. A new one for each chunk piles up 150 MB at a gigabit. */
function thriftyReaderOf(body: ReadableStream<Uint8Array>): ChunkReader {
  let reader: ReadableStreamBYOBReader;
  try {
    reader = body.getReader({ mode: 'byob' });
  } catch {
    // Not every browser's responses are byte streams.
    return body.getReader();
  }
  let buffer = new ArrayBuffer(READ_BYTES);
  return {
    async read() {
      const result = await reader.read(new Uint8Array(buffer));
      if (result.value) buffer = result.value.buffer;
      return result;
    },
  };
}

export const enginePlatform: EnginePlatform = {
  fetch: (url, init) => fetch(url, init),
  clock: systemClock,
  connectionLimit: BROWSER_CONNECTIONS,
  makeUploadBody,
  thriftyReaderOf,
  roundTripMsOf,
};
