import { z } from 'zod';
import { NETWORK_TYPES } from '../records/fields';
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

/**
 * The schema checked each summary when it was written, so reading checks only the types. Running it
 * again on 10,000 of them is most of the time that listing them takes.
 */
function isResultSummary(value: unknown): boolean {
  const it = (value ?? {}) as Record<keyof ResultSummary, unknown>;
  const fits: Record<keyof ResultSummary, boolean> = {
    id: typeof it.id === 'string',
    createdAt: typeof it.createdAt === 'string',
    downloadMbps: typeof it.downloadMbps === 'number',
    uploadMbps: typeof it.uploadMbps === 'number',
    latencyMs: typeof it.latencyMs === 'number',
    carrier: typeof it.carrier === 'string' || it.carrier === null,
    networkType: NETWORK_TYPES.some((type) => type === it.networkType),
    sameDevice: typeof it.sameDevice === 'boolean',
  };
  return !Object.values(fits).includes(false);
}

export const RESULT_KIND: RecordKind<TestResult, ResultSummary> = {
  name: 'results',
  version: 1,
  schema: testResultSchema,
  summarySchema: z.custom<ResultSummary>(isResultSummary),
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
