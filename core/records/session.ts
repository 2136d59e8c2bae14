import { z } from 'zod';
import { amountSchema, idSchema, instantSchema } from './fields';

export const sessionSchema = z.object({
  id: idSchema,
  workOrderId: idSchema.nullable(),
  kind: z.enum(['drive', 'inbuilding', 'engineering']),
  /** A stopped session reads `uploaded` once its server holds all of it. */
  state: z.enum(['running', 'paused', 'stopped', 'uploaded']),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  /** Null where there is no track: indoors and in engineering mode. */
  distanceM: amountSchema.nullable(),
  /** The size in pixels of an in-building session's upright floor plan. */
  floorPlan: z.object({ width: z.int().positive(), height: z.int().positive() }).nullable(),
});
export type Session = z.infer<typeof sessionSchema>;
