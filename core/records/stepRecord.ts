import { z } from 'zod';
import {
  amountSchema,
  idSchema,
  instantSchema,
  labelSchema,
  latSchema,
  lonSchema,
  percentSchema,
} from './fields';
import { floorFractionSchema } from './rfSample';
import { sequenceStepSchema } from './testSequence';

/** What came of one network step of a drive, or of the ping at a point in a building. */
export const stepRecordSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  ts: instantSchema,
  type: sequenceStepSchema.shape.type.exclude(['idle']),
  target: sequenceStepSchema.shape.target,
  /** Only a figure measured from the phone says anything about coverage. */
  measuredFrom: z.enum(['phone', 'server']),
  /** `failed` is the network's doing. `refused` is a busy or refusing server, or the test's own limit. */
  outcome: z.enum(['done', 'failed', 'refused']),
  /** Why it was not done. */
  reason: labelSchema.nullable(),
  latencyMs: amountSchema.nullable(),
  lossPct: percentSchema.nullable(),
  /** A speed step's TestResult. */
  resultId: idSchema.nullable(),
  lat: latSchema,
  lon: lonSchema,
  floorX: floorFractionSchema,
  floorY: floorFractionSchema,
});
export type StepRecord = z.infer<typeof stepRecordSchema>;
