import { splitAddress } from '@gaugelark/core/address/serverAddress';
import {
  campaignDraftSchema,
  campaignSchema,
  stepDraftSchema,
  type CampaignDraft,
} from '@gaugelark/core/records/campaign';
import {
  sequenceStepSchema,
  type SequenceStep,
  type TestSequence,
} from '@gaugelark/core/records/testSequence';
import i18next from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { typedDaySchema } from './typedDaySchema';

const { type, durationS } = sequenceStepSchema.shape;

export const takesHost = (stepType: SequenceStep['type']): boolean =>
  stepType === 'ping' || stepType === 'dns';

const typedSecondsSchema = z.string().transform((text, context) => {
  const [, digits] = /^\s*(\d+)(?:[.,]0)?\s*(?:s|secs?|seconds?)?\s*$/i.exec(text) ?? [];
  const seconds = durationS.safeParse(Number(digits));
  if (seconds.success) return seconds.data;
  const range = { min: String(durationS.minValue), max: String(durationS.maxValue) };
  context.addIssue(i18next.t('campaigns:sequence.badSeconds', range));
  return z.NEVER;
});

/** A pasted URL gives its host. Text that holds none is passed on, for the step's rule to refuse. */
function hostOf(typed: string): string | null {
  const address = splitAddress(typed);
  if (address === 'empty') return null;
  return typeof address === 'string' ? typed : address.host;
}

const stepFormSchema = z
  .object({ type, durationS: typedSecondsSchema, target: z.string() })
  .transform((step) => ({ ...step, target: takesHost(step.type) ? hostOf(step.target) : null }))
  .pipe(stepDraftSchema);

/** Reads what was typed, then applies the server's own rules. */
export const campaignFormSchema = campaignSchema
  .pick({ name: true, description: true })
  .extend({
    startDate: typedDaySchema,
    endDate: typedDaySchema,
    sequence: campaignDraftSchema.shape.sequence.extend({ steps: z.array(stepFormSchema) }),
  })
  .pipe(campaignDraftSchema);

type CampaignValues = z.input<typeof campaignFormSchema>;
export type CampaignForm = UseFormReturn<CampaignValues, unknown, CampaignDraft>;

export function sequenceValues({ name, steps, loop }: TestSequence): CampaignValues['sequence'] {
  return {
    name,
    loop,
    steps: steps.map((step) => ({
      type: step.type,
      durationS: String(step.durationS),
      target: step.target ?? '',
    })),
  };
}
