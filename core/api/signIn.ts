import { z } from 'zod';
import { FIELD_RULES } from '../records/fieldRules';
import { emailSchema, memberSchema } from '../records/member';

export const CODE_LIFETIME_MINUTES = 10;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, FIELD_RULES.code),
});

/** Where codes go on this server. It says nothing about the address. */
export const codeDeliverySchema = z.object({ delivery: z.enum(['email', 'terminal']) });

export const accountSchema = z.object({ member: memberSchema, orgName: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = accountSchema.extend({ token: z.string().min(1) });
