import type { RfSample } from '../records/rfSample';
import type { Session } from '../records/session';
import type { StepRecord } from '../records/stepRecord';
import type { TestResult } from '../records/testResult';
import type { Unlogged } from '../storage/logLayout';

/** A session with all that it gathered, oldest first, from this device or from the server. */
export interface SessionRecords {
  session: Session;
  samples: RfSample[];
  steps: StepRecord[];
}

export type StepSpeeds = Pick<TestResult, 'id' | 'downloadMbps' | 'uploadMbps'>;

export type NewSample = Unlogged<RfSample>;
export type NewStep = Unlogged<StepRecord>;

export function hasEnded({ state }: Pick<Session, 'state'>): boolean {
  return state === 'stopped' || state === 'uploaded';
}
