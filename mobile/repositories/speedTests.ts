import { AUTOMATIC_PLAN, testSettingsOf } from '@gaugelark/core/records/preferences';
import type { Measurement, TestResult } from '@gaugelark/core/records/testResult';
import { runSpeedTest } from '@gaugelark/core/speedtest/engine';
import { SpeedTestError } from '@gaugelark/core/speedtest/failure';
import type { TestOptions } from '@gaugelark/core/speedtest/options';
import type { EnginePlatform } from '@gaugelark/core/speedtest/platform';
import type { Progress } from '@gaugelark/core/speedtest/progress';
import type { SpeedServer } from '@gaugelark/core/speedtest/protocol';
import { readConnectivity, watchConnectivity, type Connectivity } from '@/services/connectivity';
import { enginePlatform } from '@/services/enginePlatform';
import { isInForeground, watchForeground } from '@/services/foreground';
import { newId } from '@/services/ids';
import { beginLocating } from '@/services/location';
import { readNetwork } from '@/services/radio';
import { loadPreferences } from '@/stores/preferences';
import { useTestActivity } from '@/stores/testActivity';
import { keepKnownServers, readKnownServers } from './knownServers';
import { serverUrlOf } from './preferences';
import { TestStoppedError, type StopCause } from './testFailure';

export interface TestRequest {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
  /** Laid over the user's data limit. */
  options?: Partial<TestOptions>;
  /** A session's test ignores Engineering Mode, so that all engineers' results compare. */
  sessionId?: string;
  workOrderId?: string;
  /** For a caller that keeps the app running in the background, as a drive recording does. */
  survivesBackground?: boolean;
  /** For such a caller: one whose clock runs there too. */
  platform?: EnginePlatform;
}

let lastRun: { signal: AbortSignal; ended: Promise<unknown> } | null = null;

/**
 * Runs one test and stamps it with when, where and on what. Saving it is the caller's business.
 * `failureOf` names the cause of a rejection.
 */
export async function measureResult(request: TestRequest = {}): Promise<TestResult> {
  // A test that was just cancelled frees the link in a moment.
  if (lastRun?.signal.aborted) await lastRun.ended;
  if (useTestActivity.getState().running) throw new TestStoppedError('alreadyRunning');
  useTestActivity.setState({ running: true });
  const run = new AbortController();
  const result = measureGuarded(request, run).finally(() =>
    useTestActivity.setState({ running: false }),
  );
  lastRun = { signal: run.signal, ended: result.catch(() => undefined) };
  return result;
}

/** Ends the run as soon as its figures could no longer be one network's, and says why. */
async function measureGuarded(request: TestRequest, run: AbortController): Promise<TestResult> {
  let stoppedBy: Error | undefined;
  const stopWith = (error: Error): void => {
    stoppedBy ??= error;
    run.abort();
  };
  const stop = (cause: StopCause): void => stopWith(new TestStoppedError(cause));
  const cancel = (): void => stopWith(new SpeedTestError('cancelled'));
  const checkLink = linkChecker(stop);
  const checkForeground = (inForeground: boolean): void => {
    if (!inForeground && !request.survivesBackground) stop('background');
  };

  request.signal?.addEventListener('abort', cancel);
  const unwatchLink = watchConnectivity(checkLink);
  const unwatchForeground = watchForeground(checkForeground);
  try {
    if (request.signal?.aborted) cancel();
    checkLink(await readConnectivity());
    checkForeground(isInForeground());
    if (stoppedBy) throw stoppedBy;
    return await measureAndStamp({ ...request, signal: run.signal });
  } catch (error) {
    throw stoppedBy ?? error;
  } finally {
    request.signal?.removeEventListener('abort', cancel);
    unwatchLink();
    unwatchForeground();
  }
}

/** Holds every report of the link to the first one. */
function linkChecker(stop: (cause: StopCause) => void): (link: Connectivity) => void {
  let first: Connectivity | undefined;
  return (link) => {
    first ??= link;
    if (!link.connected) stop(first.connected ? 'disconnected' : 'offline');
    else if (link.transport !== first.transport) stop('networkChanged');
  };
}

async function measureAndStamp(request: TestRequest): Promise<TestResult> {
  const createdAt = new Date().toISOString();
  const fixSoFar = beginLocating();
  const [measurement, network] = await Promise.all([measure(request), readNetwork()]);
  const fix = fixSoFar();
  return {
    ...measurement,
    ...network,
    id: newId(),
    createdAt,
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    sessionId: request.sessionId ?? null,
    workOrderId: request.workOrderId ?? null,
    synced: false,
  };
}

async function measure({ options, ...request }: TestRequest): Promise<Measurement> {
  const preferences = await loadPreferences();
  const homeUrl = serverUrlOf(preferences);
  if (homeUrl === null) throw new TestStoppedError('noServer');
  const { speedServerId, ...fixed } = request.sessionId
    ? AUTOMATIC_PLAN
    : testSettingsOf(preferences);
  let listed: SpeedServer[] | undefined;
  try {
    return await runSpeedTest({
      platform: request.platform ?? enginePlatform,
      homeUrl,
      // The list is only a fallback, so trouble with its storage never costs a test.
      knownServers: await readKnownServers(homeUrl).catch(() => undefined),
      serverId: speedServerId,
      options: { dataLimitBytes: preferences.dataLimitBytes, ...fixed, ...options },
      signal: request.signal,
      onProgress: request.onProgress,
      onServerList: (servers) => (listed = servers),
    });
  } finally {
    // Written afterwards, because the list arrives just before the latency probes.
    if (listed) keepKnownServers(homeUrl, listed).catch(() => undefined);
  }
}
