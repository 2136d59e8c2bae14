import type { Feedback } from '../records/feedback';
import type { Session } from '../records/session';
import type { TestResult } from '../records/testResult';
import type { NewSample, NewStep } from '../sessions/sessionRecords';
import { createTaskQueue } from '../storage/keyValueStore';
import type { LogCounts } from '../storage/logLayout';

/** Where one drive's records go. A call that rejects has stored nothing, or is safe to repeat. */
export interface DriveStore {
  appendSamples(samples: NewSample[]): Promise<LogCounts>;
  appendSteps(steps: NewStep[]): Promise<LogCounts>;
  saveResult(result: TestResult): Promise<void>;
  saveFeedback(feedback: Feedback): Promise<void>;
  saveSession(session: Session): Promise<void>;
}

/** What a drive has gathered and not yet stored. Nothing leaves it until its write succeeds. */
export class Backlog {
  readonly samples: NewSample[] = [];
  readonly steps: NewStep[] = [];
  readonly results: TestResult[] = [];
  readonly feedback: Feedback[] = [];
  readonly sessions: Session[] = [];
  /** Why the last flush failed. */
  failure: Error | null = null;
  private readonly inTurn = createTaskQueue();

  constructor(
    private readonly store: DriveStore,
    readonly stored: { sampleCount: number; stepCount: number },
  ) {}

  /** Never rejects: `failure` tells. The session goes last, so a stopped one is complete. */
  flush(): Promise<void> {
    return this.inTurn(async () => {
      try {
        await this.write();
        this.failure = null;
      } catch (error) {
        this.failure = error as Error;
      }
    });
  }

  private async write(): Promise<void> {
    const { store, stored } = this;
    await drain(this.samples, async (samples) => {
      stored.sampleCount = (await store.appendSamples(samples)).storedCount;
    });
    await drain(this.results, (all) => Promise.all(all.map((it) => store.saveResult(it))));
    await drain(this.steps, async (steps) => {
      stored.stepCount = (await store.appendSteps(steps)).storedCount;
    });
    await drain(this.feedback, (all) => Promise.all(all.map((it) => store.saveFeedback(it))));
    await drain(this.sessions, (versions) => store.saveSession(versions.at(-1)!));
  }
}

/** What joins the queue during the write stays for the next. */
async function drain<T>(queue: T[], write: (items: T[]) => Promise<unknown>): Promise<void> {
  const items = [...queue];
  if (items.length === 0) return;
  await write(items);
  queue.splice(0, items.length);
}
