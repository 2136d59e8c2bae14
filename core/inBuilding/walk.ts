import type { Clock } from '../clock';
import type { Point } from '../geo/plane';
import type { Feedback } from '../records/feedback';
import type { Session } from '../records/session';
import type { NetworkIdentity } from '../rf/network';
import type { RfReading } from '../rf/reading';
import { OutageWatch } from '../sessions/outageWatch';
import { radioFieldsOf } from '../sessions/sampling';
import { hasEnded } from '../sessions/sessionRecords';
import type { StepFigures } from '../sessions/stepFigures';
import { createTaskQueue } from '../storage/keyValueStore';
import type { Owner } from '../storage/layout';
import type { SessionStore } from '../storage/sessionStore';

const WATCH_EVERY_MS = 1000;
/** Finer than one pixel of the largest plan. */
const FRACTION_DIGITS = 4;
/** Indoors, the place is the one on the plan. */
const NO_FIX = { lat: null, lon: null };

export interface WalkRig {
  clock: Clock;
  wallMs(): number;
  sessions: SessionStore;
  /** Never rejects. */
  readNetwork(): Promise<Pick<NetworkIdentity, 'networkType' | 'carrier'>>;
  readCell(): Promise<RfReading | null>;
  ping(signal: AbortSignal): Promise<StepFigures>;
  saveFeedback(event: Feedback): Promise<void>;
  /** Why an automatic report could not be stored, and null once it is. */
  onReportFailure(error: Error | null): void;
}

export type WalkOutcome = 'done' | 'interrupted' | 'closed';

/**
 * An open in-building session. A point is a ping and a sample, in two logs. The ping is written
 * first and taken back last, so a kill in between leaves at most a stray ping, never half a point.
 */
export class Walk {
  private readonly inTurn = createTaskQueue();
  private readonly outages: OutageWatch;
  private readonly unsavedReports: Feedback[] = [];
  private measurement = new AbortController();
  private cancelWatch = (): void => {};
  private watching: Promise<void>;
  private closed = false;

  constructor(
    private readonly rig: WalkRig,
    private readonly id: string,
    private readonly owner: Owner | null,
  ) {
    this.outages = new OutageWatch({ sessionId: id, userId: owner?.memberId ?? null });
    this.watching = this.watchNetwork();
  }

  /** Takes an RF snapshot and a ping at a fraction of the plan, and stores both. */
  measure({ x, y }: Point): Promise<WalkOutcome> {
    const { rig, id } = this;
    return this.change(async () => {
      const { signal } = (this.measurement = new AbortController());
      const place = {
        ...NO_FIX,
        ts: this.now(),
        floorX: Number(x.toFixed(FRACTION_DIGITS)),
        floorY: Number(y.toFixed(FRACTION_DIGITS)),
      };
      const taken = await Promise.all([rig.readNetwork(), rig.readCell(), rig.ping(signal)]).catch(
        (error: unknown) => (signal.aborted ? null : Promise.reject(error)),
      );
      if (!taken || signal.aborted) return 'interrupted';
      const [{ networkType }, cell, figures] = taken;
      const radio = radioFieldsOf(networkType, cell);
      await rig.sessions.steps.append(id, [{ ...place, ...figures, type: 'ping', target: null }]);
      await rig.sessions.samples.append(id, [{ ...place, ...radio, accuracyM: null }]);
      return 'done';
    });
  }

  /** Drops the measurement under way. Timed across a suspension, it would read as lost. */
  interrupt(): void {
    this.measurement.abort();
  }

  undo(): Promise<WalkOutcome> {
    return this.change(async () => {
      await this.rig.sessions.samples.removeLast(this.id);
      await this.rig.sessions.steps.removeLast(this.id);
      return 'done';
    });
  }

  finish(): Promise<WalkOutcome> {
    return this.change(async (session) => {
      const ended = { ...session, state: 'stopped', endedAt: this.now() } as const;
      await this.rig.sessions.save(ended, this.owner);
      this.stop();
      return 'done';
    });
  }

  /** Leaves the session open for later. Nothing is written once this resolves. */
  async close(): Promise<void> {
    this.stop();
    await this.inTurn(() => this.watching);
  }

  private stop(): void {
    this.closed = true;
    this.interrupt();
    this.cancelWatch();
  }

  private now(): string {
    return new Date(this.rig.wallMs()).toISOString();
  }

  private change(task: (session: Session) => Promise<WalkOutcome>): Promise<WalkOutcome> {
    return this.inTurn(async () => {
      const stored = await this.rig.sessions.overview(this.id, this.owner);
      if (!stored || hasEnded(stored.session)) return 'closed';
      const hasStrayPing = stored.lostCount === 0 && stored.stepCount > stored.sampleCount;
      if (hasStrayPing && !this.closed) await this.rig.sessions.steps.removeLast(this.id);
      return this.closed ? 'closed' : task(stored.session);
    });
  }

  private async watchNetwork(): Promise<void> {
    const { networkType, carrier } = await this.rig.readNetwork();
    const report = this.outages.observe({ ...NO_FIX, ts: this.now(), rat: networkType }, carrier);
    if (report) this.unsavedReports.push(report);
    await this.saveReport();
    if (this.closed) return;
    this.cancelWatch = this.rig.clock.after(WATCH_EVERY_MS, () => {
      this.watching = this.watchNetwork();
    });
  }

  private async saveReport(): Promise<void> {
    const [report] = this.unsavedReports;
    if (!report) return;
    try {
      await this.rig.saveFeedback(report);
      this.unsavedReports.shift();
      this.rig.onReportFailure(null);
    } catch (error) {
      this.rig.onReportFailure(error as Error);
    }
  }
}
