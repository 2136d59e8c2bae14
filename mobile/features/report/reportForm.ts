import {
  characterCount,
  FEEDBACK_CATEGORIES,
  feedbackSchema,
  MAX_FEEDBACK_CHARACTERS,
} from '@gaugelark/core/records/feedback';
import { t } from 'i18next';
import { z } from 'zod';

export const reportFormSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES, { error: () => t('report:noCategory') }),
  text: z.string().trim().pipe(feedbackSchema.shape.text),
  attach: z.boolean(),
});
export type ReportValues = z.infer<typeof reportFormSchema>;

/** Counts what would be saved. Pasted text is never cut short, so the count can pass the limit. */
export function describeLength(typed: string): string {
  const length = { count: characterCount(typed.trim()), max: MAX_FEEDBACK_CHARACTERS };
  return t(length.count > length.max ? 'report:tooLong' : 'report:counter', length);
}
