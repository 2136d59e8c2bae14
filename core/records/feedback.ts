import { z } from 'zod';
import { idSchema, instantSchema, labelSchema, latSchema, lonSchema } from './fields';

export const FEEDBACK_CATEGORIES = ['no_signal', 'slow_data', 'dropped_call', 'other'] as const;
export const MAX_FEEDBACK_CHARACTERS = 500;

/** Characters as people count them more nearly than `length` does: an emoji is one. */
export function characterCount(text: string): number {
  return [...text].length;
}

export const feedbackSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  category: z.enum(FEEDBACK_CATEGORIES),
  text: z
    .string()
    .refine(
      (text) => characterCount(text) <= MAX_FEEDBACK_CHARACTERS,
      `must be at most ${MAX_FEEDBACK_CHARACTERS} characters`,
    ),
  resultId: idSchema.nullable(),
  /** What an automatic record is about, such as `network_lost`. */
  eventType: labelSchema.nullable(),
  auto: z.boolean(),
  /** The session during which an automatic record was made. */
  sessionId: idSchema.nullable(),
  carrier: labelSchema.nullable(),
  lat: latSchema,
  lon: lonSchema,
  userId: idSchema.nullable(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
