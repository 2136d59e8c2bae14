import { z } from 'zod';
import { OPTION_RANGES } from '../speedtest/options';
import { FIELD_RULES } from './fieldRules';
import { idSchema, labelSchema } from './fields';

export const STEP_TYPES = ['speed', 'ping', 'dns', 'idle'] as const;
export const MAX_SEQUENCE_STEPS = 20;

const SPEED_SECONDS = OPTION_RANGES.durationS;

export const sequenceStepSchema = z
  .object({
    type: z.enum(STEP_TYPES),
    /** For a speed step, the seconds of each direction. */
    durationS: z.int().min(1).max(3600),
    /** A host for the server to ping or look up. Without one, a ping goes from the phone. */
    target: z.string().min(1).max(253, FIELD_RULES.host).nullable(),
  })
  .refine(
    ({ type, durationS }) =>
      type !== 'speed' || (durationS >= SPEED_SECONDS.min && durationS <= SPEED_SECONDS.max),
    {
      path: ['durationS'],
      error: FIELD_RULES.speedSeconds,
    },
  )
  .refine(({ type, target }) => type !== 'dns' || target !== null, {
    path: ['target'],
    error: FIELD_RULES.hostNeeded,
  })
  .refine(({ type, target }) => type === 'ping' || type === 'dns' || target === null, {
    path: ['target'],
    error: FIELD_RULES.hostUnwanted,
  });
export type SequenceStep = z.infer<typeof sequenceStepSchema>;

export const testSequenceSchema = z.object({
  id: idSchema,
  name: labelSchema.min(1),
  steps: z.array(sequenceStepSchema).min(1).max(MAX_SEQUENCE_STEPS),
  loop: z.boolean(),
});
export type TestSequence = z.infer<typeof testSequenceSchema>;
