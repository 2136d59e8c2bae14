import { z } from 'zod';

export const OPTION_RANGES = {
  durationS: { min: 5, max: 30 },
  streams: { min: 1, max: 8 },
  requestBytes: { min: 1_000_000, max: 64_000_000 },
  dataLimitBytes: { min: 1_000_000, max: 100_000_000_000 },
} as const;

function within({ min, max }: { min: number; max: number }): z.ZodDefault<z.ZodNullable<z.ZodInt>> {
  return z.int().min(min).max(max).nullable().default(null);
}

/** What a user may fix about a test. Null leaves the choice to the automatic plan. */
export const testOptionsSchema = z.object({
  /** Seconds a direction, warm-up included. */
  durationS: within(OPTION_RANGES.durationS),
  streams: within(OPTION_RANGES.streams),
  /** The test file size: the size of one request. */
  requestBytes: within(OPTION_RANGES.requestBytes),
  /** Both directions together. */
  dataLimitBytes: within(OPTION_RANGES.dataLimitBytes),
});
export type TestOptions = z.infer<typeof testOptionsSchema>;
