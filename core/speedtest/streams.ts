import type { Channel, RequestTiming } from './channel';
import { failedWith } from './failure';
import { toMbps } from './formulas';
import { ONE_STREAM_BELOW_MBPS } from './plan';
import type { Scope } from './scope';

/** Dropped streams are reopened this often in all. More drops mean that the connection is gone. */
const MAX_REOPENS = 2;

/** Under a data limit each stream's share is split this often, so little of it goes unused. */
const REQUESTS_PER_SHARE = 3;

/** The first TLS record shows no rate, since the clock starts when it is whole. */
const FIRST_RECORD_BYTES = 16_384;

export interface StreamPlan {
  streams: number;
  /** Whether the link seems slow, so that one stream runs until it proves otherwise. */
  seemsSlow: boolean;
  requestBytes: number;
  /** Whether the user chose the size, so that even the first requests must have it. */
  exactSize: boolean;
  budgetBytes: number;
}

/** Keeps a transfer's streams busy, one request after another, within a budget of bytes. */
export class StreamPool {
  readonly timings: RequestTiming[] = [];
  /** When, on the trace, the first stream ran out of budget. The link is not full after that. */
  exhaustedAtMs: number | null = null;
  private remainingBytes: number;
  private reopensLeft: number;
  private started = 0;

  constructor(
    private readonly channel: Channel,
    private readonly plan: StreamPlan,
  ) {
    this.remainingBytes = Math.floor(plan.budgetBytes);
    this.reopensLeft = Math.min(MAX_REOPENS, plan.streams - 1);
  }

  /** Starts the streams that are due. Late starters share the link badly, so mostly that is all. */
  fill(scope: Scope): void {
    const { trace, nowMs } = this.channel;
    const fast =
      nowMs !== null &&
      toMbps(trace.totalBytes - FIRST_RECORD_BYTES, nowMs) > ONE_STREAM_BELOW_MBPS;
    const due = this.plan.seemsSlow && !fast ? 1 : this.plan.streams;
    while (this.started < due) scope.spawn(this.run(scope, this.started++));
  }

  private async run(scope: Scope, stream: number): Promise<void> {
    const { streams, requestBytes, exactSize, budgetBytes } = this.plan;
    const size = Math.min(requestBytes, budgetBytes / streams / REQUESTS_PER_SHARE);
    // Unequal first files keep the streams from all pausing between requests at the same moment.
    let wanted = exactSize ? size : (size * (stream + 1)) / streams;
    for (; this.remainingBytes > 0; wanted = size) {
      const bytes = Math.min(Math.ceil(wanted), this.remainingBytes);
      this.remainingBytes -= bytes;
      try {
        this.timings.push(await scope.run((own) => this.channel.send(own, stream, bytes)));
      } catch (error) {
        if (scope.ended || !failedWith(error, 'dropped') || this.reopensLeft-- <= 0) throw error;
      }
    }
    this.exhaustedAtMs ??= this.channel.trace.lastArrivalMs(stream);
  }
}
