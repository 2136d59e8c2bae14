import { z } from 'zod';
import { FEEDBACK_CATEGORIES, feedbackSchema } from '../records/feedback';
import { idSchema } from '../records/fields';
import { sessionSchema } from '../records/session';
import { stepRecordSchema } from '../records/stepRecord';
import { testResultSchema } from '../records/testResult';

export const SESSIONS_PER_PAGE = 50;
export const SAMPLES_PER_PAGE = 2000;
export const MAX_SUMMARY_AREAS = 2000;
export const MAX_FLOOR_PLAN_BYTES = 6 * 1024 * 1024;

const countSchema = z.int().nonnegative();

/** `after` is the `next` of the page before. */
export const pageQuerySchema = z.object({ after: z.string().max(200).optional() });

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const floorPlanSchema = z.object({
  jpegBase64: z
    .string()
    .max((MAX_FLOOR_PLAN_BYTES / 3) * 4, { error: 'must be at most 6 MB', abort: true })
    // Every JPEG starts with the bytes FF D8 FF.
    .regex(/^\/9j\/[A-Za-z0-9+/]+={0,2}$/, 'must be a JPEG image in base64'),
});

export const uploadedSessionSchema = z.object({
  session: sessionSchema,
  memberId: idSchema,
  memberEmail: z.string(),
  /** Null for a session without a work order. It outlives the order's campaign. */
  workOrderTitle: z.string().nullable(),
  sampleCount: countSchema,
  hasFloorPlan: z.boolean(),
});
export type UploadedSession = z.infer<typeof uploadedSessionSchema>;

/** Each list is oldest first. */
export const sessionDetailSchema = uploadedSessionSchema.extend({
  steps: z.array(stepRecordSchema),
  results: z.array(testResultSchema),
  events: z.array(feedbackSchema),
});
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

/** Every count takes in both people's reports and automatic events. Lists are largest first. */
export const feedbackSummarySchema = z.object({
  total: countSchema,
  automatic: countSchema,
  byCategory: z.record(z.enum(FEEDBACK_CATEGORIES), countSchema),
  byCarrier: z.array(z.object({ carrier: z.string().nullable(), count: countSchema })),
  /** The centres of squares of about 1 km. */
  areas: z.array(z.object({ lat: z.number(), lon: z.number(), count: countSchema })),
  /** Located, but in none of the `MAX_SUMMARY_AREAS` areas listed. */
  inOtherAreas: countSchema,
  withoutLocation: countSchema,
});
export type FeedbackSummary = z.infer<typeof feedbackSummarySchema>;
