import { z } from 'zod';
import { rfReadingSchema } from '../rf/reading';
import { amountSchema, idSchema, instantSchema, latSchema, lonSchema } from './fields';

/** A place on a floor plan, as a fraction of the upright image's width or height. */
export const floorFractionSchema = z.number().min(0).max(1).nullable();

/** One reading of the radio in a session, and where it was taken. */
export const rfSampleSchema = rfReadingSchema.extend({
  id: idSchema,
  sessionId: idSchema,
  ts: instantSchema,
  /** Null without a fresh fix. */
  lat: latSchema,
  lon: lonSchema,
  accuracyM: amountSchema.nullable(),
  floorX: floorFractionSchema,
  floorY: floorFractionSchema,
});
export type RfSample = z.infer<typeof rfSampleSchema>;
