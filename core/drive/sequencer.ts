import type { Clock } from '../clock';
import type { SequenceStep, TestSequence } from '../records/testSequence';

/** A ping from the phone repeats this often for as long as its step lasts. */
const PING_EVERY_MS = 5000;

/** Runs a network step once and logs what came of it. It never rejects. */
export type Attempt = (step: SequenceStep, signal: AbortSignal) => Promise<void>;

type Phase =
  | { name: 'halted' }
  | { name: 'measuring'; run: AbortController }
  | { name: 'waiting'; cancel: () => void };

/**
 * Walks through a sequence. A step takes its duration, or as long as its measurement if that is
 * longer, so one that fails at once does not hurry the loop along.
 */
export class Sequencer {
  private phase: Phase = { name: 'halted' };
  private position = 0;

  constructor(
    private readonly sequence: TestSequence,
    private readonly clock: Clock,
    private readonly attempt: Attempt,
  ) {}

  /** Null once a sequence that does not loop is through. */
  get index(): number | null {
    return this.position < this.sequence.steps.length ? this.position : null;
  }

  /** Begins the current step afresh. */
  run(): void {
    if (this.phase.name === 'halted') this.enter();
  }

  /** Cancels a measurement under way, which then logs nothing. */
  halt(): void {
    const { phase } = this;
    this.phase = { name: 'halted' };
    if (phase.name === 'measuring') phase.run.abort();
    if (phase.name === 'waiting') phase.cancel();
  }

  private enter(): void {
    const step = this.sequence.steps[this.position];
    if (!step) return this.halt();
    const endsAtMs = this.clock.nowMs() + step.durationS * 1000;
    if (step.type === 'idle') this.waitUntil(endsAtMs, () => this.advance());
    else void this.measure(step, endsAtMs);
  }

  private async measure(step: SequenceStep, endsAtMs: number): Promise<void> {
    const run = new AbortController();
    const dueAgainAtMs = this.clock.nowMs() + PING_EVERY_MS;
    this.phase = { name: 'measuring', run };
    await this.attempt(step, run.signal);
    if (run.signal.aborted) return;
    const againAtMs = Math.max(dueAgainAtMs, this.clock.nowMs());
    if (step.type === 'ping' && step.target === null && againAtMs < endsAtMs) {
      this.waitUntil(againAtMs, () => void this.measure(step, endsAtMs));
    } else this.waitUntil(endsAtMs, () => this.advance());
  }

  private advance(): void {
    this.position += 1;
    if (this.sequence.loop) this.position %= this.sequence.steps.length;
    this.enter();
  }

  private waitUntil(atMs: number, then: () => void): void {
    const cancel = this.clock.after(Math.max(0, atMs - this.clock.nowMs()), then);
    this.phase = { name: 'waiting', cancel };
  }
}
