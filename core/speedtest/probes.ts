import { failedWith, SpeedTestError } from './failure';
import {
  BROWSER_CONNECTIONS,
  CONNECT_TIMEOUT_MS,
  PROBE_COUNT,
  PROBE_LANES,
  PROBE_TIMEOUT_MS,
} from './plan';
import { SPEEDTEST_PATHS } from './protocol';
import { readChunks, request, type Endpoint } from './request';
import type { Scope } from './scope';

/** After the first connection opens, the rest get this long: enough for one repeated handshake. */
const STRAGGLER_WAIT_MS = 1500;

/** The longest wait for the download's queue to empty before the upload starts. */
const DRAIN_LIMIT_MS = 3000;

/** Far more than TCP's first window, which is all that gets sent. */
const ABANDONED_BYTES = 1_000_000;

export interface Probe {
  url: string;
  roundTripMs: number;
}

/** What a probe asks for. The server keeps a connection longer once it has carried a file. */
const TARGETS = {
  ping: { path: SPEEDTEST_PATHS.ping, query: {} },
  emptyFile: { path: SPEEDTEST_PATHS.download, query: { bytes: 0 } },
};
type ProbeTarget = keyof typeof TARGETS;

/** Times one round trip. It fails as unreachable when no reply comes in time. */
export function probe(
  endpoint: Endpoint,
  parent: Scope,
  timeoutMs: number,
  target: ProbeTarget = 'ping',
): Promise<Probe> {
  const { path, query } = TARGETS[target];
  const { clock } = endpoint.platform;
  return parent.run(async (scope) => {
    scope.failAfter(timeoutMs, 'unreachable');
    const sentAtMs = clock.nowMs();
    const { response, url } = await request(endpoint, scope, path, { query });
    const roundTripMs = clock.nowMs() - sentAtMs;
    await readChunks(response, () => {});
    return { url, roundTripMs };
  });
}

function unanswered(error: unknown): null {
  if (failedWith(error, 'unreachable', 'dropped')) return null;
  throw error;
}

/** The network stack's own timing leaves out any wait for a busy JavaScript thread. */
export function preciseRoundTripMs({ platform }: Endpoint, { url, roundTripMs }: Probe): number {
  return platform.roundTripMsOf?.(url) ?? roundTripMs;
}

/** Opens connections ahead of need, so that no handshake is ever timed. Gives a round trip on one. */
export function openConnections(
  endpoint: Endpoint,
  parent: Scope,
  count: number,
  target?: ProbeTarget,
): Promise<number> {
  return parent.run(async (scope) => {
    const probes = Array.from({ length: count }, () =>
      probe(endpoint, scope, CONNECT_TIMEOUT_MS, target),
    );
    const first = await firstSuccess(probes);
    await Promise.race([
      Promise.allSettled(probes),
      scope.sleep(STRAGGLER_WAIT_MS + first.roundTripMs),
    ]);
    return preciseRoundTripMs(endpoint, first);
  });
}

/** Closes idle connections in the one way that `fetch` has: by abandoning a reply on each. */
export async function closeConnections(endpoint: Endpoint, parent: Scope): Promise<void> {
  const count = Math.min(endpoint.platform.connectionLimit, BROWSER_CONNECTIONS);
  await parent.run((scope) => {
    scope.failAfter(CONNECT_TIMEOUT_MS, 'stalled');
    const query = { bytes: ABANDONED_BYTES };
    return Promise.all(
      Array.from({ length: count }, () =>
        request(endpoint, scope, SPEEDTEST_PATHS.download, { query }),
      ),
    );
  });
}

/** The first attempt to succeed. If none does, the most telling of the failures. */
export function firstSuccess<T>(attempts: Promise<T>[]): Promise<T> {
  return Promise.any(attempts).catch(({ errors }: AggregateError) => {
    const telling: unknown = errors.find((error) => !failedWith(error, 'unreachable', 'dropped'));
    throw telling ?? new SpeedTestError('unreachable', errors[0]);
  });
}

/**
 * Takes the idle round trips, in the order sent; null is a probe with no reply in time. After the
 * first they leave evenly over each round trip, which shortens the phase while none queues behind another.
 */
export async function sampleRoundTrips(
  endpoint: Endpoint,
  scope: Scope,
  onSample: (fraction: number) => void = () => {},
): Promise<(number | null)[]> {
  const probes: Promise<Probe | null>[] = [];
  const send = (): Promise<Probe | null> => {
    const answer = probe(endpoint, scope, PROBE_TIMEOUT_MS).catch(unanswered);
    probes.push(answer);
    onSample(probes.length / PROBE_COUNT);
    return answer;
  };
  const keepSending = async (delayMs: number): Promise<void> => {
    if (delayMs > 0) await scope.sleep(delayMs);
    while (probes.length < PROBE_COUNT) await send();
  };
  const first = await send();
  const spacingMs = (first?.roundTripMs ?? 0) / PROBE_LANES;
  await Promise.all(
    Array.from({ length: PROBE_LANES }, (_, lane) => keepSending(lane * spacingMs)),
  );
  const answers = await Promise.all(probes);
  return answers.map((answer) => answer && preciseRoundTripMs(endpoint, answer));
}

/** Probes until the round trip is back to idle, or it is clear that the link has changed. */
export async function drain(
  endpoint: Endpoint,
  scope: Scope,
  idleMs: number,
  latestMs: number,
): Promise<void> {
  const { clock } = endpoint.platform;
  const deadlineMs = clock.nowMs() + DRAIN_LIMIT_MS;
  while (latestMs >= idleMs * 1.5 + 20 && clock.nowMs() < deadlineMs) {
    const answer = await probe(endpoint, scope, PROBE_TIMEOUT_MS).catch(unanswered);
    if (answer === null) return;
    latestMs = answer.roundTripMs;
  }
}
