import { z } from 'zod';
import {
  amountSchema,
  idSchema,
  instantSchema,
  labelSchema,
  latSchema,
  lonSchema,
  networkTypeSchema,
  percentSchema,
} from './fields';

/** A transfer's speed over time: `mbps[i]` is the mean from `i * stepMs`, warm-up included. */
const curveSchema = z.object({
  stepMs: z.number().positive(),
  mbps: z.array(amountSchema).max(100),
});
export type Curve = z.infer<typeof curveSchema>;

const transferDetailSchema = z.object({
  curve: curveSchema,
  /** The timed transfer, warm-up second included. */
  durationMs: amountSchema,
  /** From the first byte to the timed transfer's start. Older results do not say. */
  leadInMs: amountSchema.optional(),
  /** The most streams that really ran at once. */
  streams: z.int().min(1),
  /** Median round trip during the transfer; null when no probe was answered. */
  loadedLatencyMs: amountSchema.nullable(),
  /** What kept the figure from being the link's own, or cut the transfer short. */
  limitedBy: z.enum(['device', 'dataLimit', 'distance']).nullable(),
});
export type TransferDetail = z.infer<typeof transferDetailSchema>;

/** What the engine measures. */
export const measurementSchema = z.object({
  methodVersion: z.int().min(1),
  downloadMbps: amountSchema,
  uploadMbps: amountSchema,
  latencyMs: amountSchema,
  /** Null when fewer than two probes were answered. */
  jitterMs: amountSchema.nullable(),
  lossPct: percentSchema,
  bytesUsed: amountSchema,
  /** The whole test, from the first request to the last figure. */
  elapsedMs: amountSchema,
  serverId: labelSchema,
  serverName: labelSchema,
  /** The server was on the same device, so the figures are not a network's. */
  sameDevice: z.boolean(),
  download: transferDetailSchema,
  upload: transferDetailSchema,
});
export type Measurement = z.infer<typeof measurementSchema>;

/** A measurement with where, when and on what it was taken. */
export const testResultSchema = measurementSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
  carrier: labelSchema.nullable(),
  networkType: networkTypeSchema,
  cellId: labelSchema.nullable(),
  lat: latSchema,
  lon: lonSchema,
  workOrderId: idSchema.nullable(),
  /** The field session whose step ran this test; null for a personal test. */
  sessionId: idSchema.nullable(),
  synced: z.boolean(),
});
export type TestResult = z.infer<typeof testResultSchema>;
