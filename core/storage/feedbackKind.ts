import type { z } from 'zod';
import { feedbackSchema, type Feedback } from '../records/feedback';
import type { RecordKind } from './layout';

const summarySchema = feedbackSchema.pick({
  id: true,
  createdAt: true,
  auto: true,
  sessionId: true,
});

export const FEEDBACK_KIND: RecordKind<Feedback, z.infer<typeof summarySchema>> = {
  name: 'feedback',
  version: 1,
  schema: feedbackSchema,
  summarySchema,
  summarise: (feedback) => summarySchema.parse(feedback),
};
