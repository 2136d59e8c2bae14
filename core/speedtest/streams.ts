import type { Channel, RequestTiming } from './channel';
import { failedWith } from './failure';
import { AUTO_STREAMS } from './plan';
import type { Scope } from './scope';

/** Dropped streams are reopened this often in all. More drops mean that the connection is gone. */
const MAX_REOPENS = 2;

/**
 * Under a data limit each stream's share is split, to leave some for a quicker stream or a late one.
 * It is split no further, because a stream rests between requests.
 */
const REQUESTS_PER_SHARE = 1.5;

export interface StreamPlan {
  /** The streams that start at once, and how many there may be if the link calls for more. */
  streams: number;
  maxStreams: number;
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
  started = 0;
  private remainingBytes: number;
  private reopensLeft: number;

  constructor(
    private readonly channel: Channel,
    private readonly plan: StreamPlan,
    private readonly onReopen: () => void,
  ) {
    this.remainingBytes = Math.floor(plan.budgetBytes);
    this.reopensLeft = Math.min(MAX_REOPENS, plan.maxStreams - 1);
  }

  /** The size of one request while so many streams run. */
  fileBytes(streams: number = AUTO_STREAMS.fast): number {
    const { requestBytes, budgetBytes } = this.plan;
    return Math.min(requestBytes, budgetBytes / streams / REQUESTS_PER_SHARE);
  }

  /** Starts streams until so many run. */
  widen(scope: Scope, streams: number): void {
    while (this.started < streams) scope.spawn(this.run(scope, this.started++));
  }

  private async run(scope: Scope, stream: number): Promise<void> {
    const streams = Math.max(this.plan.streams, AUTO_STREAMS.fast, stream + 1);
    const size = this.fileBytes(streams);
    // Unequal first files keep the streams from all pausing between requests at the same moment.
    let wanted = this.plan.exactSize ? size : size * (1 - stream / (2 * streams));
    for (; this.remainingBytes > 0; wanted = size) {
      const bytes = Math.min(Math.ceil(wanted), this.remainingBytes);
      this.remainingBytes -= bytes;
      try {
        this.timings.push(await scope.run((own) => this.channel.send(own, stream, bytes)));
      } catch (error) {
        if (scope.ended || !failedWith(error, 'dropped') || this.reopensLeft-- <= 0) throw error;
        this.onReopen();
      }
    }
    this.exhaustedAtMs ??= this.channel.trace.lastArrivalMs(stream);
  }
}
