import { z } from 'zod';
import { FIELD_RULES } from './fieldRules';
import { idSchema } from './fields';

export const ROLES = ['engineer', 'manager'] as const;

/** An address as people type it: its case and the spaces in it do not count. */
export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, '').toLowerCase())
  .max(254, { error: FIELD_RULES.email, abort: true })
  .regex(z.regexes.email, FIELD_RULES.email);

export const memberSchema = z.object({
  userId: idSchema,
  orgId: idSchema,
  role: z.enum(ROLES),
  email: emailSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberDraftSchema = memberSchema.pick({ email: true, role: true });
export type MemberDraft = z.infer<typeof memberDraftSchema>;
