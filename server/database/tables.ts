import type { SyncKind } from '@gaugelark/core/api/sync';
import type { Campaign } from '@gaugelark/core/records/campaign';
import type { Feedback } from '@gaugelark/core/records/feedback';
import type { Member } from '@gaugelark/core/records/member';
import type { WorkOrder } from '@gaugelark/core/records/workOrder';
import type { Generated, Kysely } from 'kysely';

/** SQLite has no booleans. */
type Flag = 0 | 1;

/** Names are snake_case in the database. Times are milliseconds since 1970. */
export interface Tables {
  schemaVersions: { version: number };
  organisations: { id: string; name: string };
  members: Member & { removed: Flag; storedBytes: Generated<number> };
  tokens: { hash: string; userId: string; expiresAtMs: number };
  signInCodes: {
    /** Of the email address together with the client that asked. */
    requestHash: string;
    addressHash: string;
    salt: string;
    hash: string;
    tries: number;
    /** Those of the tries that came from another client. */
    triesElsewhere: number;
    expiresAtMs: number;
  };
  rateWindows: { keyHash: string; uses: number; expiresAtMs: number };
  campaigns: Omit<Campaign, 'sequenceId'> & { sequenceJson: string; createdAtMs: number };
  workOrders: Omit<WorkOrder, 'campaignId' | 'assigneeEmail' | 'floorPlanUri'> & {
    orgId: string;
    /** Null once the campaign is deleted. The row stays to give its sessions their title. */
    campaignId: string | null;
  };
  records: {
    orgId: string;
    kind: SyncKind;
    id: string;
    userId: string;
    revision: number;
    /** What the record is listed under: a session's work order, and any other's session. */
    parentId: string | null;
    atMs: number;
    /** Null for a deleted result. As JSON, any text fits, even the NUL that PostgreSQL refuses. */
    json: string | null;
  };
  /** What the summary counts, apart from the records so that it reads two small indexes. */
  feedbackFacts: {
    orgId: string;
    id: string;
    category: Feedback['category'];
    automatic: Flag;
    carrierJson: string;
    area: number | null;
  };
  floorPlans: { orgId: string; sessionId: string; userId: string; jpeg: Buffer };
}

export type Database = Kysely<Tables>;
