import { z } from 'zod';
import { idSchema, instantSchema, labelSchema, percentSchema } from './fields';

/** The device and its battery at one moment. What the system withholds is null. */
export const deviceSnapshotSchema = z.object({
  id: idSchema,
  ts: instantSchema,
  model: labelSchema.nullable(),
  chipset: labelSchema.nullable(),
  osVersion: labelSchema.nullable(),
  build: labelSchema.nullable(),
  batteryPct: percentSchema.nullable(),
  charging: z.boolean().nullable(),
  batteryTempC: z.number().nullable(),
});
export type DeviceSnapshot = z.infer<typeof deviceSnapshotSchema>;
