import type { Session } from '../records/session';
import type { SequenceStep, TestSequence } from '../records/testSequence';
import { OutageWatch } from '../sessions/outageWatch';
import { GAP_AFTER_MS, Route } from '../sessions/route';
import { placeOf, radioFieldsOf } from '../sessions/sampling';
import type { NewSample, NewStep, SessionRecords } from '../sessions/sessionRecords';
import { unmeasured } from '../sessions/stepFigures';
import { Backlog } from './backlog';
import {
  DRIVE_LIMIT_MS,
  LOW_BATTERY_PCT,
  MAX_BATTERY_TEMP_C,
  type Conditions,
  type DriveRig,
  type DriveStatus,
  type PauseCause,
  type StepOutcome,
} from './driveRig';
import { Sequencer } from './sequencer';

const SAMPLE_EVERY_MS = { normal: 1000, lowBattery: 2000 };
/** At either sampling rate, a kill then costs 4 s at most. */
const FLUSH_AFTER_MS = 2500;
/** Only its distance changes meanwhile, and that can be worked out again from the samples. */
const SAVE_SESSION_EVERY_MS = 60_000;

/**
 * One drive: paused ⇄ running → stopped. It opens paused on what is already stored, so a new
 * session and one recovered after a kill take the same path.
 */
export class DriveRecorder {
  private session: Session;
  private pausedBy: PauseCause | null = 'recovered';
  private lowBattery = false;
  private lastSample: NewSample | null;
  private lastStep: NewStep | null;
  private readonly route: Route;
  private readonly outages: OutageWatch;
  private readonly backlog: Backlog;
  private readonly sequencer: Sequencer;
  private flushedAtMs = -Infinity;
  private savedAtMs = 0;
  private cancelBeat = (): void => {};
  private closed = false;

  constructor(
    private readonly rig: DriveRig,
    { session, samples, steps }: SessionRecords,
    private readonly sequence: TestSequence,
    userId: string | null,
  ) {
    this.session = { ...session, state: 'paused' };
    this.lastSample = samples.at(-1) ?? null;
    this.lastStep = steps.at(-1) ?? null;
    this.route = Route.of(samples, steps);
    this.outages = new OutageWatch({ sessionId: session.id, userId });
    this.backlog = new Backlog(rig.store, { sampleCount: samples.length, stepCount: steps.length });
    this.sequencer = new Sequencer(sequence, rig.clock, (step, signal) =>
      this.attempt(step, signal),
    );
    // An outage that goes on across a kill is still one outage.
    for (const sample of samples) this.outages.observe(sample, null);
    this.outages.interrupt();
  }

  get status(): DriveStatus {
    const { sequence, pausedBy, lowBattery, lastSample, lastStep, route } = this;
    return {
      ...{ sequence, pausedBy, lowBattery, lastSample, lastStep, ...this.backlog.stored },
      session: { ...this.session, distanceM: Math.round(route.distanceM) },
      stepIndex: this.sequencer.index,
      elapsedMs: Math.max(0, this.rig.wallMs() - Date.parse(this.session.startedAt)),
      storeFailure: this.backlog.failure,
      track: route.track,
      scale: route.scale,
    };
  }

  async resume(): Promise<void> {
    if (this.session.state !== 'paused') return;
    if (this.timeIsUp) return this.stop();
    this.pausedBy = null;
    this.sequencer.run();
    this.beatAt(this.rig.clock.nowMs());
    await this.become({ state: 'running' });
  }

  async pause(cause: PauseCause): Promise<void> {
    if (this.session.state === 'stopped') return;
    if (this.timeIsUp) return this.stop();
    this.pausedBy = cause;
    this.sequencer.halt();
    this.outages.interrupt();
    this.beatAt(this.rig.clock.nowMs() + SAMPLE_EVERY_MS.normal);
    await this.become({ state: 'paused' });
  }

