import type { Feedback } from '@gaugelark/core/records/feedback';
import { Collection } from '@gaugelark/core/storage/collection';
import { FEEDBACK_KIND } from '@gaugelark/core/storage/feedbackKind';
import type { Owner } from '@gaugelark/core/storage/layout';
import type { Fix } from '@/services/location';
import { keyValueStore } from '@/services/keyValueStore';
import { readNetwork } from '@/services/radio';
import { currentOwner } from '@/stores/identity';

/** Reports and automatic events. */
export const feedbackRecords = new Collection(keyValueStore, FEEDBACK_KIND);

export interface ReportDraft extends Pick<Feedback, 'id' | 'category' | 'text' | 'resultId'> {
  place: Fix | null;
}

export interface SavedReport {
  report: Feedback;
  /** Null for a report that stays on the device. */
  owner: Owner | null;
}

/**
 * Stores a report under whoever is signed in. The result that it names keeps its own owner, which is
 * nobody for a personal test; it goes to the member's server only together with the report.
 */
export async function saveReport({ place, ...draft }: ReportDraft): Promise<SavedReport> {
  const [owner, { carrier }] = await Promise.all([currentOwner(), readNetwork()]);
  const report: Feedback = {
    ...draft,
    createdAt: new Date().toISOString(),
    eventType: null,
    auto: false,
    sessionId: null,
    carrier,
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
    userId: owner?.memberId ?? null,
  };
  await feedbackRecords.save(report, owner);
  return { report, owner };
}
