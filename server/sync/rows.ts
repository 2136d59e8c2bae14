import type { SyncEntry } from '@gaugelark/core/api/sync';
import { areaOf } from '@gaugelark/core/enterprise/areaGrid';
import type { Feedback } from '@gaugelark/core/records/feedback';
import type { Member } from '@gaugelark/core/records/member';
import type { Tables } from '../database/tables';

/** What a record is listed under, if anything. */
export function parentOf({ kind, record }: SyncEntry): string | null {
  if (kind === 'session') return record.workOrderId;
  return kind === 'diagnosticRun' ? null : record.sessionId;
}

function timeOf({ record }: SyncEntry): string {
  if ('ts' in record) return record.ts;
  return 'createdAt' in record ? record.createdAt : record.startedAt;
}

/** The fields that the server knows better than the phone. */
function corrected({ kind, record }: SyncEntry, { userId }: Member): object {
  if (kind === 'feedback') return { ...record, userId };
  return kind === 'result' ? { ...record, synced: true } : record;
}

export function recordRow(entry: SyncEntry, owner: Member): Tables['records'] {
  return {
    orgId: owner.orgId,
    kind: entry.kind,
    id: entry.record.id,
    userId: owner.userId,
    revision: entry.revision,
    parentId: parentOf(entry),
    atMs: Date.parse(timeOf(entry)),
    json: JSON.stringify(corrected(entry, owner)),
  };
}

export function factsRow(feedback: Feedback, orgId: string): Tables['feedbackFacts'] {
  const { id, category, auto, carrier, lat, lon } = feedback;
  return {
    orgId,
    id,
    category,
    automatic: auto ? 1 : 0,
    carrierJson: JSON.stringify(carrier?.trim() || null),
    area: lat === null || lon === null ? null : areaOf({ lat, lon }),
  };
}
