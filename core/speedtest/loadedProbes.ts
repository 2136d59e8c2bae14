import { preciseRoundTripMs, probe, type Probe } from './probes';
import type { Endpoint } from './request';
import type { Scope } from './scope';

/** Queues can hold seconds of data, and such a wait is the very thing to be measured. */
const TIMEOUT_MS = 10_000;

const MIN_INTERVAL_MS = 200;

/** Probes share the link, so they are spaced to take at most this share of the bytes moved. */
const MAX_SHARE = 0.002;
const PROBE_BYTES = 500;

/** Times round trips beside a running transfer. Their failure never fails the test. */
export class LoadedProbes {
  private readonly answers: Probe[] = [];
  private nextAtMs = -Infinity;
  private nextAtBytes = 0;

  constructor(private readonly endpoint: Endpoint) {}

  get samplesMs(): number[] {
    return this.answers.map((answer) => preciseRoundTripMs(this.endpoint, answer));
  }

  /** Sends a probe if one is due. */
  poll(scope: Scope, bytesMoved: number): void {
    const { clock } = this.endpoint.platform;
    const sentAtMs = clock.nowMs();
    if (sentAtMs < this.nextAtMs || bytesMoved < this.nextAtBytes) return;
    this.nextAtMs = Infinity;
    this.nextAtBytes = bytesMoved + PROBE_BYTES / MAX_SHARE;
    void probe(this.endpoint, scope, TIMEOUT_MS)
      .then((answer) => this.answers.push(answer))
      .catch(() => {})
      .finally(() => (this.nextAtMs = sentAtMs + MIN_INTERVAL_MS));
  }
}
