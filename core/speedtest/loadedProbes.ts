import { preciseRoundTripMs, probe } from './probes';
import type { Endpoint } from './request';
import type { Scope } from './scope';

/** Queues can hold seconds of data, and such a wait is the very thing to be measured. */
const TIMEOUT_MS = 10_000;

const MIN_INTERVAL_MS = 200;

/** Probes take at most this share of the bytes moved, and more after one that met no queue. */
const MAX_SHARE = { queued: 0.002, clear: 0.01 };
const PROBE_BYTES = 500;

/** A round trip this much above the quickest idle one shows a queue. */
const QUEUE_SIGN_MS = 4;

/**
 * BBR keeps a full link's queue empty, except when it tries a higher rate, once in 8 round trips.
 * Its pause can put that off by 6 more.
 */
const QUIET_ROUND_TRIPS = 14;
const QUIET_PROBES = 3;

/** Times round trips beside a running transfer. Their failure never fails the test. */
export class LoadedProbes {
  private readonly samples: { atMs: number; roundTripMs: number }[] = [];
  private nextAtMs = -Infinity;
  private nextAtBytes = 0;

  constructor(
    private readonly endpoint: Endpoint,
    private readonly quickestIdleMs: number,
  ) {}

  /** Streams that fill a link make a queue. With none, loss or a window holds each one back. */
  get showSpareRoom(): boolean {
    const quiet = this.samples.slice(this.samples.findLastIndex((s) => this.queued(s)) + 1);
    return (
      quiet.length >= QUIET_PROBES &&
      quiet.at(-1)!.atMs - quiet[0]!.atMs >= QUIET_ROUND_TRIPS * this.quickestIdleMs
    );
  }

  get samplesMs(): number[] {
    return this.samples.map(({ roundTripMs }) => roundTripMs);
  }

  /** Sends a probe if one is due. `atMs` is the transfer's own time. */
  poll(scope: Scope, atMs: number, bytesMoved: number): void {
    const { clock } = this.endpoint.platform;
    const sentAtMs = clock.nowMs();
    if (sentAtMs < this.nextAtMs || bytesMoved < this.nextAtBytes) return;
    this.nextAtMs = Infinity;
    this.nextAtBytes = bytesMoved + PROBE_BYTES / MAX_SHARE.queued;
    void probe(this.endpoint, scope, TIMEOUT_MS)
      .then((answer) => {
        const sample = { atMs, roundTripMs: preciseRoundTripMs(this.endpoint, answer) };
        this.samples.push(sample);
        if (!this.queued(sample)) this.nextAtBytes = bytesMoved + PROBE_BYTES / MAX_SHARE.clear;
      })
      .catch(() => {})
      .finally(() => (this.nextAtMs = sentAtMs + MIN_INTERVAL_MS));
  }

  private queued({ roundTripMs }: { roundTripMs: number }): boolean {
    return roundTripMs >= this.quickestIdleMs + QUEUE_SIGN_MS;
  }
}
