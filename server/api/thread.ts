import { Worker } from 'node:worker_threads';
import type { ApiSettings, JobOrder, JobReport, Jobs } from './messages';
import { Refusal } from './refusal';

const CLOSE_WAIT_MS = 2000;

/**
 * The thread that parses, checks and stores everything of the enterprise API. On the main thread,
 * that work would delay `/speedtest/ping` and be measured as the network's latency.
 */
export class ApiThread {
  private worker: Worker | null = null;
  private closed = false;
  private lastId = 0;
  private readonly waiting = new Map<number, (report: JobReport) => void>();

  constructor(private readonly settings: ApiSettings) {}

  run<Job extends keyof Jobs>(job: Job, ...args: Parameters<Jobs[Job]>): ReturnType<Jobs[Job]> {
    return new Promise<unknown>((resolve, reject) => {
      if (this.closed) throw new Refusal(503, 'The server is stopping');
      const id = ++this.lastId;
      this.waiting.set(id, (report) => {
        this.waiting.delete(id);
        if ('error' in report) reject(report.error);
        else resolve(report.value);
      });
      (this.worker ??= this.spawn()).postMessage({ id, job, args } satisfies JobOrder);
    }) as ReturnType<Jobs[Job]>;
  }

  /** Work that is cut short was never acknowledged, so it is not waited for long. */
  async close(): Promise<void> {
    const { worker } = this;
    const closing = worker && this.run('close').catch(() => {});
    this.closed = true;
    const deadline = setTimeout(() => void worker?.terminate(), CLOSE_WAIT_MS);
    await closing;
    clearTimeout(deadline);
    await worker?.terminate();
  }

  /** A thread that dies fails its jobs, and the next job starts another. */
  private spawn(): Worker {
    const entry = new URL('./apiWorker.js', import.meta.url);
    return new Worker(entry, { workerData: this.settings, execArgv: [] })
      .on('message', (report: JobReport) => this.waiting.get(report.id)?.(report))
      .on('error', (error) => console.error("The API's thread failed:", error))
      .on('exit', () => {
        this.worker = null;
        const error = new Refusal(503, 'The server was interrupted. Try again');
        for (const [id, settle] of this.waiting) settle({ id, error });
      });
  }
}
