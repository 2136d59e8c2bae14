import { z } from 'zod';
import { canonicalHost } from '../address/serverAddress';
import { FIELD_RULES, MAX_DESCRIPTION_LENGTH } from './fieldRules';
import { draftIdSchema, idSchema } from './fields';
import { MAX_SEQUENCE_STEPS, sequenceStepSchema, testSequenceSchema } from './testSequence';
import { daySchema, nameSchema } from './typedFields';

export const campaignSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: nameSchema,
  description: z
    .string()
    .trim()
    .max(MAX_DESCRIPTION_LENGTH, FIELD_RULES.descriptionLength)
    .refine((text) => !text.includes('\0'), FIELD_RULES.noNul),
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
  { path: ['target'], error: FIELD_RULES.host },
);

export const campaignDraftSchema = campaignSchema
  .pick({ name: true, description: true, startDate: true, endDate: true })
  .extend({
    id: draftIdSchema,
    sequence: z.object({
      name: nameSchema,
      steps: z.array(stepDraftSchema).min(1).max(MAX_SEQUENCE_STEPS),
      loop: z.boolean(),
    }),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: FIELD_RULES.dateOrder,
  });
export type CampaignDraft = z.infer<typeof campaignDraftSchema>;
