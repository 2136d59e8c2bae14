import type { Channel, RequestTiming } from './channel';
import { SpeedTestError } from './failure';
import { LoadedProbes } from './loadedProbes';
import { DISTANT_ROUND_TRIP_MS, FAR_ROUND_TRIP_MS, stallLimitMs, WARM_UP_MS } from './plan';
import type { Direction } from './progress';
import type { Endpoint } from './request';
import { isSteady, Schedule, type SchedulePlan } from './schedule';
import type { Scope } from './scope';
import { StreamPool, type StreamPlan } from './streams';
import { TLS_RECORD_BYTES } from './streamTrace';
import { ThreadWatch } from './threadWatch';
import type { Span } from './throughput';
import type { Trace } from './trace';
import { streamsNeeded } from './widening';

/** How often a transfer is looked at, and so about how long it overruns its end. */
const TICK_MS = 20;

/** A stream with a quarter of its fair share is still waited for, up to this long. */
const PATIENT_RECORDS = 4;
const MAX_PATIENCE_MS = 15_000;

/** A transfer cut short by the data limit needs this much after the warm-up to give a figure. */
const MIN_WINDOW_MS = 500;

export interface TransferPlan extends StreamPlan, SchedulePlan {
  direction: Direction;
  quickestIdleMs: number;
}

/** A finished transfer's raw samples. */
export interface TransferSamples {
  trace: Trace;
  span: Span;
  peakStreams: number;
  loadedRoundTripsMs: number[];
  deviceFellBehind: boolean;
  cutShort: boolean;
  /** Whether TCP never settled on a distant path. */
  tooDistant: boolean;
}

/** A transfer far from the server that has to start again, on more streams. */
export interface FalseStart {
  streams: number;
  spentBytes: number;
}

/** A transfer under way. `span` is null during a lead-in of unknown length. */
export interface TransferState {
  trace: Trace;
  nowMs: number;
  settledMs: number;
  span: Span | null;
}

/** Whether most files waited far longer than a round trip and then came at once: a proxy's doing. */
function wereHeldBack(timings: RequestTiming[], roundTripMs: number): boolean {
  const held = timings.filter(
    ({ waitMs, bodyMs }) => waitMs > 300 + 2 * roundTripMs && waitMs > 2 * bodyMs,
  );
  return held.length > timings.length / 2;
}

/** Loads the link in one direction until the schedule, the data limit or a fault ends it. */
export function runTransfer(
  endpoint: Endpoint,
  parent: Scope,
  channel: Channel,
  plan: TransferPlan,
  onTick: (state: TransferState) => void,
): Promise<TransferSamples | FalseStart> {
  const { platform } = endpoint;
  const { trace } = channel;
  const { roundTripMs } = plan;
  const schedule = new Schedule(trace, plan);
  const pool = new StreamPool(channel, plan, () => schedule.noteReopening(channel.nowMs ?? 0));
  const probes = new LoadedProbes(endpoint, plan.quickestIdleMs);
  const thread = new ThreadWatch(platform);
  let lastChange = { atMs: platform.clock.nowMs(), bytes: 0 };

  const heldBack = (): boolean =>
    wereHeldBack(pool.timings, Math.max(roundTripMs, ...probes.samplesMs));

  function checkFlow(): void {
    const [atMs, bytes] = [platform.clock.nowMs(), trace.totalBytes];
    if (bytes > lastChange.bytes) lastChange = { atMs, bytes };
    if (atMs - lastChange.atMs < stallLimitMs(roundTripMs)) return;
    // The server has just answered on the timeline, so an upload it never saw is stuck on the way.
    const neverArrived = plan.direction === 'upload' && channel.peakStreams === 0;
    throw new SpeedTestError(neverArrived || heldBack() ? 'buffered' : 'stalled');
  }

  /** How long a silent stream is waited for. On a slow link, many take long over a record each. */
  function patienceMs(nowMs: number): number {
    const recordsMs = (pool.started * TLS_RECORD_BYTES * nowMs) / Math.max(1, trace.totalBytes);
    return Math.max(1000 + 4 * roundTripMs, Math.min(PATIENT_RECORDS * recordsMs, MAX_PATIENCE_MS));
  }

  function spanCutAt(endMs: number): Span {
    const startMs = schedule.span?.startMs ?? Infinity;
    if (endMs < startMs + WARM_UP_MS + MIN_WINDOW_MS) throw new SpeedTestError('dataLimit');
    return { startMs, endMs };
  }

  function finish(span: Span, cutShort: boolean): TransferSamples {
    // An upload needs the thread only between one request and the next.
    const threadMattered = plan.direction === 'download' || pool.timings.length > 0;
    if (!thread.fellBehind && heldBack()) throw new SpeedTestError('buffered');
    return {
      trace,
      span,
      cutShort,
      tooDistant: roundTripMs > DISTANT_ROUND_TRIP_MS && !isSteady(trace, span),
      peakStreams: channel.peakStreams,
      loadedRoundTripsMs: probes.samplesMs,
      deviceFellBehind: threadMattered && thread.fellBehind,
    };
  }

  return parent.run(async (scope) => {
    pool.widen(scope, plan.streams);
    for (;;) {
      await scope.sleep(TICK_MS);
      thread.tick(TICK_MS);
      checkFlow();
      const { nowMs } = channel;
      if (nowMs === null) continue;
      const settledMs = trace.settledMs(nowMs, patienceMs(nowMs), pool.started);
      const complete = schedule.advance(Math.min(settledMs, pool.exhaustedAtMs ?? Infinity));
      if (complete) return finish(complete, false);
      if (pool.exhaustedAtMs !== null) return finish(spanCutAt(pool.exhaustedAtMs), true);
      if (schedule.isPastRamp(nowMs)) probes.poll(scope, nowMs, trace.totalBytes);
      const needed = streamsNeeded({
        trace,
        nowMs,
        roundTripMs,
        fileBytes: pool.fileBytes(),
        spareRoom: probes.showSpareRoom,
      });
      const streams = Math.min(needed, plan.maxStreams);
      if (streams > pool.started) {
        if (roundTripMs > FAR_ROUND_TRIP_MS) return { streams, spentBytes: trace.totalBytes };
        pool.widen(scope, streams);
        schedule.noteJoin(nowMs);
      }
      onTick({ trace, nowMs, settledMs, span: schedule.span });
    }
  });
}
