import type { Clock } from '../clock';
import type { Track } from '../geo/track';
import type { NetworkType } from '../records/fields';
import type { Session } from '../records/session';
import type { TestResult } from '../records/testResult';
import type { SequenceStep, TestSequence } from '../records/testSequence';
import type { RfReading } from '../rf/reading';
import type { SignalScale } from '../rf/scales';
import type { TimedFix } from '../sessions/sampling';
import type { NewSample, NewStep } from '../sessions/sessionRecords';
import type { StepFigures } from '../sessions/stepFigures';
import type { DriveStore } from './backlog';

export const DRIVE_LIMIT_MS = 4 * 3600_000;
export const MAX_BATTERY_TEMP_C = 45;
export const LOW_BATTERY_PCT = 20;

export interface Conditions {
  networkType: NetworkType;
  carrier: string | null;
  cell: RfReading | null;
  batteryPct: number | null;
  batteryTempC: number | null;
}

export interface StepOutcome {
  figures: StepFigures;
  /** A speed step's. */
  result?: TestResult;
}

/** Everything that a drive needs from the phone. */
export interface DriveRig {
  clock: Clock;
  /** Milliseconds since 1970. */
  wallMs(): number;
  /** Never rejects: what cannot be read is unknown. */
  readConditions(): Promise<Conditions>;
  latestFix(): TimedFix | null;
  runStep(step: SequenceStep, signal: AbortSignal): Promise<StepOutcome>;
  store: DriveStore;
  onChange(status: DriveStatus): void;
}

/** `recovered`: the app was closed or killed while the session was open. */
export type PauseCause = 'user' | 'heat' | 'recovered';

export interface DriveStatus {
  session: Session;
  sequence: TestSequence;
  /** Null once a sequence that does not loop is through. */
  stepIndex: number | null;
  pausedBy: PauseCause | null;
  elapsedMs: number;
  /** Of what is stored, not of what was measured. */
  sampleCount: number;
  stepCount: number;
  storeFailure: Error | null;
  lowBattery: boolean;
  lastSample: NewSample | null;
  lastStep: NewStep | null;
  /** It grows in place. */
  track: Track;
  scale: SignalScale;
}
