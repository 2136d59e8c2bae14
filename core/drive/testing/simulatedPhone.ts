import type { TestSequence } from '../../records/testSequence';
import { rfReadingSchema } from '../../rf/reading';
import { measured, unmeasured } from '../../sessions/stepFigures';
import { sampleAt, sessionOf, START_MS } from '../../sessions/testing/sampleRecords';
import { Collection } from '../../storage/collection';
import { openDriveStore } from '../../storage/driveStore';
import { FEEDBACK_KIND } from '../../storage/feedbackKind';
import type { Owner } from '../../storage/layout';
import { SessionStore } from '../../storage/sessionStore';
import { createMemoryStore } from '../../storage/testing/memoryStore';
import { VirtualClock } from '../../testing/virtualClock';
import type { DriveRig, DriveStatus } from '../driveRig';
import { DEFAULT_SEQUENCE } from '../presets';
import { DriveRecorder } from '../recorder';

interface Setup {
  sequence?: TestSequence;
  owner?: Owner | null;
  neighbourCount?: number;
}

const CELL = rfReadingSchema.parse(sampleAt(0));

/** A phone in a car on a winding road, with the real recorder and storage on a virtual clock. */
export class SimulatedPhone {
  readonly clock = new VirtualClock();
  readonly values = createMemoryStore();
  readonly sessions = new SessionStore(this.values);
  readonly feedback = new Collection(this.values, FEEDBACK_KIND);
  readonly id = '0b1f6c1e-52d4-4a57-9c55-3f0c8a7d2e19';
  online = true;
  inTunnel = false;
  batteryPct = 80;
  batteryTempC = 30;
  /** How many times the radio was read for a sample. */
  readings = 0;
  recorder!: DriveRecorder;
  onChange = (_status: DriveStatus) => {};

  constructor(private readonly setup: Setup = {}) {}

  get owner() {
    return this.setup.owner ?? null;
  }

  async start() {
    await this.sessions.save(sessionOf({ id: this.id }), this.owner);
    await this.reopen();
    await this.recorder.resume();
    return this;
  }

  /** The app dies with what it has not stored, and is opened again later. */
  async kill(downSeconds: number) {
    this.recorder.close();
    await this.pass(downSeconds);
    await this.reopen();
    await this.recorder.pause('recovered');
  }

  pass(seconds: number) {
    return this.clock.run(new Promise<void>((done) => this.clock.after(seconds * 1000, done)));
  }

  async stored() {
    return (await this.sessions.read(this.id, this.owner))!;
  }

  private async reopen() {
    const sequence = this.setup.sequence ?? DEFAULT_SEQUENCE;
    const userId = this.owner?.memberId ?? null;
    this.recorder = new DriveRecorder(this.rig(), await this.stored(), sequence, userId);
  }

  private cell(second: number) {
    const level = (at: number) => -98 + Math.round(20 * Math.sin(second / 90 + at));
    const neighbours = Array.from({ length: this.setup.neighbourCount ?? 6 }, (_, at) => ({
      // They come and go, as they do at speed.
      pci: 100 + ((at * 31 + Math.floor(second / 20)) % 400),
      earfcn: 1300,
      rsrp: level(at) - 10,
      rsrq: -14,
    }));
    return { ...CELL, rsrp: level(0), neighbours };
  }

  private rig(): DriveRig {
    const wallMs = () => START_MS + this.clock.nowMs();
    const second = () => this.clock.nowMs() / 1000;
    return {
      clock: this.clock,
      wallMs,
      readConditions: async () => {
        this.readings++;
        return {
          networkType: this.online ? 'LTE' : 'NONE',
          carrier: this.online ? 'Example Mobile' : null,
          cell: this.online ? this.cell(second()) : null,
          batteryPct: this.batteryPct,
          batteryTempC: this.batteryTempC,
        };
      },
      latestFix: () => ({
        lat: 48 + second() * 0.0001,
        lon: 11.5 + 0.05 * Math.sin(second() / 600),
        accuracyM: 4,
        atMs: wallMs() - (this.inTunnel ? 60_000 : 300),
      }),
      runStep: async () => ({
        figures: this.online ? measured({ latencyMs: 41.25, lossPct: 0 }) : unmeasured('offline'),
      }),
      store: openDriveStore(this.values, this.id, this.owner),
      onChange: (status) => this.onChange(status),
    };
  }
}

/**
 * Four hours with three outages, a blip, a tunnel, heat, two kills and a low battery, up to the
 * automatic end. `atStop` runs after each of its eight legs.
 */
export async function driveFourHours(phone: SimulatedPhone, atStop = async (_leg: number) => {}) {
  const during = async (change: Partial<SimulatedPhone>, undo: typeof change, seconds: number) => {
    Object.assign(phone, change);
    await phone.pass(seconds);
    Object.assign(phone, undo);
  };
  const outage = (seconds: number) => during({ online: false }, { online: true }, seconds);
  const kill = () => phone.kill(45).then(() => phone.recorder.resume());
  const events = [
    () => outage(30),
    () => outage(6).then(() => during({ inTunnel: true }, { inTunnel: false }, 40)),
    kill,
    () => outage(600),
    () =>
      during({ batteryTempC: 46 }, { batteryTempC: 38 }, 120).then(() => phone.recorder.resume()),
    kill,
    () => outage(15),
    async () => void (phone.batteryPct = 19),
  ];
  await phone.start();
  for (const [leg, event] of events.entries()) {
    await phone.pass(1600.5);
    await event();
    await atStop(leg);
  }
  await phone.pass(1000);
}
