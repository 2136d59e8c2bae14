import type { Member } from '@gaugelark/core/records/member';
import type { DatabaseLocation } from '../database/location';
import type { CodeDelivery } from '../signIn/delivery';
import type { RawCall, RawReply } from './answer';

export interface ApiSettings {
  database: DatabaseLocation;
  delivery: CodeDelivery | null;
  /** The most that one member may store, where the operator has chosen it. */
  memberMegabytes?: number;
}

/** What the main thread can ask of the API's thread. Each waits until the database is open. */
export interface Jobs {
  ready(): Promise<void>;
  authenticate(authorization: string | undefined): Promise<Member | null>;
  answer(call: RawCall): Promise<RawReply>;
  close(): Promise<void>;
}

export interface JobOrder {
  id: number;
  job: keyof Jobs;
  args: unknown[];
}

export type JobReport = { id: number } & ({ value: unknown } | { error: Error });
