import type { Clock } from '../clock';
import { SpeedTestError, type FailureCode } from './failure';

/**
 * A lifetime for requests and timers. Ending a scope aborts all that runs in it and in its
 * children, and the first reason given is the one that everybody sees.
 */
export class Scope {
  private readonly controller = new AbortController();
  private readonly cleanUps = new Set<(reason: unknown) => void>();
  private reason: unknown = null;

  constructor(private readonly clock: Clock) {}

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  get ended(): boolean {
    return this.reason !== null;
  }

  end(reason: unknown = new SpeedTestError('cancelled')): void {
    if (this.ended) return;
    this.reason = reason;
    for (const cleanUp of this.cleanUps) cleanUp(reason);
    this.cleanUps.clear();
    this.controller.abort();
  }

  /** Ends the scope as failed after a delay. Returns a function that calls this off. */
  failAfter(delayMs: number, code: FailureCode): () => void {
    const cancel = this.clock.after(delayMs, () => this.end(new SpeedTestError(code)));
    this.onEnd(cancel);
    return cancel;
  }

  /** Runs work in a child scope, which ends with the work, so that nothing is left running. */
  async run<T>(work: (scope: Scope) => Promise<T>): Promise<T> {
    if (this.ended) throw this.reason;
    const child = new Scope(this.clock);
    const forget = this.onEnd((reason) => child.end(reason));
    try {
      return await new Promise<T>((resolve, reject) => {
        child.onEnd(reject);
        work(child).then(resolve, reject);
      });
    } finally {
      forget();
      child.end();
    }
  }

  /** Starts work in the background. If it fails, so does the scope. */
  spawn(work: Promise<unknown>): void {
    work.catch((error: unknown) => this.end(error));
  }

  sleep(delayMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancel = this.clock.after(delayMs, () => {
        forget();
        resolve();
      });
      const forget = this.onEnd((reason) => {
        cancel();
        reject(reason);
      });
    });
  }

  private onEnd(cleanUp: (reason: unknown) => void): () => void {
    if (this.ended) cleanUp(this.reason);
    else this.cleanUps.add(cleanUp);
    return () => this.cleanUps.delete(cleanUp);
  }
}

/** Runs work in a new scope that the caller's signal cancels. */
export async function runScoped<T>(
  clock: Clock,
  signal: AbortSignal | undefined,
  work: (scope: Scope) => Promise<T>,
): Promise<T> {
  const root = new Scope(clock);
  const cancel = (): void => root.end();
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);
  try {
    return await root.run(work);
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}
