import type { TestResult } from '@gaugelark/core/records/testResult';
import { withSyncedFlag, type ResultSummary } from '@gaugelark/core/storage/resultKind';
import { currentOwner } from '@/stores/identity';
import { outbox } from './syncOutbox';

export interface ResultList {
  /** Newest first. */
  results: ResultSummary[];
  /** Results that could not be read and were set aside. */
  damagedCount: number;
  /** Results left out because a newer version of the app saved them. */
  newerCount: number;
}

/** A test started from Home is personal: everyone who holds the device sees it. */
const NOBODY = null;

const { results } = outbox;

/** Personal results, and those of the signed-in member's field work. */
export async function listResults(): Promise<ResultList> {
  const { entries, ...counts } = await results.list(await currentOwner());
  return { results: entries.map((entry) => entry.summary), ...counts };
}

export async function readLatestResult(): Promise<ResultSummary | null> {
  return results.latest(await currentOwner());
}

export async function readResult(id: string): Promise<TestResult | null> {
  const stored = await results.get(id, await currentOwner());
  return stored && withSyncedFlag(stored);
}

export function saveResult(result: TestResult): Promise<void> {
  return results.save(result, NOBODY);
}

/** Needs no connection: a server that may hold the result is told when it can be reached. */
export async function deleteResult(id: string): Promise<void> {
  return outbox.deleteResult(id, await currentOwner());
}
