import { z } from 'zod';
import { diagnosticRunSchema } from '../records/diagnosticRun';
import { feedbackSchema } from '../records/feedback';
import { rfSampleSchema } from '../records/rfSample';
import { sessionSchema } from '../records/session';
import { stepRecordSchema } from '../records/stepRecord';
import { testResultSchema } from '../records/testResult';

export const MAX_SYNC_RECORDS = 1000;
/** The whole request body, as UTF-8. The largest single record is a fifth of this. */
export const MAX_SYNC_BYTES = 2 * 1024 * 1024;

function entry<Kind extends string, Schema extends z.ZodType>(kind: Kind, record: Schema) {
  return z.object({ kind: z.literal(kind), revision: z.int32().min(1), record });
}

/** One record on its way up. Of two revisions of a record, the higher one is kept. */
export const syncEntrySchema = z.discriminatedUnion('kind', [
  entry('result', testResultSchema),
  entry('sample', rfSampleSchema),
  entry('step', stepRecordSchema),
  entry('session', sessionSchema),
  entry('feedback', feedbackSchema),
  entry('diagnosticRun', diagnosticRunSchema),
]);
export type SyncEntry = z.infer<typeof syncEntrySchema>;
export type SyncKind = SyncEntry['kind'];

/** Entries are checked one by one against `syncEntrySchema`, so a bad one blocks no other. */
export const syncRequestSchema = z.object({
  records: z.array(z.unknown()).max(MAX_SYNC_RECORDS),
});

const syncOutcomeSchema = z.discriminatedUnion('status', [
  /** The server durably holds this revision, or a later one. */
  z.object({ status: z.literal('stored') }),
  /** The result was deleted, and stays so. */
  z.object({ status: z.literal('deleted') }),
  /** Sending the same revision again will not help. */
  z.object({ status: z.literal('refused'), message: z.string() }),
]);
export type SyncOutcome = z.infer<typeof syncOutcomeSchema>;

/** One outcome for each entry, in the request's order. */
export const syncReplySchema = z.object({ outcomes: z.array(syncOutcomeSchema) });
