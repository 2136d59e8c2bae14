import type { z } from 'zod';
import { testResultSchema, type TestResult } from '../records/testResult';
import type { Envelope, RecordKind } from './layout';

const resultSummarySchema = testResultSchema.pick({
  id: true,
  createdAt: true,
  downloadMbps: true,
  uploadMbps: true,
  latencyMs: true,
  carrier: true,
  networkType: true,
  sameDevice: true,
});

/** What lists, filters and Home's card need of a result. */
export type ResultSummary = z.infer<typeof resultSummarySchema>;

export const RESULT_KIND: RecordKind<TestResult, ResultSummary> = {
  name: 'results',
  version: 1,
  schema: testResultSchema,
  summarySchema: resultSummarySchema,
  summarise: (result) => resultSummarySchema.parse(result),
};

/** `synced` is read from the envelope, since storing it would make a new, unsent revision. */
export function withSyncedFlag({
  record,
  revision,
  syncedRevision,
}: Envelope<TestResult>): TestResult {
  return { ...record, synced: syncedRevision === revision };
}
