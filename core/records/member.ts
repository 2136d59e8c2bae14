import { z } from 'zod';
import { idSchema } from './fields';

export const ROLES = ['engineer', 'manager'] as const;

/** An address as people type it: its case and the spaces in it do not count. */
export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, '').toLowerCase())
  .max(254, { abort: true })
  .regex(z.regexes.email, 'must be an email address, such as name@example.com');

export const memberSchema = z.object({
  userId: idSchema,
  orgId: idSchema,
  role: z.enum(ROLES),
  email: emailSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberDraftSchema = memberSchema.pick({ email: true, role: true });
export type MemberDraft = z.infer<typeof memberDraftSchema>;
