import { z } from 'zod';
import { labelSchema } from '../records/fields';

export const SPEEDTEST_PATHS = {
  servers: '/speedtest/servers',
  ping: '/speedtest/ping',
  download: '/speedtest/download',
  upload: '/speedtest/upload',
  timeline: '/speedtest/timeline',
} as const;

/**
 * Every speed endpoint repeats the request's `n` in this header. A reply without it came from
 * something else, and a reply with another request's value came from a cache.
 */
export const ECHO_HEADER = 'x-echo';

/** The most that one request may download or upload. */
export const MAX_REQUEST_BYTES = 2 ** 30;

export const MAX_LISTED_SERVERS = 50;

export const speedServerSchema = z.object({
  id: labelSchema.min(1),
  name: labelSchema.min(1),
  url: z.string().max(2048),
  /** Marks the entry of the server that sent the list. */
  self: z.boolean().optional(),
});
export type SpeedServer = z.infer<typeof speedServerSchema>;

export const serverListSchema = z.array(speedServerSchema).min(1).max(MAX_LISTED_SERVERS);

const tokenSchema = z.string().regex(/^[\w-]{1,40}$/);

export const echoQuerySchema = z.object({ n: tokenSchema.optional() });

export const downloadQuerySchema = echoQuerySchema.extend({
  bytes: z
    .string()
    .regex(/^\d{1,10}$/, 'must be a whole number of bytes')
    .transform(Number)
    .pipe(z.number().max(MAX_REQUEST_BYTES)),
});

export const timelineQuerySchema = echoQuerySchema.extend({ test: tokenSchema });

export const uploadQuerySchema = echoQuerySchema.extend({
  /** The open timeline that this upload counts toward. */
  test: tokenSchema.optional(),
  stream: z
    .string()
    .regex(/^[0-7]$/)
    .transform(Number)
    .optional(),
});

export const uploadReplySchema = z.object({
  bytes: z.int().nonnegative(),
  /** From the request's headers to its last byte. */
  durationMs: z.number().nonnegative(),
});

/** `bytes` came in on a stream, the last of them `atMs` after the transfer's first byte. */
export type Arrival = [stream: number, atMs: number, bytes: number];

/** One line of the timeline. `nowMs` is on the arrivals' clock, and null before the first byte. */
export const timelineReportSchema = z.tuple([
  z.number().nonnegative().nullable(),
  z.int().nonnegative(),
  z.array(z.tuple([z.int().min(0).max(7), z.number().nonnegative(), z.int().positive()])),
]);
export type TimelineReport = [nowMs: number | null, peakStreams: number, arrivals: Arrival[]];
