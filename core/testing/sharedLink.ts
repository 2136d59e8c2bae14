import type { Clock } from '../clock';

const STEP_MS = 10;

interface Flow {
  remaining: number;
  onBytes(bytes: number, done: boolean): void;
}

/** One direction of a link, whose rate the flows on it share equally. */
export class SharedLink {
  private readonly flows = new Set<Flow>();
  private cancelStep: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly mbps: () => number,
    private readonly flowMbps: () => number,
  ) {}

  get full(): boolean {
    return this.flows.size > 0 && this.flows.size * this.flowMbps() >= this.mbps();
  }

  /** Carries bytes until all are across or the signal aborts. */
  carry(bytes: number, signal: AbortSignal, onBytes: Flow['onBytes']) {
    const flow = { remaining: bytes, onBytes };
    this.flows.add(flow);
    signal.addEventListener('abort', () => this.remove(flow));
    if (!this.cancelStep) this.schedule();
  }

  private remove(flow: Flow) {
    this.flows.delete(flow);
    if (this.flows.size > 0) return;
    this.cancelStep?.();
    this.cancelStep = null;
  }

  private schedule() {
    const fromMs = this.clock.nowMs();
    this.cancelStep = this.clock.after(STEP_MS, () => {
      const mbps = Math.min(this.mbps(), this.flows.size * this.flowMbps());
      let room = (this.clock.nowMs() - fromMs) * mbps * 125;
      this.schedule();
      const flows = [...this.flows].sort((a, b) => a.remaining - b.remaining);
      flows.forEach((flow, index) => {
        const bytes = Math.min(flow.remaining, Math.round(room / (flows.length - index)));
        room -= bytes;
        flow.remaining -= bytes;
        if (flow.remaining === 0) this.remove(flow);
        if (bytes > 0 || flow.remaining === 0) flow.onBytes(bytes, flow.remaining === 0);
      });
    });
  }
}
