import { z } from 'zod';
import { idSchema, labelSchema } from './fields';

export const STEP_TYPES = ['speed', 'ping', 'dns', 'idle'] as const;
export const MAX_SEQUENCE_STEPS = 20;

export const sequenceStepSchema = z.object({
  type: z.enum(STEP_TYPES),
  /** For a speed step, the seconds of each direction. */
  durationS: z.int().min(1).max(3600),
  /** A host for the server to ping or look up. Without one, a ping goes from the phone. */
  target: z.string().max(253).nullable(),
});
export type SequenceStep = z.infer<typeof sequenceStepSchema>;

export const testSequenceSchema = z.object({
  id: idSchema,
  name: labelSchema.min(1),
  steps: z.array(sequenceStepSchema).min(1).max(MAX_SEQUENCE_STEPS),
  loop: z.boolean(),
});
export type TestSequence = z.infer<typeof testSequenceSchema>;
