import { z } from 'zod';
import { canonicalHost } from '../address/serverAddress';
import { idSchema } from './fields';
import { MAX_SEQUENCE_STEPS, sequenceStepSchema, testSequenceSchema } from './testSequence';
import { daySchema, nameSchema } from './typedFields';

export const MAX_DESCRIPTION_LENGTH = 2000;

export const campaignSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: nameSchema,
  description: z
    .string()
    .trim()
    .max(MAX_DESCRIPTION_LENGTH, `must be at most ${MAX_DESCRIPTION_LENGTH} characters`)
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character'),
  startDate: daySchema,
  endDate: daySchema,
  sequenceId: idSchema,
  createdBy: idSchema,
});
export type Campaign = z.infer<typeof campaignSchema>;

/** A campaign as the server sends it, so that its work orders can run offline. */
export const plannedCampaignSchema = campaignSchema.extend({ sequence: testSequenceSchema });
export type PlannedCampaign = z.infer<typeof plannedCampaignSchema>;

/** A step whose target, if it has one, is a host. */
export const stepDraftSchema = sequenceStepSchema.refine(
  ({ target }) => target === null || canonicalHost(target) !== null,
  { path: ['target'], error: 'must be a host name or IP address' },
);

export const campaignDraftSchema = campaignSchema
  .pick({ name: true, description: true, startDate: true, endDate: true })
  .extend({
    sequence: z.object({
      name: nameSchema,
      steps: z.array(stepDraftSchema).min(1).max(MAX_SEQUENCE_STEPS),
      loop: z.boolean(),
    }),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'must not be before the start date',
  });
export type CampaignDraft = z.infer<typeof campaignDraftSchema>;
