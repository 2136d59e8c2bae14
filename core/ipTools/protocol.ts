import { z } from 'zod';
import { amountSchema, percentSchema } from '../records/fields';

export const RUN_PATH = '/ip-tools/run';
/** The reply is one JSON event a line, and its last is the end. */
export const EVENTS_TYPE = 'application/x-ndjson';
/** The reply to an unconfirmed scan of a host outside private ranges. Nothing was probed. */
export const CONFIRMATION_STATUS = 428;
export const MAX_LINE_LENGTH = 4096;

const lineSchema = z.string().max(MAX_LINE_LENGTH);

const endSchema = z.object({
  type: z.literal('end'),
  failure: lineSchema.nullable().describe('Why the run failed, or null if it is done'),
  latencyMs: amountSchema.nullable().describe("A ping's median round trip, or a lookup's time"),
  lossPct: percentSchema.nullable().describe('The share of pings that got no reply'),
});

export const toolEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('line'), text: lineSchema }),
  endSchema,
]);
export type ToolEvent = z.infer<typeof toolEventSchema>;

/** Measured from the server, so they say nothing about the phone's link. */
export type Figures = Pick<z.infer<typeof endSchema>, 'latencyMs' | 'lossPct'>;
export const NO_FIGURES: Figures = { latencyMs: null, lossPct: null };

export const refusalSchema = z.object({ message: lineSchema });
