import type { TestResult } from '@gaugelark/core/records/testResult';
import { Collection } from '@gaugelark/core/storage/collection';
import { RESULT_KIND, type ResultSummary } from '@gaugelark/core/storage/resultKind';
import { keyValueStore } from '@/services/keyValueStore';

export interface ResultList {
  /** Newest first. */
  results: ResultSummary[];
  /** Results that could not be read and were set aside. */
  damagedCount: number;
  /** Results left out because a newer version of the app saved them. */
  newerCount: number;
}

const results = new Collection(keyValueStore, RESULT_KIND);

/** Results are personal: they have no owner, and everyone who holds the device sees them. */
const NOBODY = null;

export async function listResults(): Promise<ResultList> {
  const { entries, ...counts } = await results.list(NOBODY);
  return { results: entries.map((entry) => entry.summary), ...counts };
}

export function readLatestResult(): Promise<ResultSummary | null> {
  return results.latest(NOBODY);
}

export async function readResult(id: string): Promise<TestResult | null> {
  return (await results.get(id, NOBODY))?.record ?? null;
}

export function saveResult(result: TestResult): Promise<void> {
  return results.save(result, NOBODY);
}

export function deleteResult(id: string): Promise<void> {
  return results.remove(id, NOBODY);
}
