import type { z } from 'zod';
import { diagnosticRunSchema, type DiagnosticRun } from '../records/diagnosticRun';
import type { RecordKind } from '../storage/layout';

const runSummarySchema = diagnosticRunSchema.pick({
  id: true,
  tool: true,
  target: true,
  status: true,
  startedAt: true,
});

/** What the list of saved runs needs of one. */
export type RunSummary = z.infer<typeof runSummarySchema>;

export const DIAGNOSTIC_RUN_KIND: RecordKind<DiagnosticRun, RunSummary> = {
  name: 'diagnosticRuns',
  version: 1,
  schema: diagnosticRunSchema,
  summarySchema: runSummarySchema,
  summarise: (run) => runSummarySchema.parse(run),
};
