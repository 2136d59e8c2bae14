import { Backlog } from '../drive/backlog';
import { DRIVE_LIMIT_MS, type Conditions, type DriveRig } from '../drive/driveRig';
import type { Session } from '../records/session';
import { OutageWatch } from '../sessions/outageWatch';
import { placeOf, radioFieldsOf } from '../sessions/sampling';
import type { NewSample } from '../sessions/sessionRecords';
import { RF_REFRESH_MS } from './reading';

/** Five minutes, which is what the live chart shows. */
const RECENT_SAMPLES = 150;

type RadioConditions = Pick<Conditions, 'networkType' | 'carrier' | 'cell'>;

export interface SignalRig extends Pick<DriveRig, 'clock' | 'wallMs' | 'store'> {
  /** Never rejects: what cannot be read is unknown. */
  readConditions(): Promise<RadioConditions>;
  onChange(status: SignalStatus): void;
}

export interface SignalStatus {
  sessionId: string;
  /** `stopping` lasts until all of it is stored. */
  phase: 'running' | 'stopping' | 'finished';
  recent: NewSample[];
  /** Of what is stored, not of what was measured. */
  sampleCount: number;
  storeFailure: Error | null;
}

/** Records one engineering session: a sample every 2 s, and an event for each outage. */
export class SignalRecorder {
  private readonly backlog: Backlog;
  private readonly outages: OutageWatch;
  private readonly startedAtMs: number;
  private recent: NewSample[] = [];
  private stopped = false;
  private cancelBeat = (): void => {};

  constructor(
    private readonly rig: SignalRig,
    private readonly session: Session,
    userId: string | null,
  ) {
    this.backlog = new Backlog(rig.store, { sampleCount: 0, stepCount: 0 });
    this.outages = new OutageWatch({ sessionId: session.id, userId });
    this.startedAtMs = rig.clock.nowMs();
  }

  start(): void {
    this.report();
    void this.beat();
  }

  /** If the store fails, `storeFailure` says so, and calling this again repeats the write. */
  stop(): Promise<void> {
    if (!this.stopped) {
      this.stopped = true;
      this.cancelBeat();
      this.backlog.sessions.push({ ...this.session, state: 'stopped', endedAt: this.instant() });
    }
    return this.flush();
  }

  private async beat(): Promise<void> {
    const { clock } = this.rig;
    const beganAtMs = clock.nowMs();
    if (beganAtMs - this.startedAtMs >= DRIVE_LIMIT_MS) return this.stop();
    const conditions = await this.rig.readConditions();
    if (this.stopped) return;
    this.sample(conditions);
    const restMs = Math.max(0, beganAtMs + RF_REFRESH_MS - clock.nowMs());
    this.cancelBeat = clock.after(restMs, () => void this.beat());
    await this.flush();
  }

  private sample({ networkType, carrier, cell }: RadioConditions): void {
    const sample: NewSample = {
      ...radioFieldsOf(networkType, cell),
      ...placeOf(null, 0),
      ts: this.instant(),
      floorX: null,
      floorY: null,
    };
    this.recent = [...this.recent, sample].slice(-RECENT_SAMPLES);
    this.backlog.samples.push(sample);
    const outage = this.outages.observe(sample, carrier);
    if (outage) this.backlog.feedback.push(outage);
  }

  private async flush(): Promise<void> {
    await this.backlog.flush();
    this.report();
  }

  private report(): void {
    const { sessions, stored, failure } = this.backlog;
    const ending = sessions.length > 0 ? 'stopping' : 'finished';
    this.rig.onChange({
      sessionId: this.session.id,
      phase: this.stopped ? ending : 'running',
      recent: this.recent,
      sampleCount: stored.sampleCount,
      storeFailure: failure,
    });
  }

  private instant(): string {
    return new Date(this.rig.wallMs()).toISOString();
  }
}