  /** If the store fails, `storeFailure` says so, and it keeps trying to write what it holds. */
  async stop(): Promise<void> {
    this.sequencer.halt();
    // A session found long after its limit ended with its last sample, not when it was found.
    const overdueMs = this.status.elapsedMs - DRIVE_LIMIT_MS;
    const lastSign = this.lastSample?.ts ?? this.session.startedAt;
    const endedAt = this.session.endedAt ?? (overdueMs > GAP_AFTER_MS ? lastSign : this.instant());
    this.pausedBy = null;
    this.beatAt(this.rig.clock.nowMs() + SAMPLE_EVERY_MS.normal);
    await this.become({ state: 'stopped', endedAt });
  }

  /** Ends all timers and reports. Whatever is unstored by now is given up. */
  close(): void {
    this.closed = true;
    this.sequencer.halt();
    this.cancelBeat();
  }

  /** It is stopped, and all of it is stored. */
  get finished(): boolean {
    return this.session.state === 'stopped' && this.backlog.sessions.length === 0;
  }

  private get timeIsUp(): boolean {
    return this.status.elapsedMs >= DRIVE_LIMIT_MS;
  }

  private beatAt(dueAtMs: number): void {
    this.cancelBeat();
    if (this.closed) return;
    const beat = new AbortController();
    const delayMs = Math.max(0, dueAtMs - this.rig.clock.nowMs());
    const cancel = this.rig.clock.after(delayMs, () => void this.beat(dueAtMs, beat.signal));
    this.cancelBeat = () => {
      cancel();
      beat.abort();
    };
  }

  private async beat(dueAtMs: number, cancelled: AbortSignal): Promise<void> {
    const conditions = this.session.state === 'running' ? await this.rig.readConditions() : null;
    if (cancelled.aborted) return;
    if (this.session.state !== 'stopped' && this.timeIsUp) return this.stop();
    if ((conditions?.batteryTempC ?? 0) > MAX_BATTERY_TEMP_C) return this.pause('heat');
    if (conditions) this.sample(conditions);

    const nowMs = this.rig.clock.nowMs();
    const everyMs = SAMPLE_EVERY_MS[this.lowBattery ? 'lowBattery' : 'normal'];
    // Beats keep their rhythm despite a slow reading, but missed ones are never made up.
    this.beatAt(nowMs - dueAtMs < everyMs ? dueAtMs + everyMs : nowMs + everyMs);
    if (conditions && nowMs - this.savedAtMs >= SAVE_SESSION_EVERY_MS) return this.become({});
    if (nowMs - this.flushedAtMs >= FLUSH_AFTER_MS) return this.flush();
    this.report();
  }

  private sample({ networkType, carrier, cell, batteryPct }: Conditions): void {
    const sample: NewSample = {
      ...radioFieldsOf(networkType, cell),
      ...placeOf(this.rig.latestFix(), this.rig.wallMs()),
      ts: this.instant(),
      floorX: null,
      floorY: null,
    };
    this.lowBattery = batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
    this.lastSample = sample;
    this.route.addSample(sample);
    this.backlog.samples.push(sample);
    const outage = this.outages.observe(sample, carrier);
    if (outage) this.backlog.feedback.push(outage);
  }

  private async attempt(step: SequenceStep, signal: AbortSignal): Promise<void> {
    const { figures, result }: StepOutcome = await this.rig
      .runStep(step, signal)
      .catch(() => ({ figures: unmeasured('unexpected') }));
    if (signal.aborted || step.type === 'idle') return;
    const { lat, lon } = placeOf(this.rig.latestFix(), this.rig.wallMs());
    const where = { ts: this.instant(), lat, lon, floorX: null, floorY: null };
    this.lastStep = { ...figures, ...where, type: step.type, target: step.target };
    this.route.addStep(this.lastStep);
    this.backlog.steps.push(this.lastStep);
    if (result) this.backlog.results.push(result);
  }

  private become(change: Partial<Session>): Promise<void> {
    this.session = { ...this.status.session, ...change };
    this.savedAtMs = this.rig.clock.nowMs();
    this.backlog.sessions.push(this.session);
    return this.flush();
  }

  private async flush(): Promise<void> {
    this.flushedAtMs = this.rig.clock.nowMs();
    this.report();
    await this.backlog.flush();
    this.report();
  }

  private report(): void {
    if (!this.closed) this.rig.onChange(this.status);
  }

  private instant(): string {
    return new Date(this.rig.wallMs()).toISOString();
  }
}
