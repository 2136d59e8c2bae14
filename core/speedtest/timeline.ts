import type { Clock } from '../clock';
import type { TimelineReport } from './protocol';
import { Trace } from './trace';

/** How often a report may go out. The client learns this late, at most, that the test is over. */
const REPORT_MS = 20;

/** Each report costs the uplink an acknowledgement, so on slow links they wait for more bytes. */
const REPORT_BYTES = 32_000;
const QUIET_REPORT_MS = 400;

/** The server's side of an upload's timeline: it counts received bytes and reports them. */
export class TimelineRecorder {
  private readonly trace = new Trace();
  private firstByteAtMs: number | null = null;
  private unreportedBytes = 0;
  private reportedAtMs = -Infinity;
  private openStreams = 0;
  private peakStreams = 0;
  private cancelTimer: () => void = () => {};

  constructor(
    private readonly clock: Clock,
    private readonly writeLine: (line: string) => void,
  ) {
    this.report();
    this.poll();
  }

  /** Notes an upload request's start. Returns a function that notes its end. */
  openStream(): () => void {
    this.peakStreams = Math.max(this.peakStreams, ++this.openStreams);
    return () => {
      this.openStreams--;
      this.report();
    };
  }

  count(stream: number, bytes: number): void {
    const nowMs = this.clock.nowMs();
    this.firstByteAtMs ??= nowMs;
    this.trace.add(stream, this.stamp(nowMs)!, bytes);
    this.unreportedBytes += bytes;
  }

  close(): void {
    this.cancelTimer();
  }

  private stamp(atMs: number): number | null {
    return this.firstByteAtMs === null ? null : Math.round((atMs - this.firstByteAtMs) * 10) / 10;
  }

  private poll(): void {
    const overdue = this.clock.nowMs() - this.reportedAtMs >= QUIET_REPORT_MS;
    if (this.unreportedBytes >= (overdue ? 1 : REPORT_BYTES)) this.report();
    this.cancelTimer = this.clock.after(REPORT_MS, () => this.poll());
  }

  private report(): void {
    const nowMs = this.clock.nowMs();
    const report: TimelineReport = [this.stamp(nowMs), this.peakStreams, this.trace.takeNew()];
    this.unreportedBytes = 0;
    this.reportedAtMs = nowMs;
    this.writeLine(`${JSON.stringify(report)}\n`);
  }
}
